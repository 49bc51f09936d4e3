import type { SpeciesSummary } from '@feltbog/core/species/species';
import { useState } from 'react';
import { Button } from '../design/Button.tsx';
import { ChoiceFilter, Filter } from '../design/Filter.tsx';
import { Strip } from '../design/layout.tsx';
import { useMessages } from '../language/messages.ts';
import { GroupChoice } from '../species/GroupChoice.tsx';
import { speciesLabel } from '../species/SpeciesName.tsx';
import { SpeciesPicker } from '../species/SpeciesPicker.tsx';
import type { DeskQuery } from './desk-state.ts';
import { reviewMessages } from './messages.ts';

const optionsOf = <Value extends string>(labels: Record<Value, string>) =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

export function QueueFilters({ query, onChange }: { query: DeskQuery; onChange(changes: Partial<DeskQuery>): void }) {
  const t = useMessages(reviewMessages);
  const [species, setSpecies] = useState<SpeciesSummary | null>(null);
  return (
    <Strip aria-label={t.filter} role="group">
      <ChoiceFilter
        label={t.order}
        options={optionsOf(t.orders)}
        value={query.order}
        onChange={(order) => onChange({ order })}
      />
      <GroupChoice value={query.groupId} onChange={(groupId) => onChange({ groupId, speciesId: undefined })} />
      <Filter
        label={t.species}
        isSet={Boolean(query.speciesId)}
        chosen={query.speciesId && species ? speciesLabel(species) : t.allSpecies}
      >
        {(close) => {
          function choose(chosen: SpeciesSummary | null) {
            close();
            setSpecies(chosen);
            onChange({ speciesId: chosen?.id, ...(chosen && { groupId: undefined }) });
          }
          return (
            <>
              <SpeciesPicker value={null} onChange={choose} />
              <Button label={t.allSpecies} onPress={() => choose(null)} />
            </>
          );
        }}
      </Filter>
      <ChoiceFilter<keyof typeof t.photos>
        label={t.photo}
        options={optionsOf(t.photos)}
        value={query.photo ?? 'any'}
        onChange={(photo) => onChange({ photo: photo === 'any' ? undefined : photo })}
      />
    </Strip>
  );
}
