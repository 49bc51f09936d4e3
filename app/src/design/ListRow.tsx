import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { isValidElement, type ReactNode } from 'react';
import { Icon } from './Icon.tsx';
import { Column, Row } from './layout.tsx';
import { Touchable, type TouchableProps } from './Touchable.tsx';
import { useColors, useIsCramped } from './theme.ts';

interface Props extends Pick<TouchableProps, 'href' | 'onPress' | 'aria-label'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

export function ListRow({ leading, trailing, children, ...props }: Props) {
  const isCramped = useIsCramped();
  const hasPictureAbove = isCramped && isValidElement(leading) && leading.type !== Icon;
  return (
    <Touchable
      {...props}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingVertical: 10,
        borderBottomWidth: 1,
        borderColor: useColors().rule,
      }}
    >
      {!hasPictureAbove && leading}
      <Column gap="xs" grow>
        {hasPictureAbove && <Row>{leading}</Row>}
        {children}
      </Column>
      {trailing}
      {props.href && !isCramped ? <Icon glyph={ChevronRight} color="muted" /> : null}
    </Touchable>
  );
}
