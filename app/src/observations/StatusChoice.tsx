import { STATUSES, type Status } from '@feltbog/core/observations/status';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Button } from '../design/Button.tsx';
import { Choice } from '../design/Choice.tsx';
import { Sheet } from '../design/Sheet.tsx';
import { useMessages } from '../language/messages.ts';
import { observationMessages } from './messages.ts';

/** A status filter. Undefined is any status. */
export function StatusChoice({ value, onChange }: { value?: Status; onChange(status?: Status): void }) {
  const t = useMessages(observationMessages);
  const [open, setOpen] = useState(false);
  const labelOf = (status?: Status) => (status ? t.statuses[status] : t.anyStatus);
  const options = [undefined, ...STATUSES].map((status) => ({ value: status, label: labelOf(status) }));

  function choose(status?: Status) {
    setOpen(false);
    onChange(status);
  }

  return (
    <>
      <Button
        label={labelOf(value)}
        aria-label={`${t.status}: ${labelOf(value)}`}
        icon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t.status} onClose={() => setOpen(false)}>
          <Choice label={t.status} options={options} value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}
