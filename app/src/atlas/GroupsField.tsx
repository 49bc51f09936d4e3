import { type GroupId, groupName, SPECIES_GROUP_IDS } from '@feltbog/core/species/groups';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Button } from '../design/Button.tsx';
import { Field } from '../design/Field.tsx';
import { Row } from '../design/layout.tsx';
import { useLanguage, useMessages } from '../language/messages.ts';
import { projectMessages } from './messages.ts';

interface Props {
  value: GroupId[];
  onChange(ids: GroupId[]): void;
  error?: string;
}

export function GroupsField({ value, onChange, error }: Props) {
  const t = useMessages(projectMessages);
  const language = useLanguage();
  const [adding, setAdding] = useState(false);

  function add(id: GroupId) {
    onChange([...value, id]);
    setAdding(false);
  }

  return (
    <Field label={t.groups} error={error}>
      <Row wrap>
        {value.map((id) => (
          <Button
            key={id}
            label={groupName(id)[language]}
            aria-label={t.removeGroup(groupName(id)[language])}
            icon={X}
            onPress={() => onChange(value.filter((other) => other !== id))}
          />
        ))}
        <Button kind="plain" label={t.addGroup} icon={Plus} aria-expanded={adding} onPress={() => setAdding(!adding)} />
      </Row>
      {adding && (
        <Row wrap>
          {SPECIES_GROUP_IDS.filter((id) => !value.includes(id)).map((id) => (
            <Button key={id} kind="plain" label={groupName(id)[language]} onPress={() => add(id)} />
          ))}
        </Row>
      )}
    </Field>
  );
}
