import { distanceM, type Point } from '@feltbog/core/observations/position';
import { boundsOfRings, extentOf, type Ring, type Shape, UNITS_PER_DEGREE } from './shape.ts';

// A ring is taken in stretches, each with its bounds, so that most of a long border is passed over unread. Everything
// is in flat arrays: as objects, the stretches would take as much memory as the borders.

const NUMBERS_PER_STRETCH = 64;
const WEST = 0;
const SOUTH = 1;
const EAST = 2;
const NORTH = 3;
const BOX_LENGTH = 4;
const BYTES_BESIDE_RING = 1000;

interface IndexedRing {
  ring: Ring;
  boxes: Int32Array;
}

/** A shape that is ready for questions about points. */
export interface Region {
  shape: Shape;
  bytes: number;
  contains(point: Point): boolean;
  distanceToEdgeM(point: Point): number;
}

const firstOf = (box: number) => (box / BOX_LENGTH) * NUMBERS_PER_STRETCH;
const lastOf = (box: number, ring: Ring) => Math.min(firstOf(box) + NUMBERS_PER_STRETCH, ring.length - 2);

function indexRing(ring: Ring): IndexedRing {
  const boxes = new Int32Array(Math.ceil((ring.length - 2) / NUMBERS_PER_STRETCH) * BOX_LENGTH);
  for (let box = 0; box < boxes.length; box += BOX_LENGTH) {
    const { west, south, east, north } = extentOf(ring, firstOf(box), lastOf(box, ring));
    boxes[box + WEST] = west;
    boxes[box + SOUTH] = south;
    boxes[box + EAST] = east;
    boxes[box + NORTH] = north;
  }
  return { ring, boxes };
}

/** Whether a ray towards the east crosses the ring an odd number of times. */
function encloses({ ring, boxes }: IndexedRing, x: number, y: number): boolean {
  let inside = false;
  for (let box = 0; box < boxes.length; box += BOX_LENGTH) {
    if (y < (boxes[box + SOUTH] as number) || y > (boxes[box + NORTH] as number)) continue;
    if (x > (boxes[box + EAST] as number)) continue;
    for (let index = firstOf(box), last = lastOf(box, ring); index < last; index += 2) {
      const fromY = ring[index + 1] as number;
      const toY = ring[index + 3] as number;
      if (fromY > y === toY > y) continue;
      const fromX = ring[index] as number;
      if (fromX + (((ring[index + 2] as number) - fromX) * (y - fromY)) / (toY - fromY) > x) inside = !inside;
    }
  }
  return inside;
}

/** A search for the nearest spot of a border, on a plane with the point at its origin, in units of latitude. */
interface Search {
  x: number;
  y: number;
  narrowing: number;
  nearestX: number;
  nearestY: number;
  squared: number;
}

const gapBetween = (value: number, low: number, high: number) =>
  value < low ? low - value : value > high ? value - high : 0;

function squaredGap({ x, y, narrowing }: Search, boxes: Int32Array, box: number) {
  const gapX = gapBetween(x, boxes[box + WEST] as number, boxes[box + EAST] as number) * narrowing;
  const gapY = gapBetween(y, boxes[box + SOUTH] as number, boxes[box + NORTH] as number);
  return gapX * gapX + gapY * gapY;
}

function searchStretch(search: Search, ring: Ring, box: number) {
  const { x, y, narrowing } = search;
  for (let index = firstOf(box), last = lastOf(box, ring); index < last; index += 2) {
    const fromX = ((ring[index] as number) - x) * narrowing;
    const fromY = (ring[index + 1] as number) - y;
    const stepX = ((ring[index + 2] as number) - x) * narrowing - fromX;
    const stepY = (ring[index + 3] as number) - y - fromY;
    const toward = -(fromX * stepX + fromY * stepY);
    const along = toward > 0 ? Math.min(1, toward / (stepX * stepX + stepY * stepY)) : 0;
    const atX = fromX + along * stepX;
    const atY = fromY + along * stepY;
    if (atX * atX + atY * atY >= search.squared) continue;
    search.nearestX = atX;
    search.nearestY = atY;
    search.squared = atX * atX + atY * atY;
  }
}

function searchRing(search: Search, { ring, boxes }: IndexedRing) {
  // The stretch with the nearest bounds is a good first guess, and rules most of the others out.
  let guess = 0;
  let guessGap = Infinity;
  for (let box = 0; box < boxes.length; box += BOX_LENGTH) {
    const gap = squaredGap(search, boxes, box);
    if (gap >= guessGap) continue;
    guess = box;
    guessGap = gap;
  }
  if (guessGap >= search.squared) return;
  searchStretch(search, ring, guess);
  for (let box = 0; box < boxes.length; box += BOX_LENGTH)
    if (box !== guess && squaredGap(search, boxes, box) < search.squared) searchStretch(search, ring, box);
}

function nearestOnBorder(border: IndexedRing[], { lat, lon }: Point): Point {
  const narrowing = Math.cos((lat * Math.PI) / 180);
  const search = {
    x: lon * UNITS_PER_DEGREE,
    y: lat * UNITS_PER_DEGREE,
    narrowing,
    nearestX: Infinity,
    nearestY: Infinity,
    squared: Infinity,
  };
  for (const ring of border) searchRing(search, ring);
  return { lat: lat + search.nearestY / UNITS_PER_DEGREE, lon: lon + search.nearestX / narrowing / UNITS_PER_DEGREE };
}

export function toRegion(shape: Shape): Region {
  const polygons = shape.map((rings) => ({ bounds: boundsOfRings(rings), rings: rings.map(indexRing) }));
  const border = polygons.flatMap(({ rings }) => rings);
  return {
    shape,
    bytes: border.reduce((sum, { ring, boxes }) => sum + ring.byteLength + boxes.byteLength + BYTES_BESIDE_RING, 0),
    contains: ({ lat, lon }) =>
      polygons.some(({ bounds: { west, south, east, north }, rings }) => {
        if (lon < west || lon > east || lat < south || lat > north) return false;
        return rings.filter((ring) => encloses(ring, lon * UNITS_PER_DEGREE, lat * UNITS_PER_DEGREE)).length % 2 === 1;
      }),
    distanceToEdgeM: (point) => distanceM(point, nearestOnBorder(border, point)),
  };
}
