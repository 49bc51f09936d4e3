import { Problem } from '@feltbog/core/api/problem';
import { MAX_COUNTED_FINDS, type QueueFilter, type QueueOrder } from '@feltbog/core/review/queue';
import { type SqlBool, sql } from 'kysely';
import type { Context } from '../context.ts';
import { type Cursor, toPage } from '../http/paging.ts';
import { type AssessedRow, awaitsReview, MAX_DOUBT_LEVEL, withAssessments } from './queue-columns.ts';

// The queue is indexed in lanes, one for each level of doubt with and without a photo, each in order of age. A page
// merges the heads of its lanes, so three indexes serve every filter and both orders, however long the queue is.

const LEVELS = Array.from({ length: MAX_DOUBT_LEVEL + 1 }, (_, level) => level);

/** Above any time of reporting, so that one number can hold both level and age. */
const LEVEL_SPAN = 1e14;

const sortOffset = (order: QueueOrder, level: number) =>
  order === 'doubt' ? (MAX_DOUBT_LEVEL - level) * LEVEL_SPAN : 0;

const photoLanes = ({ photo }: QueueFilter) => (photo ? [photo === 'with' ? 1 : 0] : [0, 1]);

async function waitingFor({ catalog }: Context, reviewerId: string, { speciesId, groupId }: QueueFilter) {
  const forReviewer = sql<SqlBool>`${awaitsReview} and "ownerId" is distinct from ${reviewerId}`;
  if (!speciesId) return groupId ? sql<SqlBool>`${forReviewer} and "groupId" = ${groupId}` : forReviewer;

  const species = (await catalog()).byId(speciesId);
  if (!species) throw new Problem('species_unknown', 'speciesId');
  if (groupId && groupId !== species.groupId) return sql<SqlBool>`1 = 0`;
  return sql<SqlBool>`${forReviewer} and "speciesId" in (${sql.join([Number(species.id), ...species.formerIds])})`;
}

export async function pageOfQueue(
  context: Context,
  reviewerId: string,
  { order, limit, ...filter }: QueueFilter & { order: QueueOrder; limit: number },
  [afterValue, afterId]: Cursor = [-1, ''],
) {
  const waiting = await waitingFor(context, reviewerId, filter);
  const lanes = LEVELS.flatMap((level) =>
    photoLanes(filter).map((hasPhoto) => {
      const offset = sortOffset(order, level);
      return sql`select * from (
        select id, "createdAt" + ${sql.lit(offset)} as place from observations
        where ${waiting} and "doubtLevel" = ${sql.lit(level)} and "hasPhoto" = ${sql.lit(hasPhoto)}
          and ("createdAt", id) > (${afterValue - offset}, ${afterId})
        order by "createdAt", id limit ${sql.lit(limit + 1)}
      ) as lane`;
    }),
  );
  const { rows } = await sql<AssessedRow>`
    select observations.*
    from (${sql.join(lanes, sql` union all `)} order by place, id limit ${sql.lit(limit + 1)}) as page
    join observations on observations.id = page.id
    order by page.place, page.id`.execute(context.db);
  return toPage(rows, limit, ({ doubtLevel, createdAt, id }) => [sortOffset(order, doubtLevel) + createdAt, id]);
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
