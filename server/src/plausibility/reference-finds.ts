import type { GroupId } from '@feltbog/core/species/groups';
import { type SqlBool, sql } from 'kysely';
import type { Db } from '../database/database.ts';
import { isPublicPoint } from '../observations/visibility.ts';
import { selectCurrentSpecies } from '../species/generations.ts';

/** What plausibility learns from. Unreviewed reports are left out, or a mistake would vouch for itself. */
const isReference = sql<SqlBool>`${isPublicPoint} and (status = 'approved' or "sourceName" is not null)`;

/** Other systems write a date of which only the year is known as its first or last day. */
const hasTrueDay = sql<SqlBool>`week is not null and substr("observedOn", 6) not in ('01-01', '12-31')`;

interface Tally {
  by: 'week' | 'square' | 'count';
  value: string | null;
  total: number;
  days: number;
}

/** A species' reference finds by week, square and count. One statement, so that the finds are read once. */
export async function tallyReferenceFinds(db: Db, speciesIds: number[]) {
  const { rows } = await sql<Tally>`
    with finds as materialized (
      select "observedOn", week, "atlasSquare", count from observations
      where "speciesId" in (${sql.join(speciesIds)}) and ${isReference}
    ), visits as materialized (select distinct "observedOn", week, "atlasSquare" from finds)
    select 'week' as "by", cast(week as text) as value, count(*) as total, count(distinct "observedOn") as days
      from visits where ${hasTrueDay} group by week
    union all select 'square', "atlasSquare", count(*), 0 from visits group by "atlasSquare"
    union all select 'count', cast(count as text), count(*), 0 from finds group by count`.execute(db);
  const { week = [], square = [], count = [] } = Object.groupBy(rows, ({ by }) => by);
  return {
    finds: count.reduce((sum, { total }) => sum + total, 0),
    weeks: week.map(({ value, total, days }) => ({ week: Number(value), visits: total, days })),
    squares: square.map(({ value, total }) => ({ square: String(value), visits: total })),
    counts: count.flatMap(({ value, total }) => (value === null ? [] : { count: Number(value), finds: total })),
  };
}

export async function groupHasReferenceFinds(db: Db, groupId: GroupId, atLeast: number): Promise<boolean> {
  const last = await db
    .selectFrom('observations')
    .select('speciesId')
    .where('speciesId', 'in', selectCurrentSpecies(db).select('id').where('groupId', '=', groupId))
    .where(isReference)
    .limit(1)
    .offset(atLeast - 1)
    .executeTakeFirst();
  return last !== undefined;
}
