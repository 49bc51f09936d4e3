import { type Glyph, Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';
import { radius, space, useColors } from './theme.ts';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  chosen?: boolean;
  /** Follows the label. */
  icon?: Glyph;
}

/** A value to choose, where a button is something to do. */
export function Chip({ label, chosen, icon, ...props }: Props) {
  const color = chosen ? 'ground' : 'ink';
  return (
    <Touchable
      {...props}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        maxWidth: '100%',
        paddingLeft: space.m,
        paddingRight: icon ? 12 : space.m,
        paddingVertical: space.s,
        borderRadius: radius.control,
        backgroundColor: useColors()[chosen ? 'ink' : 'band'],
      }}
    >
      <Text variant="label" color={color}>
        {label}
      </Text>
      {icon && <Icon glyph={icon} color={color} size={18} />}
    </Touchable>
  );
}
