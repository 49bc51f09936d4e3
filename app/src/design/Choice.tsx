import { ScrollView } from 'react-native';
import { Field, type FieldProps } from './Field.tsx';
import { Row } from './layout.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';
import { radius, space, useColors } from './theme.ts';

interface Props<Value> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** One line that scrolls sideways, for a long list on a phone. */
  scroll?: boolean;
}

/** One of a few, as a row of pills. */
export function Choice<Value>({ options, value, onChange, scroll, ...field }: Props<Value>) {
  const colors = useColors();
  const pills = (
    <Row role="radiogroup" aria-label={field.label} wrap={!scroll}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={{
              justifyContent: 'center',
              paddingHorizontal: space.m,
              borderRadius: radius.pill,
              backgroundColor: chosen ? colors.ink : colors.band,
            }}
          >
            <Text variant="label" color={chosen ? 'ground' : 'ink'} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
  return (
    <Field {...field}>
      {scroll ? (
        <ScrollView horizontal keyboardShouldPersistTaps="handled">
          {pills}
        </ScrollView>
      ) : (
        pills
      )}
    </Field>
  );
}
