import { danishDate } from '@feltbog/core/calendar/danish-time';
import { useState } from 'react';
import { Button } from '../design/Button.tsx';
import { DateTimeField } from '../design/DateTimeField';
import { Filter } from '../design/Filter.tsx';
import { formatDate } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { nearbyMessages } from './messages.ts';

interface Props {
  /** Undefined is today. */
  value: string | undefined;
  onChange(date: string | undefined): void;
}

function DateForm({ value, onChange }: Props) {
  const t = useMessages(nearbyMessages);
  const [instant, setInstant] = useState(`${value ?? danishDate(Date.now())}T12:00:00Z`);

  return (
    <>
      <DateTimeField dateOnly label={t.date} hint={t.dateHint} value={instant} onChange={setInstant} />
      <Button
        kind="main"
        label={t.useDate}
        disabled={!instant}
        onPress={() => onChange(danishDate(Date.parse(instant)))}
      />
      {value ? <Button label={t.today} onPress={() => onChange(undefined)} /> : null}
    </>
  );
}

export function DateChoice({ value, onChange }: Props) {
  const t = useMessages(nearbyMessages);
  const language = useLanguage();
  return (
    <Filter label={t.date} chosen={value ? formatDate(value, language) : t.today} isSet={Boolean(value)}>
      {(close) => (
        <DateForm
          value={value}
          onChange={(date) => {
            close();
            onChange(date);
          }}
        />
      )}
    </Filter>
  );
}
