import type { Observation } from '@feltbog/core/observations/observation';
import { groupName } from '@feltbog/core/species/groups';
import { Column } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { useLanguage, useMessages } from '../language/messages.ts';
import { SpeciesName } from '../species/SpeciesName.tsx';
import { observationMessages } from './messages.ts';

export function FindName({ find, large }: { find: Observation; large?: boolean }) {
  const t = useMessages(observationMessages);
  const language = useLanguage();
  if (find.species) return <SpeciesName species={find.species} large={large} />;
  return (
    <Column gap="none">
      <Text variant={large ? 'title' : 'strong'}>{groupName(find.categoryGroupId)[language]}</Text>
      <Text variant={large ? 'body' : 'small'} color="muted">
        {t.unidentified}
      </Text>
    </Column>
  );
}
