import type { Focus } from '@feltbog/core/recognition/api';
import { Image } from 'expo-image';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useRef, useState } from 'react';
import { type GestureResponderEvent, Pressable, View, type ViewInstance } from 'react-native';
import { Icon } from '../design/Icon.tsx';
import { Sheet } from '../design/Sheet.tsx';
import { Text } from '../design/Text.tsx';
import { radius } from '../design/theme.ts';
import { hasKeys } from '../device/keys';
import { ARROW_DIRECTIONS } from '../device/keys-types.ts';
import { useMessages } from '../language/messages.ts';
import { recognitionMessages } from './messages.ts';

const MIDDLE = { x: 0.5, y: 0.5 };
const KEY_STEP = 0.05;
const CROSS_SIZE = 36;

const withinPhoto = (share: number) => Math.min(1, Math.max(0, share));

export function SpotPicker({ uri, onPick, onClose }: { uri: string; onPick(spot: Focus): void; onClose(): void }) {
  const t = useMessages(recognitionMessages);
  const frame = useRef<ViewInstance>(null);
  const [aspectRatio, setAspectRatio] = useState(4 / 3);

  const [aim, setAim] = useState<Focus>();

  function pick({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    frame.current?.measure((_x, _y, width, height, left, top) => {
      const tapped = { x: (pageX - left) / width, y: (pageY - top) / height };
      // A key press has no position on the photo.
      onPick([tapped.x, tapped.y].every((share) => share >= 0 && share <= 1) ? tapped : (aim ?? MIDDLE));
    });
  }

  function moveAim(event: KeyboardEvent) {
    const arrow = ARROW_DIRECTIONS[event.key];
    if (!arrow) return;
    event.preventDefault();
    const { x, y } = aim ?? MIDDLE;
    setAim({ x: withinPhoto(x + arrow[0] * KEY_STEP), y: withinPhoto(y + arrow[1] * KEY_STEP) });
  }

  return (
    <Sheet title={t.point} onClose={onClose}>
      <Text>{hasKeys ? `${t.pointHint} ${t.pointByKeys}` : t.pointHint}</Text>
      <Pressable
        ref={frame}
        role="button"
        aria-label={t.point}
        onPress={pick}
        onKeyDown={hasKeys ? (moveAim as never) : undefined}
      >
        <Image
          source={uri}
          accessibilityLabel=""
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={{ width: '100%', aspectRatio, borderRadius: radius.panel }}
        />
        {aim && (
          <View
            style={{ position: 'absolute', left: `${aim.x * 100}%`, top: `${aim.y * 100}%`, margin: -CROSS_SIZE / 2 }}
          >
            <Icon glyph={Crosshair} color="buoy" size={CROSS_SIZE} />
          </View>
        )}
      </Pressable>
    </Sheet>
  );
}
