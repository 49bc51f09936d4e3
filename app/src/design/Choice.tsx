import { focusChosenRadio, outOfTabOrder, radioGroupKeys } from '../device/focus';
import { Chip } from './Chip.tsx';
import { Field, type FieldProps } from './Field.tsx';
import { Row } from './layout.tsx';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** One stop for Tab. Where choosing closes a sheet, the arrow keys only move. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  inSheet,
}: ChoiceProps<Value> & { inSheet?: boolean }) {
  const tabStop = options.find((option) => option.value === value) ?? options[0];
  return (
    <Row
      wrap
      role="radiogroup"
      aria-label={label}
      ref={inSheet ? focusChosenRadio : undefined}
      {...radioGroupKeys(inSheet ? 'move' : 'choose')}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
          {...(option !== tabStop && outOfTabOrder)}
        />
      ))}
    </Row>
  );
}

/** One of a few, as a row of pills. */
export function Choice<Value>({ hint, error, ...choice }: ChoiceProps<Value> & FieldProps) {
  return (
    <Field label={choice.label} hint={hint} error={error}>
      <ChoiceChips {...choice} />
    </Field>
  );
}
