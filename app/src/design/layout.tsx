import type { ReactNode, Ref } from 'react';
import { Platform, ScrollView, View, type ViewInstance, type ViewProps, type ViewStyle } from 'react-native';
import { revealsFocused } from '../device/focus';
import { useTextScale } from '../device/text-size';
import { Text } from './Text.tsx';
import { radius, type Space, space, useColors, useIsCramped, useIsDesk } from './theme.ts';

interface Props extends ViewProps {
  gap?: Space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  ref?: Ref<ViewInstance>;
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

/** Shares a wrapping row, and takes a line of its own rather than be narrower than `least` points of normal text. */
export function Flexible({ least, style, ...props }: Props & { least: number }) {
  return <Column {...props} style={[{ flexGrow: 1, flexShrink: 1, flexBasis: least * useTextScale() }, style]} />;
}

/** One line that scrolls sideways. It reaches into the margin, which shows that there is more and leaves room for focus rings. */
export function Strip(props: ViewProps) {
  if (useIsCramped()) return <Row wrap {...props} />;
  return (
    <ScrollView
      horizontal
      {...props}
      {...revealsFocused}
      style={{ marginHorizontal: -space.m, marginVertical: -6 }}
      contentContainerStyle={{ gap: space.s, paddingHorizontal: space.m, paddingVertical: 6 }}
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

const stayInView = Platform.OS === 'web' && ({ position: 'sticky', top: space.m } as unknown as ViewStyle);

/** For a map in the second column, which stays while the list beside it scrolls. */
export const StayInView = (props: ViewProps) => <View {...props} style={stayInView} />;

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

const LONG_FACT = 80;

/** A label with its value, as one ruled line of a table. */
export function Fact({ label, children }: { label: string; children: ReactNode }) {
  const isStacked = useIsCramped() || (typeof children === 'string' && children.length > LONG_FACT);
  return (
    <Column
      gap={isStacked ? 'none' : 'm'}
      style={[
        { paddingVertical: space.s, borderBottomWidth: 1, borderColor: useColors().rule },
        !isStacked && { flexDirection: 'row', alignItems: 'baseline' },
      ]}
    >
      <Text variant="label" color="muted" style={!isStacked && { minWidth: '32%', maxWidth: '70%' }}>
        {label}
      </Text>
      <Text selectable style={!isStacked && { flex: 1 }}>
        {children}
      </Text>
    </Column>
  );
}
