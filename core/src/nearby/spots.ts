import * as v from 'valibot';
import { numeric } from '../api/schemas.ts';
import { DENMARK } from '../observations/position.ts';
import { COLUMNS_PER_DEGREE, ROWS_PER_DEGREE } from './cells.ts';

export type Bounds = typeof DENMARK;

/** The finds in one mesh of a grid, with the smallest box that holds them. */
export const Spot = v.object({
  south: v.number(),
  north: v.number(),
  west: v.number(),
  east: v.number(),
  count: v.number(),
});
export type Spot = v.InferOutput<typeof Spot>;

const degrees = (limit: number, initial: number) =>
  v.optional(
    numeric(v.pipe(v.number(), v.minValue(-limit, 'out_of_range'), v.maxValue(limit, 'out_of_range'))),
    initial,
  );

/** The part of the map that is asked about. By default all of Denmark. */
export const boundsQuery = {
  south: degrees(90, DENMARK.south),
  north: degrees(90, DENMARK.north),
  west: degrees(180, DENMARK.west),
  east: degrees(180, DENMARK.east),
};

export const overlap = (a: Bounds, b: Bounds): Bounds => ({
  south: Math.max(a.south, b.south),
  north: Math.min(a.north, b.north),
  west: Math.max(a.west, b.west),
  east: Math.min(a.east, b.east),
});

const MAX_MESHES_ACROSS = 48;
/** About 4 m. */
const FINEST_MESH = 2 ** -8;

/** The side of a mesh, in cells. It is a power of two, so that a mesh never holds part of one cell and of another. */
export function meshSize({ south, north, west, east }: Bounds): number {
  const cellsAcross = Math.max((north - south) * ROWS_PER_DEGREE, (east - west) * COLUMNS_PER_DEGREE);
  return 2 ** Math.ceil(Math.log2(Math.max(FINEST_MESH, cellsAcross / MAX_MESHES_ACROSS)));
}

/** Widens a view to round numbers, so that a small move of the map asks the same question again. */
export function roundedView(view: Bounds): Bounds {
  const step = 4 * meshSize(overlap(view, DENMARK));
  const round = (way: (value: number) => number, degrees: number, cellsPerDegree: number) =>
    (way((degrees * cellsPerDegree) / step) * step) / cellsPerDegree;
  return overlap(DENMARK, {
    south: round(Math.floor, Math.min(view.south, DENMARK.north), ROWS_PER_DEGREE),
    north: round(Math.ceil, Math.max(view.north, DENMARK.south), ROWS_PER_DEGREE),
    west: round(Math.floor, Math.min(view.west, DENMARK.east), COLUMNS_PER_DEGREE),
    east: round(Math.ceil, Math.max(view.east, DENMARK.west), COLUMNS_PER_DEGREE),
  });
}
