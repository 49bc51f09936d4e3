import { danishDate } from '@feltbog/core/calendar/danish-time';
import type { NearbyQuery } from '@feltbog/core/nearby/api';
import { dayWindow } from '@feltbog/core/nearby/day-window';
import { type Bounds, overlap } from '@feltbog/core/nearby/spots';
import { sql } from 'kysely';
import type { ObservationRow } from '../observations/tables.ts';
import { isPublicPoint } from '../observations/visibility.ts';
import { boundsOfCircle, cellsOfCircle, isInCircle } from './circle.ts';
import { isInBounds } from './spots.ts';

const year = sql`cast(substr("observedOn", 1, 4) as integer)`;
const isInCommonYear = sql`(${year} % 4 <> 0 or (${year} % 100 = 0 and ${year} % 400 <> 0))`;

/** One range scan of the nearby index for each kind of cell and each range of days. */
export function matchingFinds(query: NearbyQuery, columns: (keyof ObservationRow)[], view?: Bounds) {
  const bounds = boundsOfCircle(query);
  const { inside, edge } = cellsOfCircle(query, view ? overlap(view, bounds) : bounds);
  const places = [
    { cells: inside, test: undefined },
    { cells: edge, test: isInCircle(query) },
  ].filter(({ cells }) => cells.length > 0);

  const selection = sql`select ${sql.join(columns.map((column) => sql.ref(column)))} from observations`;
  const scans = dayWindow(query.date ?? danishDate(Date.now()), query.days).flatMap(({ from, to, commonYearsOnly }) =>
    places.map(({ cells, test }) => {
      const conditions = [
        isPublicPoint,
        sql`cell in (${sql.raw(cells.join())}) and "calendarDay" between ${from} and ${to}`,
        query.groupId && sql`"groupId" = ${query.groupId}`,
        commonYearsOnly && isInCommonYear,
        view && isInBounds(view),
        test,
      ];
      return sql`${selection} where ${sql.join(conditions.filter(Boolean), sql` and `)}`;
    }),
  );
  return scans.length > 0 ? sql.join(scans, sql` union all `) : sql`${selection} where false`;
}
