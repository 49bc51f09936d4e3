import { STATUSES, type Status } from '@feltbog/core/observations/status';
import { ChoiceFilter } from '../design/Filter.tsx';
import { useMessages } from '../language/messages.ts';
import { observationMessages } from './messages.ts';

/** A status filter. Undefined is any status. */
export function StatusChoice({ value, onChange }: { value?: Status; onChange(status?: Status): void }) {
  const t = useMessages(observationMessages);
  const options = [undefined, ...STATUSES].map((value) => ({ value, label: value ? t.statuses[value] : t.anyStatus }));
  return <ChoiceFilter label={t.status} options={options} value={value} onChange={onChange} />;
}
