import { useId } from 'react';
import { Platform } from 'react-native';
import { Icon } from '../design/Icon.tsx';
import { Text } from '../design/Text.tsx';
import { Touchable } from '../design/Touchable.tsx';
import { radius, space, useColors, useIsCramped } from '../design/theme.ts';
import { useTextScale } from '../device/text-size';
import { useLanguage } from '../language/messages.ts';
import type { Destination } from '../navigation/destinations.ts';

const looks = {
  main: { fill: 'buoy', text: 'onBuoy', variant: 'title', minHeight: 76, least: 800 },
  record: { fill: 'band', text: 'ink', variant: 'action', minHeight: 60, least: 400 },
} as const;

export function DestinationPill({ destination, look }: { destination: Destination; look: keyof typeof looks }) {
  const { fill, text, variant, minHeight, least } = looks[look];
  const isCramped = useIsCramped();
  return (
    <Touchable
      href={destination.href}
      style={{
        minHeight,
        flexBasis: least * useTextScale(),
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: isCramped ? space.s : space.m,
        paddingHorizontal: isCramped ? space.m : space.l,
        paddingVertical: space.s,
        borderRadius: radius.control,
        backgroundColor: useColors()[fill],
      }}
    >
      <Icon glyph={destination.icon} color={text} size={look === 'main' ? 30 : 24} />
      <Text variant={variant} color={text}>
        {destination[useLanguage()]}
      </Text>
    </Touchable>
  );
}

export function DestinationTile({ destination }: { destination: Destination }) {
  const colors = useColors();
  const language = useLanguage();
  const purposeId = useId();
  return (
    <Touchable
      href={destination.href}
      {...(Platform.OS === 'web'
        ? { 'aria-describedby': purposeId }
        : { 'aria-label': destination[language], accessibilityHint: destination.purpose?.[language] })}
      style={{
        flexBasis: useIsCramped() ? '100%' : '45%',
        flexGrow: 1,
        gap: space.xs,
        padding: 12,
        borderRadius: radius.panel,
        borderWidth: 1,
        borderColor: colors.rule,
        backgroundColor: colors.surface,
      }}
    >
      <Icon glyph={destination.icon} color="link" size={28} />
      <Text variant="action">{destination[language]}</Text>
      <Text id={purposeId} aria-hidden variant="small" color="muted">
        {destination.purpose?.[language]}
      </Text>
    </Touchable>
  );
}
