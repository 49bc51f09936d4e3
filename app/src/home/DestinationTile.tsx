import { Icon } from '../design/Icon.tsx';
import { Text } from '../design/Text.tsx';
import { Touchable } from '../design/Touchable.tsx';
import { radius, space, useColors } from '../design/theme.ts';
import { useLanguage } from '../language/messages.ts';
import type { Destination } from '../navigation/destinations.ts';

const looks = {
  main: { fill: 'buoy', text: 'onBuoy', variant: 'title', minHeight: 76, flexBasis: '100%' },
  record: { fill: 'band', text: 'ink', variant: 'action', minHeight: 60, flexBasis: 280 },
  explore: { fill: 'surface', text: 'ink', variant: 'action', minHeight: 60, flexBasis: 280 },
} as const;

export function DestinationTile({ destination, look }: { destination: Destination; look: keyof typeof looks }) {
  const colors = useColors();
  const { fill, text, variant, ...size } = looks[look];
  const outline = {
    borderWidth: 1,
    borderColor: colors[look === 'explore' ? 'tide' : fill],
    borderRadius: radius.pill,
  };
  return (
    <Touchable
      href={destination.href}
      style={[
        size,
        outline,
        {
          flexGrow: 1,
          flexShrink: 1,
          flexDirection: 'row',
          alignItems: 'center',
          gap: space.m,
          paddingHorizontal: space.l,
          backgroundColor: colors[fill],
        },
      ]}
    >
      <Icon glyph={destination.icon} color={text} size={look === 'main' ? 30 : 24} />
      <Text variant={variant} color={text}>
        {destination[useLanguage()]}
      </Text>
    </Touchable>
  );
}
