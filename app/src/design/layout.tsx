import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text.tsx';
import { radius, type Space, space, useColors, useIsDesk } from './theme.ts';

interface Props extends ViewProps {
  gap?: Space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'm', grow, style, ...props }: Props) {
  return <View {...props} style={[{ gap: space[gap] }, grow && { flex: 1 }, style]} />;
}

export function Row({ gap = 's', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return (
    <Column
      gap={gap}
      {...props}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="s">
      <Text variant="heading" headingLevel={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

export function Panel({ style, ...props }: Props) {
  const colors = useColors();
  const frame = {
    backgroundColor: colors.surface,
    borderColor: colors.rule,
    borderWidth: 1,
    borderRadius: radius.panel,
    padding: space.m,
  };
  return <Column gap="s" {...props} style={[frame, style]} />;
}

/** Two columns on a desk; on a phone the second follows the first. */
export function SideBySide({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isDesk = useIsDesk();
  return (
    <Column gap={isDesk ? 'xl' : 'l'} style={isDesk && { flexDirection: 'row' }}>
      <Column gap="l" grow={isDesk}>
        {first}
      </Column>
      <Column gap="l" grow={isDesk}>
        {second}
      </Column>
    </Column>
  );
}

/** A label with its value, as one ruled line of a table. */
export function Fact({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row
      gap="m"
      style={{ alignItems: 'baseline', paddingVertical: space.s, borderBottomWidth: 1, borderColor: useColors().rule }}
    >
      <Text variant="label" color="muted" style={{ minWidth: '32%', maxWidth: '70%' }}>
        {label}
      </Text>
      <Text selectable style={{ flex: 1 }}>
        {children}
      </Text>
    </Row>
  );
}
