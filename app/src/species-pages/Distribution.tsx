import { DENMARK } from '@feltbog/core/observations/position';
import { speciesPagesApi } from '@feltbog/core/species-pages/api';
import type { SpeciesPage } from '@feltbog/core/species-pages/species-page';
import { useMemo } from 'react';
import { pagedQuery, routeQuery } from '../api/queries.ts';
import { Section } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { formatNumber } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { squareShape } from '../maps/geometry.ts';
import { FindsMap } from '../nearby/FindsMap.tsx';
import { nearbyMessages } from '../nearby/messages.ts';
import { speciesMessages } from './messages.ts';

export function Distribution({ species: { id, findCount, squares } }: { species: SpeciesPage }) {
  const t = useMessages(speciesMessages);
  const { finds } = useMessages(nearbyMessages);
  const language = useLanguage();
  const shapes = useMemo(() => squares.map(({ code }) => squareShape(code)), [squares]);
  if (findCount === 0) return null;
  const inSquares = squares.reduce((sum, { count }) => sum + count, 0);
  return (
    <Section title={t.distribution}>
      <FindsMap
        label={t.mapLabel}
        frame={DENMARK}
        shapes={shapes}
        spotsIn={(view) => routeQuery(speciesPagesApi.map, { params: { id }, query: view })}
        findsIn={(bounds) => pagedQuery(speciesPagesApi.finds, { params: { id }, query: bounds })}
      />
      <Text variant="small" color="muted">
        {finds(formatNumber(findCount, language))}.
        {inSquares > 0 && ` ${t.inSquares(formatNumber(inSquares, language))}`}
      </Text>
    </Section>
  );
}
