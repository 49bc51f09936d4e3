import type { Bounds } from '@feltbog/core/nearby/spots';
import type { MultiPolygon, Polygon, Position } from 'geojson';

/** Coordinates are whole numbers of this many to a degree, which is about a centimetre. */
export const UNITS_PER_DEGREE = 1e7;

/** Longitude and latitude in turn, ending where it began. */
export type Ring = Int32Array;

/** Polygons, each an outer ring followed by its holes. */
export type Shape = Ring[][];

export const polygonsOf = (geometry: Polygon | MultiPolygon): Position[][][] =>
  geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;

function closedRing(positions: Position[]): Ring {
  const ring = new Int32Array(positions.length * 2 + 2);
  positions.forEach(([lon = 0, lat = 0], index) => {
    ring[index * 2] = Math.round(lon * UNITS_PER_DEGREE);
    ring[index * 2 + 1] = Math.round(lat * UNITS_PER_DEGREE);
  });
  ring.copyWithin(-2, 0, 2);
  const wasClosed = ring.at(-4) === ring[0] && ring.at(-3) === ring[1];
  return wasClosed ? ring.subarray(0, -2) : ring;
}

const hasThreeCorners = (ring: Ring | undefined) => ring !== undefined && ring.length >= 8;

/** Closes open rings, and drops those that enclose nothing. Winding and self-crossings do not matter. */
export const toShape = (geometry: Polygon | MultiPolygon): Shape =>
  polygonsOf(geometry)
    .map((rings) => rings.map(closedRing))
    .filter(([outer]) => hasThreeCorners(outer))
    .map((rings) => rings.filter(hasThreeCorners));

/** In units, of the points from one index of a ring to another. */
export function extentOf(ring: Ring, first = 0, last = ring.length - 2): Bounds {
  let [west, south, east, north] = [
    ring[first] as number,
    ring[first + 1] as number,
    ring[first] as number,
    ring[first + 1] as number,
  ];
  for (let index = first + 2; index <= last; index += 2) {
    const lon = ring[index] as number;
    const lat = ring[index + 1] as number;
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return { west, south, east, north };
}

export function boundsOfRings(rings: Ring[]): Bounds {
  const { west, south, east, north } = enclosingBounds(rings.map((ring) => extentOf(ring)));
  return {
    west: west / UNITS_PER_DEGREE,
    south: south / UNITS_PER_DEGREE,
    east: east / UNITS_PER_DEGREE,
    north: north / UNITS_PER_DEGREE,
  };
}

export const enclosingBounds = (all: Bounds[]): Bounds =>
  all.reduce(
    (a, b) => ({
      west: Math.min(a.west, b.west),
      south: Math.min(a.south, b.south),
      east: Math.max(a.east, b.east),
      north: Math.max(a.north, b.north),
    }),
    { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity },
  );

/** Base64 of 32-bit integers: for each ring its length, negative for a hole, and then the ring. */
export function packShape(shape: Shape): string {
  const pieces = shape.flatMap((rings) =>
    rings.flatMap((ring, index) => [Int32Array.of(index === 0 ? ring.length : -ring.length), ring]),
  );
  const bytes = pieces.map(({ buffer, byteOffset, byteLength }) => new Uint8Array(buffer, byteOffset, byteLength));
  return Buffer.concat(bytes).toString('base64');
}

export function unpackShape(packed: string): Shape {
  const numbers = new Int32Array(Buffer.byteLength(packed, 'base64') / Int32Array.BYTES_PER_ELEMENT);
  Buffer.from(numbers.buffer).write(packed, 'base64');
  const shape: Shape = [];
  for (let start = 0; start < numbers.length; ) {
    const length = numbers[start++] as number;
    if (length > 0) shape.push([]);
    shape.at(-1)?.push(numbers.subarray(start, start + Math.abs(length)));
    start += Math.abs(length);
  }
  return shape;
}
