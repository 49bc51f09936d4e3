import type { User } from '@feltbog/core/accounts/user';
import type { List } from '@feltbog/core/api/schemas';
import type { OpenRequest, RequestOrder } from '@feltbog/core/identification/api';
import type { GroupId } from '@feltbog/core/species/groups';
import { type SqlBool, sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Db } from '../database/database.ts';
import { type PageQuery, readCursor, toPage } from '../http/paging.ts';
import { idsBlockedBy } from '../moderation/blocks.ts';
import type { ObservationRow } from '../observations/tables.ts';
import { showObservations } from '../observations/visibility.ts';
import { maySeeEntry } from './discussion.ts';

interface Filter extends PageQuery {
  groupId?: GroupId;
  order: RequestOrder;
}

/**
 * When a request was sent. For a hidden one it is the start of its month instead, as months since 1970 times a mean
 * month, which both databases can compute. The indexes of open requests repeat these words.
 */
const listedAt = sql<number>`(case when hidden = 0 then "createdAt" else
  (cast(substr("observedOn", 1, 4) as bigint) * 12 + cast(substr("observedOn", 6, 2) as bigint) - 23641) * 2629746000 end)`;

const isUnanswered = sql<SqlBool>`not exists (select 1 from suggestions where "observationId" = observations.id)`;

function selectRequests(db: Db, helper: User, { groupId, order, cursor, limit }: Filter) {
  const after = readCursor(cursor);
  const [direction, beyond, atOrBeyond] =
    order === 'newest' ? (['desc', '<', '<='] as const) : (['asc', '>', '>='] as const);
  let query = db
    .selectFrom('observations')
    .selectAll()
    .select(listedAt.as('listedAt'))
    .where('status', '=', sql.lit('pendingId'))
    // Tested as it stands, the owner makes PostgreSQL expect few requests, and sort them all instead of using the index.
    .where(sql`coalesce("ownerId", ${helper.id})`, '<>', helper.id)
    .where(({ eb, or }) => or([eb('hidden', '=', 1), eb('ownerId', 'not in', idsBlockedBy(db, helper.id))]));
  if (groupId) query = query.where('groupId', '=', groupId);
  if (order === 'unanswered') query = query.where(isUnanswered);
  if (after) {
    // SQLite does not seek in an index on an expression by a row value.
    const [time, id] = after;
    query = query
      .where(listedAt, atOrBeyond, time)
      .where(({ eb, or }) => or([eb(listedAt, beyond, time), eb('id', beyond, id)]));
  }
  return query
    .orderBy(listedAt, direction)
    .orderBy('id', direction)
    .limit(limit + 1);
}

/** Only those that the helper may see. */
async function countSuggestions(db: Db, finds: ObservationRow[], helper: User) {
  const ids = finds.map(({ id }) => id);
  const suggestions =
    ids.length === 0
      ? []
      : await db
          .selectFrom('suggestions')
          .select(['observationId', 'helperId'])
          .where('observationId', 'in', ids)
          .execute();
  const byFind = Map.groupBy(suggestions, ({ observationId }) => observationId);
  return new Map(
    finds.map((find) => [find.id, byFind.get(find.id)?.filter((row) => maySeeEntry(find, row, helper)).length]),
  );
}

export async function pageOfRequests(context: Context, helper: User, filter: Filter): Promise<List<OpenRequest>> {
  const { db } = context;
  const rows = await selectRequests(db, helper, filter).execute();
  const { items, nextCursor } = toPage(rows, filter.limit, ({ listedAt, id }) => [listedAt, id]);
  const [counts, finds] = await Promise.all([
    countSuggestions(db, items, helper),
    showObservations(context, items, helper),
  ]);
  return { items: finds.map((find) => ({ find, suggestionCount: counts.get(find.id) ?? 0 })), nextCursor };
}
