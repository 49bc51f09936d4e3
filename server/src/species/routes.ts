import { wholeList } from '@feltbog/core/api/schemas';
import { speciesApi } from '@feltbog/core/species/api';
import { speciesGroups } from '@feltbog/core/species/groups';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { watchRankedSpecies } from '../species-pages/ranked-species.ts';

export function speciesRoutes(context: Context) {
  const rankedSpecies = watchRankedSpecies(context);
  return [
    handle(speciesApi.groups, async () => wholeList(speciesGroups)),

    handle(speciesApi.search, async ({ query: { q, groupId, limit } }) => {
      const { search, listed } = await rankedSpecies();
      return wholeList(search({ text: q, groupId, limit }).map(listed));
    }),
  ];
}
