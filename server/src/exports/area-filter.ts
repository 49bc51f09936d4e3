import { Problem } from '@feltbog/core/api/problem';
import type { FindFilter } from '@feltbog/core/exports/filter';
import { COLUMNS_PER_DEGREE, cellNumber, ROWS_PER_DEGREE } from '@feltbog/core/nearby/cells';
import { DENMARK, type Point } from '@feltbog/core/observations/position';
import { type SqlBool, sql } from 'kysely';
import { type Area, findArea } from '../areas/lookup.ts';
import { boundsOfRings } from '../areas/shape.ts';
import type { Context } from '../context.ts';
import { isPublicPoint } from '../observations/visibility.ts';
import { isOneOf } from './number-lists.ts';

/** More than any municipality has. A longer list takes longer to parse than it saves. */
const MAX_LISTED_CELLS = 10_000;

/** The cells that an area's polygons may reach into. */
function cellsAround({ shape }: Area): Set<number> {
  const cells = new Set<number>();
  for (const rings of shape) {
    const { south, north, west, east } = boundsOfRings(rings);
    const firstRow = Math.floor(Math.max(south, DENMARK.south) * ROWS_PER_DEGREE);
    const firstColumn = Math.floor(Math.max(west, DENMARK.west) * COLUMNS_PER_DEGREE);
    for (let row = firstRow; row <= Math.min(north, DENMARK.north) * ROWS_PER_DEGREE; row++) {
      for (let column = firstColumn; column <= Math.min(east, DENMARK.east) * COLUMNS_PER_DEGREE; column++) {
        cells.add(cellNumber(row, column));
      }
    }
  }
  return cells;
}

async function areasOf(context: Context, filter: FindFilter): Promise<Area[]> {
  const areas = [];
  for (const field of ['areaId', 'municipalityId'] as const) {
    if (!filter[field]) continue;
    const area = await findArea(context, filter[field]);
    if (!area) throw new Problem('area_unknown', field);
    areas.push(area);
  }
  return areas;
}

/** SQL picks the finds around the areas, and `contains` those inside. Only a point that may be seen is tested. */
export async function areaFilter(context: Context, filter: FindFilter, exact: boolean) {
  const areas = await areasOf(context, filter);
  if (areas.length === 0) return undefined;
  const cells = areas.map(cellsAround).reduce((some, others) => some.intersection(others));
  const isListed = cells.size <= MAX_LISTED_CELLS;
  const condition = sql<SqlBool>`${exact ? sql`` : sql`${isPublicPoint} and`} cell is not null
    ${isListed ? sql`and ${isOneOf('cell', [...cells])}` : sql``}`;
  const inBounds = areas.map(
    ({ bounds }) =>
      sql`lat between ${bounds.south} and ${bounds.north} and lon between ${bounds.west} and ${bounds.east}`,
  );
  return {
    narrowing: {
      condition: sql<SqlBool>`${sql.join([condition, ...inBounds], sql` and `)}`,
      index: isListed && !exact ? 'observationsNearby' : undefined,
    },
    contains: (point: Point) => areas.every((area) => area.contains(point)),
  };
}
