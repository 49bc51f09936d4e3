import type { LifeListEntry } from '@feltbog/core/observations/own-finds';
import { summarize } from '@feltbog/core/species/species';
import type { Context } from '../context.ts';
import { toIso } from '../database/columns.ts';

export async function lifeList(
  { reader, catalog }: Pick<Context, 'reader' | 'catalog'>,
  ownerId: string,
): Promise<LifeListEntry[]> {
  const { byId } = await catalog();
  const rows = await reader
    .selectFrom('observations')
    .select(({ fn }) => ['speciesId', fn.countAll<number>().as('count'), fn.min('observedAt').as('first')])
    .where('ownerId', '=', ownerId)
    .where('status', '<>', 'rejected')
    .groupBy('speciesId')
    .execute();
  // Several stored ids may since have been merged into one species.
  return [...Map.groupBy(rows, ({ speciesId }) => byId(speciesId))]
    .flatMap(([species, parts]) => {
      const count = parts.reduce((sum, part) => sum + Number(part.count), 0);
      return species ? [{ species, count, first: Math.min(...parts.map(({ first }) => first)) }] : [];
    })
    .sort((a, b) => b.first - a.first)
    .map(({ species, count, first }) => ({ species: summarize(species), count, firstObservedAt: toIso(first) }));
}
