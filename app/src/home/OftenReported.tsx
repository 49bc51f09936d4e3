import { speciesApi } from '@feltbog/core/species/api';
import { useQuery } from '@tanstack/react-query';
import { QUIET, routeQuery } from '../api/queries.ts';
import { Column, Section } from '../design/layout.tsx';
import { useMessages } from '../language/messages.ts';
import { searchMessages } from '../species-pages/messages.ts';
import { SpeciesRow } from '../species-pages/SpeciesRow.tsx';

const SHOWN = 7;

export function OftenReported() {
  const t = useMessages(searchMessages);
  const { data } = useQuery({ ...routeQuery(speciesApi.mostReported, { query: {} }), meta: QUIET });
  if (!data?.items.length) return null;
  return (
    <Section title={t.mostReported}>
      <Column gap="none">
        {data.items.slice(0, SHOWN).map((species) => (
          <SpeciesRow key={species.id} species={species} />
        ))}
      </Column>
    </Section>
  );
}
