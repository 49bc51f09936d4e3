import type { FindFilter } from '@feltbog/core/exports/filter';
import { type RawBuilder, sql } from 'kysely';
import { countsPublicly, isPublicPoint } from '../observations/visibility.ts';
import { cellsAround } from './area-cells.ts';
import type { Selection } from './selection.ts';

/** More than any municipality has. A longer list takes longer to parse than it saves. */
const MAX_LISTED_CELLS = 10_000;

export interface Narrowing {
  condition: RawBuilder<unknown>;
  /** The index that can look it up, if any. */
  index?: string;
}

export const allOf = (conditions: RawBuilder<unknown>[]) => sql.join(conditions, sql` and `);

/** The numbers are written into the SQL, since there may be more than a query can have parameters. */
const isOneOf = (column: string, numbers: number[]) =>
  numbers.length === 0 ? sql`1 = 0` : sql`${sql.id(column)} in (${sql.raw(numbers.join())})`;

/** The atlas index lacks the finds that have no species yet. */
function inSquare(code: string, status: FindFilter['status']): Narrowing {
  const condition = sql`"atlasSquare" = ${code}`;
  if (status === 'all' || status === 'pendingId') return { condition };
  return { condition: allOf([countsPublicly, condition]), index: 'observationsBySquare' };
}

/** The finds that may lie inside the areas, among those whose point may be seen. */
function aroundAreas({ areas, exact }: Selection): Narrowing {
  const cells = areas.map(({ shape }) => cellsAround(shape)).reduce((some, others) => some.intersection(others));
  const isListed = cells.size <= MAX_LISTED_CELLS;
  return {
    condition: allOf([
      sql`cell is not null`,
      ...(exact ? [] : [isPublicPoint]),
      ...(isListed ? [isOneOf('cell', [...cells])] : []),
      ...areas.map(
        ({ bounds: { south, north, west, east } }) =>
          sql`lat between ${south} and ${north} and lon between ${west} and ${east}`,
      ),
    ]),
    index: isListed && !exact ? 'observationsNearby' : undefined,
  };
}

/** A selection as SQL, but for its dates and the outlines of its areas. */
export function narrowingsOf(selection: Selection): Narrowing[] {
  const { filter, speciesIds, areas } = selection;
  const { status, groupId, atlasSquare, origin } = filter;
  return [
    { condition: status === 'all' ? sql`status <> 'rejected'` : sql`status = ${sql.lit(status)}` },
    groupId && { condition: sql`"groupId" = ${groupId}` },
    origin && { condition: origin === 'own' ? sql`"sourceName" is null` : sql`"sourceName" is not null` },
    speciesIds && { condition: isOneOf('speciesId', speciesIds), index: 'observationsBySpecies' },
    atlasSquare && inSquare(atlasSquare, status),
    areas.length > 0 && aroundAreas(selection),
  ].filter((narrowing) => typeof narrowing === 'object');
}
