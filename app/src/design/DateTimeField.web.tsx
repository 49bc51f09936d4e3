import { danishClock, instantOfDanishClock } from '@feltbog/core/calendar/danish-time';
import { useState } from 'react';
import { textSize } from '../device/text-size';
import type { DateTimeFieldProps } from './DateTimeField.tsx';
import { Field, useInputStyle } from './Field.tsx';
import { typeScale } from './Text.tsx';
import { useAppearance, useIsCramped } from './theme.ts';

export function DateTimeField({ value, onChange, dateOnly, ...field }: DateTimeFieldProps) {
  // What is being typed stays as typed, though it may not be a date yet.
  const [typed, setTyped] = useState<{ text: string; value: string }>();
  const text =
    typed?.value === value ? typed.text : value && danishClock(Date.parse(value)).slice(0, dateOnly ? 10 : 16);

  function enter(text: string) {
    const instant = instantOfDanishClock(dateOnly ? `${text}T12:00` : text);
    const entered = Number.isNaN(instant) ? '' : new Date(instant).toISOString();
    setTyped({ text, value: entered });
    onChange(entered);
  }

  return (
    <Field {...field}>
      <input
        type={dateOnly ? 'date' : 'datetime-local'}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={text}
        onChange={(event) => enter(event.target.value)}
        style={{
          ...useInputStyle(field.error),
          // The browser cuts off what does not fit on one line.
          fontSize: textSize(typeScale.body.fontSize, useIsCramped() ? 1.5 : undefined),
          borderStyle: 'solid',
          boxSizing: 'border-box',
          width: '100%',
          colorScheme: useAppearance(),
        }}
      />
    </Field>
  );
}
