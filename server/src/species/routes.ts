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
      const { search, listing } = await rankedSpecies();
      const found = search({ text: q, groupId, limit });
      return wholeList(found.map(await listing(found)));
    }),

    handle(speciesApi.mostReported, async ({ query: { groupId, limit } }) => {
      const { species, findCount, listing } = await rankedSpecies();
      const inGroup = species.values().filter((one) => !groupId || one.groupId === groupId);
      const top = [...inGroup.take(limit)].filter(({ id }) => findCount(id) > 0);
      return wholeList(top.map(await listing(top)));
    }),
  ];
}
