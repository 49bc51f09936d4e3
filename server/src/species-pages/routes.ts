import { Problem } from '@feltbog/core/api/problem';
import { wholeList } from '@feltbog/core/api/schemas';
import { speciesPagesApi } from '@feltbog/core/species-pages/api';
import type { Context } from '../context.ts';
import { readFigure } from '../figures/cache.ts';
import { handle } from '../http/endpoint.ts';
import { pageOfLatestFinds } from '../nearby/latest-finds.ts';
import { storedIds } from '../species/stored-ids.ts';
import { distributionOf, selectListableFinds } from './distribution.ts';
import { pageFigure } from './figures.ts';
import { assemblePage } from './page.ts';

export function speciesPagesRoutes(context: Context) {
  async function requireSpecies(id: string) {
    const species = (await context.catalog()).byId(id);
    if (!species) throw new Problem('not_found');
    return species;
  }

  return [
    handle(speciesPagesApi.get, async ({ params }) => {
      const species = await requireSpecies(params.id);
      return assemblePage(context.db, species, await readFigure(context, pageFigure(storedIds(species))));
    }),

    handle(speciesPagesApi.map, async ({ params, query }) =>
      wholeList(await distributionOf(context, storedIds(await requireSpecies(params.id)), query)),
    ),

    handle(speciesPagesApi.finds, async ({ viewer, params, query }) => {
      const ids = storedIds(await requireSpecies(params.id));
      const finds = await selectListableFinds(context.reader, ids, query);
      return pageOfLatestFinds(context, finds, query, viewer);
    }),
  ];
}
