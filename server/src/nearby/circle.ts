import { COLUMNS_PER_DEGREE, cellNumber, ROWS_PER_DEGREE } from '@feltbog/core/nearby/cells';
import type { Bounds } from '@feltbog/core/nearby/spots';
import { distanceM, EARTH_RADIUS_M, type Point } from '@feltbog/core/observations/position';
import { type SqlBool, sql } from 'kysely';

export interface Circle extends Point {
  radiusM: number;
}

const RADIANS = Math.PI / 180;
/** A cell's sides are not quite straight on the globe, so one that is this close to the edge counts as on it. */
const MARGIN_M = 1;
/** So that rounding never drops a find that lies exactly on the edge. */
const TOLERANCE_M = 1e-6;

export function boundsOfCircle({ lat, lon, radiusM }: Circle): Bounds {
  const height = (radiusM + MARGIN_M) / EARTH_RADIUS_M / RADIANS;
  const width = height / Math.cos(lat * RADIANS);
  return { south: lat - height, north: lat + height, west: lon - width, east: lon + width };
}

/** The cells within `bounds` that the circle touches: those wholly inside it, and those that its edge crosses. */
export function cellsOfCircle(circle: Circle, bounds: Bounds) {
  const cells = { inside: [] as number[], edge: [] as number[] };
  for (let row = Math.floor(bounds.south * ROWS_PER_DEGREE); row <= bounds.north * ROWS_PER_DEGREE; row++) {
    const [south, north] = [row / ROWS_PER_DEGREE, (row + 1) / ROWS_PER_DEGREE];
    const firstColumn = Math.floor(bounds.west * COLUMNS_PER_DEGREE);
    for (let column = firstColumn; column <= bounds.east * COLUMNS_PER_DEGREE; column++) {
      const [west, east] = [column / COLUMNS_PER_DEGREE, (column + 1) / COLUMNS_PER_DEGREE];
      const nearest = {
        lat: Math.min(north, Math.max(south, circle.lat)),
        lon: Math.min(east, Math.max(west, circle.lon)),
      };
      if (distanceM(circle, nearest) > circle.radiusM + MARGIN_M) continue;
      const isInside = [south, north].every((lat) =>
        [west, east].every((lon) => distanceM(circle, { lat, lon }) < circle.radiusM - MARGIN_M),
      );
      cells[isInside ? 'inside' : 'edge'].push(cellNumber(row, column));
    }
  }
  return cells;
}

/** The haversine test, with all that is the same for every row worked out beforehand. */
export function isInCircle({ lat, lon, radiusM }: Circle) {
  const limit = Math.sin((radiusM + TOLERANCE_M) / EARTH_RADIUS_M / 2) ** 2;
  return sql<SqlBool>`power(sin((lat - ${lat}) * ${RADIANS / 2}), 2)
    + ${Math.cos(lat * RADIANS)} * cos(lat * ${RADIANS}) * power(sin((lon - ${lon}) * ${RADIANS / 2}), 2) <= ${limit}`;
}
