import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from './Icon.tsx';
import { Column } from './layout.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';
import { space, useColors } from './theme.ts';

interface Props extends Pick<TouchableProps, 'href' | 'onPress' | 'aria-label'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

export function ListRow({ leading, trailing, children, ...props }: Props) {
  return (
    <Touchable
      {...props}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.m,
        paddingVertical: 10,
        borderBottomWidth: 1,
        borderColor: useColors().rule,
      }}
    >
      {leading}
      <Column gap="xs" grow>
        {children}
      </Column>
      {trailing}
      {props.href ? <Icon glyph={ChevronRight} color="muted" /> : null}
    </Touchable>
  );
}
