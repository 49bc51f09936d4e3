import { danishDate, instantOfDanishClock } from '@feltbog/core/calendar/danish-time';
import { EARLIEST_FIND } from '@feltbog/core/observations/fields';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { Platform } from 'react-native';
import { Button } from '../design/Button.tsx';
import { DateTimeField } from '../design/DateTimeField';
import { Field, type FieldProps } from '../design/Field.tsx';
import { Column } from '../design/layout.tsx';
import { useMessages } from '../language/messages.ts';
import { findsMessages } from './messages.ts';
import { useDraft } from './use-draft.ts';

interface Props extends FieldProps {
  /** YYYY-MM-DD. */
  value: string | undefined;
  onChange(day: string | undefined): void;
}

/** A date that may be left out. */
export function DayField({ value, onChange, ...field }: Props) {
  const t = useMessages(findsMessages);
  const [draft, setDraft] = useDraft(value ? new Date(instantOfDanishClock(`${value}T12:00`)).toISOString() : '');

  function enter(instant: string) {
    setDraft(instant);
    // A year that is being typed passes through 2, 20 and 202.
    if (!instant) onChange(undefined);
    else if (Date.parse(instant) >= EARLIEST_FIND) onChange(danishDate(Date.parse(instant)));
  }

  const picker = <DateTimeField {...field} dateOnly value={draft} onChange={enter} />;
  if (Platform.OS === 'web') return picker;

  // A phone's picker cannot be empty.
  const anyDate = { label: t.anyDate, 'aria-label': `${field.label}: ${t.anyDate}` };
  return value ? (
    <Column gap="xs">
      {picker}
      <Button {...anyDate} kind="plain" icon={X} onPress={() => onChange(undefined)} />
    </Column>
  ) : (
    <Field {...field}>
      <Button {...anyDate} icon={Calendar} onPress={() => onChange(danishDate(Date.now()))} />
    </Field>
  );
}
