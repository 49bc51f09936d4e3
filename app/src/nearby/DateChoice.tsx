import { danishDate } from '@feltbog/core/calendar/danish-time';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Button } from '../design/Button.tsx';
import { DateTimeField } from '../design/DateTimeField';
import { Sheet } from '../design/Sheet.tsx';
import { formatDate } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { nearbyMessages } from './messages.ts';

interface Props {
  /** Undefined is today. */
  value: string | undefined;
  onChange(date: string | undefined): void;
}

function DateSheet({ value, onChange, onClose }: Props & { onClose(): void }) {
  const t = useMessages(nearbyMessages);
  const [instant, setInstant] = useState(`${value ?? danishDate(Date.now())}T12:00:00Z`);

  function choose(date: string | undefined) {
    onClose();
    onChange(date);
  }

  return (
    <Sheet title={t.date} onClose={onClose}>
      <DateTimeField dateOnly label={t.date} hint={t.dateHint} value={instant} onChange={setInstant} />
      <Button
        kind="main"
        label={t.useDate}
        disabled={!instant}
        onPress={() => choose(danishDate(Date.parse(instant)))}
      />
      {value ? <Button label={t.today} onPress={() => choose(undefined)} /> : null}
    </Sheet>
  );
}

export function DateChoice(props: Props) {
  const t = useMessages(nearbyMessages);
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const label = props.value ? formatDate(props.value, language) : t.today;
  return (
    <>
      <Button label={label} aria-label={`${t.date}: ${label}`} icon={Calendar} onPress={() => setOpen(true)} />
      {open && <DateSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
