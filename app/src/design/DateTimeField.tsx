import { danishClock } from '@feltbog/core/calendar/danish-time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { Platform } from 'react-native';
import { formatClockTime, formatDate } from '../language/format.ts';
import { useLanguage } from '../language/messages.ts';
import { Button } from './Button.tsx';
import { Field, type FieldProps } from './Field.tsx';
import { Row } from './layout.tsx';
import { useAppearance } from './theme.ts';

export interface DateTimeFieldProps extends FieldProps {
  /** An ISO instant, shown and entered in Danish time. Empty while the entry is incomplete. */
  value: string;
  onChange(value: string): void;
  dateOnly?: boolean;
}

export function DateTimeField({ value, onChange, dateOnly, ...field }: DateTimeFieldProps) {
  const language = useLanguage();
  const appearance = useAppearance();
  const date = value ? new Date(value) : new Date();
  const picker = {
    value: date,
    timeZoneName: 'Europe/Copenhagen',
    onValueChange: (_: unknown, picked: Date) => onChange(picked.toISOString()),
  };
  const clock = danishClock(date.getTime());
  const open = (mode: 'date' | 'time') => () => DateTimePickerAndroid.open({ ...picker, mode, is24Hour: true });
  return (
    <Field {...field}>
      <Row wrap>
        {Platform.OS === 'ios' ? (
          <DateTimePicker
            {...picker}
            mode={dateOnly ? 'date' : 'datetime'}
            locale={language}
            themeVariant={appearance}
            accessibilityLabel={field.label}
          />
        ) : (
          <>
            <Button icon={Calendar} label={formatDate(clock.slice(0, 10), language)} onPress={open('date')} />
            {!dateOnly && <Button icon={Clock} label={formatClockTime(clock, language)} onPress={open('time')} />}
          </>
        )}
      </Row>
    </Field>
  );
}
