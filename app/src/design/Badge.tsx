import { useTextScale } from '../device/text-size';
import { type Glyph, Icon } from './Icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { radius, type Tone, tones, useColors } from './theme.ts';

export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: Glyph }) {
  const { band, text } = tones[tone];
  return (
    <Row
      gap="xs"
      style={{
        backgroundColor: useColors()[band],
        borderRadius: radius.panel * useTextScale(),
        paddingHorizontal: 10,
        paddingVertical: 2,
        maxWidth: '100%',
      }}
    >
      {icon && <Icon glyph={icon} color={text} size={15} />}
      <Text variant="label" color={text}>
        {label}
      </Text>
    </Row>
  );
}
