import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../design/Button.tsx';
import { Column, Row } from '../design/layout.tsx';
import { Sheet } from '../design/Sheet.tsx';
import { Touchable } from '../design/Touchable.tsx';
import { watchKeys } from '../device/keys';
import { useMessages } from '../language/messages.ts';
import { photoMessages } from './messages.ts';
import { PhotoImage } from './PhotoImage.tsx';

const TURNS: Record<string, number> = { arrowleft: -1, arrowright: 1 };

/** The first photo large and the rest small. Each opens at full size. */
export function PhotoGallery({ photoIds }: { photoIds: string[] }) {
  const t = useMessages(photoMessages);
  const { height } = useWindowDimensions();
  const [opened, setOpened] = useState(-1);
  const openedId = photoIds[opened];
  const turn = (by: number) => setOpened((opened + photoIds.length + by) % photoIds.length);
  useEffect(() => {
    if (!openedId) return;
    return watchKeys(({ key }) => {
      const by = TURNS[key];
      if (by) turn(by);
      return Boolean(by);
    });
  });
  if (photoIds.length === 0) return null;

  const [first, ...rest] = photoIds.map((id, index) => (
    <Touchable key={id} onPress={() => setOpened(index)}>
      <PhotoImage
        id={id}
        size={index ? 'thumb' : 'medium'}
        label={t.photo(index + 1, photoIds.length)}
        style={index ? { width: 76, height: 76 } : { width: '100%', aspectRatio: 4 / 3 }}
      />
    </Touchable>
  ));
  return (
    <Column gap="s">
      {first}
      {rest.length > 0 && <Row wrap>{rest}</Row>}
      {openedId && (
        <Sheet wide closesOutside title={t.photo(opened + 1, photoIds.length)} onClose={() => setOpened(-1)}>
          <PhotoImage
            id={openedId}
            size="full"
            label={t.photo(opened + 1, photoIds.length)}
            contain
            style={{ width: '100%', height: height * 0.7 }}
          />
          {rest.length > 0 && (
            <Row wrap>
              <Button grow label={t.previous} onPress={() => turn(-1)} />
              <Button grow label={t.next} onPress={() => turn(1)} />
            </Row>
          )}
        </Sheet>
      )}
    </Column>
  );
}
