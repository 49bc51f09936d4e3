import type { SpeciesSummary } from '@feltbog/core/species/species';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../design/Button.tsx';
import { Choice } from '../design/Choice.tsx';
import { Sheet } from '../design/Sheet.tsx';
import { space } from '../design/theme.ts';
import { useMessages } from '../language/messages.ts';
import { GroupChoice } from '../species/GroupChoice.tsx';
import { speciesLabel } from '../species/SpeciesName.tsx';
import { SpeciesPicker } from '../species/SpeciesPicker.tsx';
import type { DeskQuery } from './desk-state.ts';
import { reviewMessages } from './messages.ts';

function Filter({ name, value, children }: { name: string; value: string; children(close: () => void): ReactNode }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Button label={value} aria-label={`${name}: ${value}`} icon={ChevronDown} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={name} onClose={close}>
          {children(close)}
        </Sheet>
      )}
    </>
  );
}

interface ChoiceProps<Value extends string> {
  name: string;
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

function ChoiceFilter<Value extends string>({ name, labels, value, onChange }: ChoiceProps<Value>) {
  const options = (Object.keys(labels) as Value[]).map((option) => ({ value: option, label: labels[option] }));
  return (
    <Filter name={name} value={labels[value]}>
      {(close) => (
        <Choice
          label={name}
          options={options}
          value={value}
          onChange={(chosen) => {
            close();
            onChange(chosen);
          }}
        />
      )}
    </Filter>
  );
}

export function QueueFilters({ query, onChange }: { query: DeskQuery; onChange(changes: Partial<DeskQuery>): void }) {
  const t = useMessages(reviewMessages);
  const [species, setSpecies] = useState<SpeciesSummary | null>(null);
  return (
    <ScrollView horizontal aria-label={t.filter} contentContainerStyle={{ gap: space.s }}>
      <ChoiceFilter name={t.order} labels={t.orders} value={query.order} onChange={(order) => onChange({ order })} />
      <GroupChoice value={query.groupId} onChange={(groupId) => onChange({ groupId, speciesId: undefined })} />
      <Filter name={t.species} value={query.speciesId && species ? speciesLabel(species) : t.allSpecies}>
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
      <ChoiceFilter
        name={t.photo}
        labels={t.photos}
        value={query.photo ?? 'any'}
        onChange={(photo) => onChange({ photo: photo === 'any' ? undefined : photo })}
      />
    </ScrollView>
  );
}
