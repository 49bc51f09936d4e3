import type { Position } from 'geojson';
import { nestRings } from '../nest-rings.ts';

/** A geometry whose coordinates are not what its type says. */
export class DamagedGeometry extends Error {}

/** A Shapefile's polygon: rings, of which nothing reliable says which are holes. */
export const LOOSE_RINGS = 'LooseRings';

function listOf(value: unknown): unknown[] {
  if (!Array.isArray(value)) throw new DamagedGeometry();
  return value;
}

/** No place on Earth is this far from any system's origin, in metres. */
const MAX_COORDINATE = 1e8;

const isCoordinate = (value: unknown) => typeof value === 'number' && Math.abs(value) < MAX_COORDINATE;

function checkedPosition(value: unknown): Position {
  const position = listOf(value);
  if (!isCoordinate(position[0]) || !isCoordinate(position[1])) throw new DamagedGeometry();
  return position as Position;
}

/** The polygons of any GeoJSON geometry, in WGS84. Points and lines give none. */
export function readPolygons(geometry: unknown, toDegrees: (ring: Position[]) => Position[]): Position[][][] {
  const { type, coordinates, geometries } = (geometry ?? {}) as Record<string, unknown>;
  const readRings = (rings: unknown) => listOf(rings).map((ring) => toDegrees(listOf(ring).map(checkedPosition)));
  switch (type) {
    case 'Polygon':
      return [readRings(coordinates)];
    case 'MultiPolygon':
      return listOf(coordinates).map(readRings);
    case 'GeometryCollection':
      return listOf(geometries).flatMap((part) => readPolygons(part, toDegrees));
    case LOOSE_RINGS:
      return nestRings(readRings(coordinates));
    default:
      return [];
  }
}
