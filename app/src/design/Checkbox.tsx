import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { FieldError, type FieldProps } from './Field.tsx';
import { Icon } from './Icon.tsx';
import { Column } from './layout.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

export function Checkbox({
  label,
  hint,
  error,
  value,
  onChange,
}: FieldProps & { value: boolean; onChange(value: boolean): void }) {
  return (
    <Column gap="xs">
      <Touchable
        role="checkbox"
        aria-checked={value}
        aria-invalid={Boolean(error)}
        onPress={() => onChange(!value)}
        style={{ flexDirection: 'row', alignItems: 'center', gap: 12 }}
      >
        <Icon glyph={value ? SquareCheck : Square} color={error ? 'danger' : value ? 'good' : 'muted'} size={30} />
        <Column gap="none" grow>
          <Text variant="strong">{label}</Text>
          {hint ? (
            <Text variant="small" color="muted">
              {hint}
            </Text>
          ) : null}
        </Column>
      </Touchable>
      <FieldError code={error} />
    </Column>
  );
}
