import { ActivityIndicator } from 'react-native';
import { type Glyph, Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';
import { type Color, radius, space, useColors } from './theme.ts';

const kinds = {
  /** One to a screen. */
  main: { fill: 'buoy', text: 'onBuoy' },
  secondary: { fill: 'band', text: 'ink' },
  danger: { fill: 'dangerBand', text: 'danger' },
  plain: { text: 'link' },
  onDeep: { fill: 'deepRaised', text: 'onDeep' },
} satisfies Record<string, { fill?: Color; text: Color }>;

interface Props extends Pick<TouchableProps, 'onPress' | 'href' | 'disabled' | 'aria-label' | 'aria-expanded'> {
  label: string;
  kind?: keyof typeof kinds;
  icon?: Glyph;
  /** Only for signs that everyone knows, such as back, close, plus and minus. */
  iconOnly?: boolean;
  busy?: boolean;
  grow?: boolean;
}

export function Button({ label, kind = 'secondary', icon, iconOnly, busy, grow, disabled, ...props }: Props) {
  const colors = useColors();
  const { fill, text }: { fill?: Color; text: Color } = kinds[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...props}
      style={[
        { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.s },
        { borderRadius: radius.control, backgroundColor: fill && colors[fill] },
        // Without a fill, it is the words that line up with what is around them.
        fill ? { maxWidth: '100%' } : { marginLeft: -space.s, flexShrink: 1 },
        !iconOnly && { paddingHorizontal: fill ? 20 : space.s, paddingVertical: space.s },
        kind === 'main' && { minHeight: 56, paddingHorizontal: space.l },
        grow && { flexGrow: 1 },
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[text]} /> : icon && <Icon glyph={icon} color={text} />}
      {!iconOnly && (
        <Text variant="action" color={text} centred>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
