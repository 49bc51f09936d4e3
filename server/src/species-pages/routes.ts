import { Problem } from '@feltbog/core/api/problem';
import { wholeList } from '@feltbog/core/api/schemas';
import { overlap, type Spot } from '@feltbog/core/nearby/spots';
import { DENMARK } from '@feltbog/core/observations/position';
import { speciesPagesApi } from '@feltbog/core/species-pages/api';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { pageOfLatestFinds } from '../nearby/latest-finds.ts';
import { countDistribution, selectPointsOf } from './distribution.ts';
import { cacheSpeciesFigures } from './figure-cache.ts';
import { countFigures, type Figures } from './figures.ts';
import { assemblePage } from './page.ts';
import { watchRankedSpecies } from './ranked-species.ts';
import { storedIds } from './stored-ids.ts';

export function speciesPagesRoutes(context: Context) {
  const { db, reader } = context;
  const rankedSpecies = watchRankedSpecies(context);
  const keptFigures = cacheSpeciesFigures<Figures>(db, 2000);
  const keptSpots = cacheSpeciesFigures<Spot[]>(db, 400);

  async function requireSpecies(id: string) {
    const ranked = await rankedSpecies();
    const species = ranked.catalog.byId(id);
    if (!species) throw new Problem('not_found');
    return { ranked, species, ids: storedIds(species) };
  }

  return [
    handle(speciesPagesApi.get, async ({ params }) => {
      const { ranked, species, ids } = await requireSpecies(params.id);
      return assemblePage(db, species, await keptFigures(ranked, species, 'page', () => countFigures(reader, ids)));
    }),

    handle(speciesPagesApi.map, async ({ params, query }) => {
      const { ranked, species, ids } = await requireSpecies(params.id);
      const view = overlap(query, DENMARK);
      const count = () => countDistribution(reader, ids, view);
      return wholeList(await keptSpots(ranked, species, JSON.stringify(view), count));
    }),

    handle(speciesPagesApi.finds, async ({ viewer, params, query }) => {
      const { ids } = await requireSpecies(params.id);
      const finds = selectPointsOf(ids, overlap(query, DENMARK), sql`id, "observedAt"`);
      return pageOfLatestFinds(context, finds, query, viewer);
    }),
  ];
}
