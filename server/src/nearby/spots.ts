import { COLUMNS_PER_DEGREE, ROWS_PER_DEGREE } from '@feltbog/core/nearby/cells';
import type { Bounds, Spot } from '@feltbog/core/nearby/spots';
import { type RawBuilder, type SqlBool, sql } from 'kysely';
import type { Db } from '../database/database.ts';

/** About a metre. */
const STEPS_PER_DEGREE = 100_000;

export const isInBounds = ({ south, north, west, east }: Bounds) =>
  sql<SqlBool>`lat between ${south} and ${north} and lon between ${west} and ${east}`;

/** Makes each row of a query for `lat` and `lon` a spot of its own. */
export const pointsAsSpots = (points: RawBuilder<unknown>) =>
  sql`select lat as south, lat as north, lon as west, lon as east, 1 as count from (${points}) as points`;

function shortened({ south, north, west, east, count }: Spot): Spot {
  const down = (degrees: number) => (Math.ceil(degrees * STEPS_PER_DEGREE) - 1) / STEPS_PER_DEGREE;
  const up = (degrees: number) => (Math.floor(degrees * STEPS_PER_DEGREE) + 1) / STEPS_PER_DEGREE;
  return { south: down(south), north: up(north), west: down(west), east: up(east), count };
}

/** Merges the spots of a query into one for each mesh of a grid. */
export async function mergeSpots(reader: Db, spots: RawBuilder<unknown>, meshSize: number): Promise<Spot[]> {
  const mesh = sql`floor(spots.south * ${sql.lit(ROWS_PER_DEGREE / meshSize)}) * 1000000
    + floor(spots.west * ${sql.lit(COLUMNS_PER_DEGREE / meshSize)})`;
  const { rows } = await sql<Spot>`
    select min(south) as south, max(north) as north, min(west) as west, max(east) as east, sum(count) as count
    from (${spots}) as spots group by ${mesh} order by ${mesh}`.execute(reader);
  return rows.map(shortened);
}
