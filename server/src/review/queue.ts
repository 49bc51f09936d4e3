import { Problem } from '@feltbog/core/api/problem';
import { MAX_COUNTED_FINDS, type QueueFilter, type QueueOrder } from '@feltbog/core/review/queue';
import { type SqlBool, sql } from 'kysely';
import type { Context } from '../context.ts';
import { type Cursor, type PageQuery, readCursor, toPage } from '../http/paging.ts';
import { storedIds } from '../species/stored-ids.ts';
import { awaitsReview, findAssessed, MAX_DOUBT_LEVEL, withAssessments } from './queue-columns.ts';

// The queue is indexed in lanes, one for each level of doubt with and without a photo, each in order of age. A page
// merges the heads of its lanes, so three indexes serve every filter and both orders, however long the queue is.

const LEVELS = Array.from({ length: MAX_DOUBT_LEVEL + 1 }, (_, level) => level);

/** Above any time of reporting, so that one number can hold both level and age. */
const LEVEL_SPAN = 1e14;

const BEFORE_ALL: Cursor = [-LEVEL_SPAN, ''];

const sortOffset = (order: QueueOrder, level: number) =>
  order === 'doubt' ? (MAX_DOUBT_LEVEL - level) * LEVEL_SPAN : 0;

const photoLanes = ({ photo }: QueueFilter) => (photo ? [photo === 'with' ? 1 : 0] : [0, 1]);

async function waitingFor({ catalog }: Context, reviewerId: string, { speciesId, groupId }: QueueFilter) {
  const forReviewer = sql<SqlBool>`${awaitsReview} and "ownerId" is distinct from ${reviewerId}`;
  if (!speciesId) return groupId ? sql<SqlBool>`${forReviewer} and "groupId" = ${groupId}` : forReviewer;

  const species = (await catalog()).byId(speciesId);
  if (!species) throw new Problem('species_unknown', 'speciesId');
  if (groupId && groupId !== species.groupId) return sql<SqlBool>`1 = 0`;
  return sql<SqlBool>`${forReviewer} and "speciesId" in (${sql.join(storedIds(species))})`;
}

type QueueQuery = QueueFilter & PageQuery & { order: QueueOrder };

/** The cursors of the first finds in every lane, in the order of the queue. */
async function headsOfLanes(
  context: Context,
  reviewerId: string,
  { order, limit, cursor, ...filter }: QueueQuery,
): Promise<Cursor[]> {
  const [afterValue, afterId] = readCursor(cursor) ?? BEFORE_ALL;
  const lanes = LEVELS.flatMap((level) =>
    photoLanes(filter).map((hasPhoto) => sql.raw(`(${level}, ${hasPhoto}, ${sortOffset(order, level)})`)),
  );
  // SQLite has no lateral join, and a union would have PostgreSQL plan each lane apart, which takes longer than the rest.
  const { rows } = await sql<{ cursors: string | null }>`
    with lanes (level, photo, shift) as (values ${sql.join(lanes)})
    select (
      select string_agg(cast(place as text) || '_' || id, ' ') from (
        select id, "createdAt" + lanes.shift as place from observations
        where ${await waitingFor(context, reviewerId, filter)}
          and "doubtLevel" = lanes.level and "hasPhoto" = lanes.photo
          and ("createdAt", id) > (cast(${afterValue} as bigint) - lanes.shift, ${afterId})
        order by "createdAt", id limit ${sql.lit(limit + 1)}
      ) as head
    ) as cursors from lanes`.execute(context.db);
  return rows
    .flatMap(({ cursors }) => cursors?.split(' ') ?? [])
    .map(readCursor)
    .filter((cursor) => cursor !== undefined)
    .sort(([placeA, idA], [placeB, idB]) => placeA - placeB || (idA < idB ? -1 : 1));
}

export async function pageOfQueue(context: Context, reviewerId: string, query: QueueQuery) {
  const heads = await headsOfLanes(context, reviewerId, query);
  const { items, nextCursor } = toPage(heads, query.limit, (cursor) => cursor);
  const ids = items.map(([, id]) => id);
  const finds = new Map((await findAssessed(context.db, ids)).map((find) => [find.id, find]));
  return {
    items: ids.flatMap((id) => finds.get(id) ?? []).filter(({ status }) => status === 'identified'),
    nextCursor,
  };
}

export async function countQueue(context: Context, reviewerId: string, filter: QueueFilter): Promise<number> {
  const queue = withAssessments(context.reader);
  const waiting = queue
    .selectFrom('observations')
    .select('id')
    .where(await waitingFor(context, reviewerId, filter))
    .where('doubtLevel', 'in', LEVELS)
    .where(sql<SqlBool>`"hasPhoto" in (${sql.join(photoLanes(filter))})`)
    .limit(MAX_COUNTED_FINDS);
  const { count } = await queue
    .selectFrom(waiting.as('waiting'))
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
