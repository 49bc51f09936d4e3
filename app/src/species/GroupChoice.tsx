import { type GroupId, groupName, SPECIES_GROUP_IDS } from '@feltbog/core/species/groups';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Button } from '../design/Button.tsx';
import { Choice } from '../design/Choice.tsx';
import { Sheet } from '../design/Sheet.tsx';
import { defineMessages, useLanguage, useMessages } from '../language/messages.ts';

const messages = defineMessages({
  en: { group: 'Group', all: 'All groups' },
  da: { group: 'Gruppe', all: 'Alle grupper' },
});

interface Props {
  /** Undefined is all groups. */
  value: GroupId | undefined;
  onChange(id: GroupId | undefined): void;
  groupIds?: GroupId[];
}

/** A group filter: one button that opens the whole list. */
export function GroupChoice({ value, onChange, groupIds = SPECIES_GROUP_IDS }: Props) {
  const t = useMessages(messages);
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  const labelOf = (id?: GroupId) => (id ? groupName(id)[language] : t.all);

  function choose(id: GroupId | undefined) {
    setOpen(false);
    onChange(id);
  }

  return (
    <>
      <Button
        label={labelOf(value)}
        aria-label={`${t.group}: ${labelOf(value)}`}
        icon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t.group} onClose={() => setOpen(false)}>
          <Choice
            label={t.group}
            options={[undefined, ...groupIds].map((id) => ({ value: id, label: labelOf(id) }))}
            value={value}
            onChange={choose}
          />
        </Sheet>
      )}
    </>
  );
}
