import { STATUS_FILTERS } from '@feltbog/core/exports/filter';
import type { SpeciesSummary } from '@feltbog/core/species/species';
import { useState } from 'react';
import { Choice } from '../design/Choice.tsx';
import { Column, Flexible, Row } from '../design/layout.tsx';
import { useMessages } from '../language/messages.ts';
import { observationMessages } from '../observations/messages.ts';
import { GroupChoice } from '../species/GroupChoice.tsx';
import { SpeciesPicker } from '../species/SpeciesPicker.tsx';
import { AreaChoice } from './AreaChoice.tsx';
import { DayField } from './DayField.tsx';
import { findsMessages } from './messages.ts';
import { RedListChoice } from './RedListChoice.tsx';
import { SquareField } from './SquareField.tsx';
import type { AddressFilter, FilterChange } from './use-address-filter.ts';

interface Props {
  filter: AddressFilter;
  /** The filter's species, once the server has named it. */
  species: SpeciesSummary | null | undefined;
  onChange: FilterChange;
}

export function FilterForm({ filter, species, onChange }: Props) {
  const t = useMessages(findsMessages);
  const { statuses } = useMessages(observationMessages);
  const [picked, setPicked] = useState<SpeciesSummary | null>(null);
  const shownSpecies = picked?.id === filter.speciesId ? picked : species;
  const isReversed = filter.from && filter.to && filter.to < filter.from;

  function pick(chosen: SpeciesSummary | null) {
    setPicked(chosen);
    onChange({ speciesId: chosen?.id });
  }

  return (
    <Column>
      <SpeciesPicker value={(filter.speciesId && shownSpecies) || null} onChange={pick} />
      <Row wrap>
        <GroupChoice value={filter.groupId} onChange={(groupId) => onChange({ groupId })} />
        <RedListChoice value={filter.redList} onChange={(redList) => onChange({ redList })} />
        {(['areaId', 'municipalityId'] as const).map((field) => (
          <AreaChoice key={field} field={field} value={filter[field]} onChange={(id) => onChange({ [field]: id })} />
        ))}
      </Row>
      <Row wrap style={{ alignItems: 'flex-start' }}>
        <Flexible least={160}>
          <DayField label={t.from} value={filter.from} onChange={(from) => onChange({ from })} />
        </Flexible>
        <Flexible least={160}>
          <DayField
            label={t.to}
            value={filter.to}
            error={isReversed ? 'dates_reversed' : undefined}
            onChange={(to) => onChange({ to })}
          />
        </Flexible>
        <Flexible least={130}>
          <SquareField value={filter.atlasSquare} onChange={(atlasSquare) => onChange({ atlasSquare })} />
        </Flexible>
      </Row>
      <Choice
        label={t.status}
        options={STATUS_FILTERS.map((value) => ({ value, label: value === 'all' ? t.allStatuses : statuses[value] }))}
        value={filter.status}
        onChange={(status) => onChange({ status: status === 'approved' ? undefined : status })}
      />
    </Column>
  );
}
