import type { Bounds } from '@feltbog/core/nearby/spots';
import type { Position } from 'geojson';
import { toRegion } from './region.ts';
import { boundsOfRings, toShape } from './shape.ts';

const SAMPLES = 5;

const sizeOf = ({ west, south, east, north }: Bounds) => (east - west) * (north - south);

const encloses = (outer: Bounds, inner: Bounds) =>
  outer.west <= inner.west && outer.east >= inner.east && outer.south <= inner.south && outer.north >= inner.north;

function measure(ring: Position[]) {
  const shape = toShape({ type: 'Polygon', coordinates: [ring] });
  if (shape.length === 0) return [];
  return { ring, bounds: boundsOfRings(shape.flat()), region: toRegion(shape), polygon: [] as Position[][] };
}

/** Sorts rings into polygons by what lies inside what: a ring in an outer ring is a hole, and one in a hole an island. */
export function nestRings(rings: Position[][]): Position[][][] {
  if (rings.length === 1) return [rings];
  const largestFirst = rings.flatMap(measure).sort((a, b) => sizeOf(b.bounds) - sizeOf(a.bounds));
  const placed: typeof largestFirst = [];
  for (const current of largestFirst) {
    const { ring, bounds } = current;
    // A hole may touch its outer ring, so no single corner decides.
    const corners = Array.from(
      { length: SAMPLES },
      (_, index) => ring[Math.floor((index * (ring.length - 1)) / SAMPLES)],
    );
    const parent = placed.findLast(
      (other) =>
        encloses(other.bounds, bounds) &&
        corners.filter(([lon = 0, lat = 0] = []) => other.region.contains({ lat, lon })).length > SAMPLES / 2,
    );
    (parent?.polygon.length ? parent : current).polygon.push(ring);
    placed.push(current);
  }
  return placed.map(({ polygon }) => polygon).filter((polygon) => polygon.length > 0);
}
