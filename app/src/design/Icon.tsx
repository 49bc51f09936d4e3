import type { ComponentType } from 'react';
import { View } from 'react-native';
import { useTextScale } from '../device/text-size';
import { type Color, MAX_BAR_TEXT_SCALE, useColors } from './theme.ts';

/** Import each one as `lucide-react-native/icons/NAME`: the package's index would bring in all of them. */
export type Glyph = ComponentType<{ color: string; size: number }>;

export function Icon({ glyph: Drawing, color = 'ink', size = 22 }: { glyph: Glyph; color?: Color; size?: number }) {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[color]} size={size * Math.min(Math.max(1, useTextScale()), MAX_BAR_TEXT_SCALE)} />
    </View>
  );
}
