import type { Focus } from '@feltbog/core/recognition/api';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, type ViewInstance } from 'react-native';
import { Sheet } from '../design/Sheet.tsx';
import { Text } from '../design/Text.tsx';
import { radius } from '../design/theme.ts';
import { useMessages } from '../language/messages.ts';
import { recognitionMessages } from './messages.ts';

/** A key press has no position, and means the middle. */
const share = (offset: number, length: number) => (offset >= 0 && offset <= length ? offset / length : 0.5);

export function SpotPicker({ uri, onPick, onClose }: { uri: string; onPick(spot: Focus): void; onClose(): void }) {
  const t = useMessages(recognitionMessages);
  const frame = useRef<ViewInstance>(null);
  const [aspectRatio, setAspectRatio] = useState(4 / 3);

  function pick({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    frame.current?.measure((_x, _y, width, height, left, top) =>
      onPick({ x: share(pageX - left, width), y: share(pageY - top, height) }),
    );
  }

  return (
    <Sheet title={t.point} onClose={onClose}>
      <Text>{t.pointHint}</Text>
      <Pressable ref={frame} role="button" aria-label={t.point} onPress={pick}>
        <Image
          source={uri}
          accessibilityLabel=""
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={{ width: '100%', aspectRatio, borderRadius: radius.panel }}
        />
      </Pressable>
    </Sheet>
  );
}
