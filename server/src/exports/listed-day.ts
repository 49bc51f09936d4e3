import type { FindFilter } from '@feltbog/core/exports/filter';
import { sql } from 'kysely';
import type { Cursor } from '../http/paging.ts';
import { allOf } from './narrowings.ts';

/**
 * What finds are sorted and filtered by: YYYYMMDD, with zeros for what is unknown or hidden.
 * The index `observationsByDay` repeats these words.
 */
export const listedDay = sql<number>`cast(case
  when "timePrecision" = 'year' then substr("observedOn", 1, 4) || '0000'
  when "timePrecision" = 'month' or hidden = 1 then replace(substr("observedOn", 1, 7), '-', '') || '00'
  else replace("observedOn", '-', '')
end as integer)`;

const dayNumber = (date: string) => Number(date.replaceAll('-', ''));

/** The finds from `from` to `to` that come after the cursor. Those who see a hidden find's day filter by it too. */
export function withinDays({ from = '0000-01-01', to = '9999-12-31' }: FindFilter, exact: boolean, after?: Cursor) {
  const first = dayNumber(from);
  const [month, year] = [first - (first % 100), first - (first % 10_000)];
  // SQLite seeks by one upper bound only, so the filter's and the cursor's are made one.
  const last = Math.max(0, Math.min(dayNumber(to), after?.[0] ?? Number.POSITIVE_INFINITY));
  const conditions = [sql`${listedDay} <= ${last}`];
  if (after?.[0] === last) conditions.push(sql`(${listedDay}, id) < (${last}, ${after[1]})`);
  if (year > 0) {
    conditions.push(sql`${listedDay} >= ${year} and (${listedDay} >= ${first} or ${listedDay} in (${month}, ${year}))`);
  }
  if (exact) {
    conditions.push(sql`(hidden = 0 or "calendarDay" is null or "observedOn" between ${from} and ${to})`);
  }
  return allOf(conditions);
}
