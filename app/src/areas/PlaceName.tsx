import { areasApi } from '@feltbog/core/areas/api';
import { areaKindNames } from '@feltbog/core/areas/kinds';
import type { Point } from '@feltbog/core/observations/position';
import { useQuery } from '@tanstack/react-query';
import { QUIET, routeQuery } from '../api/queries.ts';
import { Fact } from '../design/layout.tsx';
import { useLanguage } from '../language/messages.ts';

/** Names the municipality of a point, where the server knows it. */
export function PlaceName({ point: { lat, lon } }: { point: Point }) {
  const language = useLanguage();
  const { data } = useQuery({ ...routeQuery(areasApi.municipalityAt, { query: { lat, lon } }), meta: QUIET });
  return data?.municipality ? <Fact label={areaKindNames.municipality[language]}>{data.municipality.name}</Fact> : null;
}
