import { type GroupId, groupName, SPECIES_GROUP_IDS } from '@feltbog/core/species/groups';
import { ChoiceFilter } from '../design/Filter.tsx';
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

export function GroupChoice({ value, onChange, groupIds = SPECIES_GROUP_IDS }: Props) {
  const t = useMessages(messages);
  const language = useLanguage();
  const options = [undefined, ...groupIds].map((id) => ({ value: id, label: id ? groupName(id)[language] : t.all }));
  return <ChoiceFilter label={t.group} options={options} value={value} onChange={onChange} />;
}
