import { speciesApi } from '@feltbog/core/species/api';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QUIET, routeQuery } from '../api/queries.ts';
import { Column, Section } from '../design/layout.tsx';
import { useMessages } from '../language/messages.ts';
import { searchMessages } from '../species-pages/messages.ts';
import { SpeciesRow } from '../species-pages/SpeciesRow.tsx';

const SHOWN = 7;

export function OftenReported({ otherwise }: { otherwise: ReactNode }) {
  const t = useMessages(searchMessages);
  const { data, isPending } = useQuery({ ...routeQuery(speciesApi.mostReported, { query: {} }), meta: QUIET });
  if (isPending) return null;
  if (!data?.items.length) return otherwise;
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
