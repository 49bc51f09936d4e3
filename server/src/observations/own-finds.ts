import { hasInName, type LifeListEntry, type OwnFindFilter } from '@feltbog/core/observations/own-finds';
import { summarize } from '@feltbog/core/species/species';
import { type SqlBool, sql } from 'kysely';
import type { Context } from '../context.ts';
import { toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import { containsText } from '../database/text-search.ts';
import { type PageQuery, pageByCreation } from '../http/paging.ts';

const POINTS_PER_PAGE = 10_000;

type Dependencies = Pick<Context, 'db' | 'reader' | 'catalog'>;

async function hasText({ reader, catalog }: Dependencies, ownerId: string, text: string) {
  const { byId } = await catalog();
  const found = await reader
    .selectFrom('observations')
    .select('speciesId')
    .distinct()
    .where('ownerId', '=', ownerId)
    .execute();
  const named = found.filter(({ speciesId }) => {
    const species = byId(speciesId);
    return species && hasInName(species, text);
  });
  const ids = sql.join([null, ...named.map(({ speciesId }) => speciesId)].map((id) => sql.lit(id)));
  return sql<SqlBool>`("speciesId" in (${ids}) or ${containsText(sql.ref('note'), text)})`;
}

async function selectOwnFinds(context: Dependencies, db: Db, ownerId: string, { q, groupId, status }: OwnFindFilter) {
  let finds = db.selectFrom('observations').where('ownerId', '=', ownerId);
  if (q) finds = finds.where(await hasText(context, ownerId, q));
  if (groupId) finds = finds.where('groupId', '=', groupId);
  if (status) finds = finds.where('status', '=', status);
  return finds;
}

export async function pageOfOwnFinds(context: Dependencies, ownerId: string, query: OwnFindFilter & PageQuery) {
  // A filter may have to go through all of a member's finds.
  const db = query.q || query.groupId || query.status ? context.reader : context.db;
  const finds = await selectOwnFinds(context, db, ownerId, query);
  return pageByCreation(finds.selectAll(), 'observations', 'newest', query);
}

export async function pageOfOwnPoints(
  context: Dependencies,
  ownerId: string,
  query: OwnFindFilter & Pick<PageQuery, 'cursor'>,
) {
  const finds = await selectOwnFinds(context, context.reader, ownerId, query);
  const points = finds.select(['id', 'lat', 'lon', 'createdAt']);
  const { items, nextCursor } = await pageByCreation(points, 'observations', 'newest', {
    ...query,
    limit: POINTS_PER_PAGE,
  });
  return { items: items.map(({ id, lat, lon }) => ({ id, lat, lon })), nextCursor };
}

export async function lifeList({ reader, catalog }: Dependencies, ownerId: string): Promise<LifeListEntry[]> {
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
      const firstObservedAt = toIso(Math.min(...parts.map(({ first }) => first)));
      return species ? [{ species: summarize(species), count, firstObservedAt }] : [];
    })
    .sort((a, b) => Date.parse(b.firstObservedAt) - Date.parse(a.firstObservedAt));
}

/** Another member's find counts as unknown, so that the answer says nothing of it. */
export async function checkOwnFinds(db: Db, ownerId: string, ids: string[]) {
  const stored = await db.selectFrom('observations').select(['id', 'ownerId']).where('id', 'in', ids).execute();
  const erased = await db.selectFrom('deletedObservations').select('id').where('id', 'in', ids).execute();
  const known = new Set([...stored.filter((find) => find.ownerId === ownerId), ...erased].map(({ id }) => id));
  return { deleted: erased.map(({ id }) => id), unknown: ids.filter((id) => !known.has(id)) };
}
