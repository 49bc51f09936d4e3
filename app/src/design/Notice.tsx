import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { type Glyph, Icon } from './Icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { radius, type Tone, tones, useColors } from './theme.ts';

const glyphs = { neutral: Info, good: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

/** Its children are the buttons that deal with it. They share the text's line if there is room. */
export function Notice({
  text,
  tone = 'neutral',
  icon = glyphs[tone],
  children,
}: {
  text: string;
  tone?: Tone;
  icon?: Glyph;
  children?: ReactNode;
}) {
  const { band, text: color } = tones[tone];
  return (
    <Row
      wrap
      style={{
        backgroundColor: useColors()[band],
        borderRadius: radius.panel,
        paddingHorizontal: 12,
        paddingVertical: 6,
        rowGap: 0,
      }}
    >
      <Row
        role={tone === 'danger' ? 'alert' : 'status'}
        style={{ alignItems: 'flex-start', flexGrow: 1, flexShrink: 1, paddingVertical: 6 }}
      >
        <Icon glyph={icon} color={color} size={20} />
        <Text variant="small" color={color}>
          {text}
        </Text>
      </Row>
      {children ? (
        <Row wrap style={{ flexShrink: 1 }}>
          {children}
        </Row>
      ) : null}
    </Row>
  );
}
