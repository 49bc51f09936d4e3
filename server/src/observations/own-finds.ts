import { hasInName, type OwnFindFilter } from '@feltbog/core/observations/own-finds';
import { type SqlBool, sql } from 'kysely';
import type { Context } from '../context.ts';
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
