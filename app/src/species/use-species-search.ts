import { speciesApi } from '@feltbog/core/species/api';
import type { GroupId } from '@feltbog/core/species/groups';
import { createNameSearch, type NameSearch } from '@feltbog/core/species/name-search';
import { rankSpecies } from '@feltbog/core/species/ranking';
import { type SpeciesSummary, summarize } from '@feltbog/core/species/species';
import { starterSpecies } from '@feltbog/core/species/starter';
import { useQuery } from '@tanstack/react-query';
import { QUIET, routeQuery } from '../api/queries.ts';

let starterSearch: NameSearch<SpeciesSummary> | undefined;

/** The names that match, from the device at once and from the server when it answers. */
export function useSpeciesSearch(text: string, limit: number, groupId?: GroupId): SpeciesSummary[] {
  const { data } = useQuery({
    ...routeQuery(speciesApi.search, { query: { q: text, groupId, limit } }),
    enabled: text.trim() !== '',
    meta: QUIET,
  });
  starterSearch ??= createNameSearch(rankSpecies(starterSpecies()));
  return data?.items ?? starterSearch({ text, groupId, limit }).map(summarize);
}
