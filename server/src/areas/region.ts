import { distanceM, type Point } from '@feltbog/core/observations/position';
import { type Bounds, boundsOfRings, enclosingBounds, type Ring, type Shape, UNITS_PER_DEGREE } from './shape.ts';

const EDGES_PER_STRETCH = 64;

/** A piece of a border with its bounds, so that most of a long border is passed over unread. */
interface Stretch extends Bounds {
  line: Ring;
  startLon: number;
  startLat: number;
}

interface IndexedPolygon extends Bounds {
  stretches: Stretch[];
}

/** A shape that is ready for questions about points. */
export interface Region {
  shape: Shape;
  contains(point: Point): boolean;
  distanceToEdgeM(point: Point): number;
}

function stretchesOf(ring: Ring): Stretch[] {
  const stretches = [];
  for (let start = 0; start < ring.length - 2; start += EDGES_PER_STRETCH * 2) {
    const line = ring.subarray(start, start + EDGES_PER_STRETCH * 2 + 2);
    const { west, south, east, north } = boundsOfRings([line]);
    const startLon = (line[0] as number) / UNITS_PER_DEGREE;
    const startLat = (line[1] as number) / UNITS_PER_DEGREE;
    stretches.push({ west, south, east, north, line, startLon, startLat });
  }
  return stretches;
}

/** A point is inside when a ray towards the east crosses the border an odd number of times. */
function polygonContains({ west, south, east, north, stretches }: IndexedPolygon, { lat, lon }: Point): boolean {
  if (lon < west || lon > east || lat < south || lat > north) return false;
  let inside = false;
  for (const stretch of stretches) {
    if (lat < stretch.south || lat > stretch.north || lon > stretch.east) continue;
    const { line } = stretch;
    for (let index = 2; index < line.length; index += 2) {
      const fromLat = (line[index - 1] as number) / UNITS_PER_DEGREE;
      const toLat = (line[index + 1] as number) / UNITS_PER_DEGREE;
      if (fromLat > lat === toLat > lat) continue;
      const from = line[index - 2] as number;
      const crossing = from + (((line[index] as number) - from) * (lat - fromLat)) / (toLat - fromLat);
      if (crossing / UNITS_PER_DEGREE > lon) inside = !inside;
    }
  }
  return inside;
}

/** Searches on a plane with the point at its origin, in degrees of latitude. */
function nearestOnBorder(stretches: Stretch[], { lat, lon }: Point): Point {
  const narrowing = Math.cos((lat * Math.PI) / 180);
  let nearest = { x: Infinity, y: Infinity, squared: Infinity };
  // The nearest start of a stretch is a good first guess, and rules most of the stretches out.
  for (const { startLon, startLat } of stretches) {
    const x = (startLon - lon) * narrowing;
    const y = startLat - lat;
    if (x * x + y * y < nearest.squared) nearest = { x, y, squared: x * x + y * y };
  }
  for (const { west, south, east, north, line } of stretches) {
    const gapX = Math.max(west - lon, 0, lon - east) * narrowing;
    const gapY = Math.max(south - lat, 0, lat - north);
    if (gapX * gapX + gapY * gapY >= nearest.squared) continue;
    for (let index = 2; index < line.length; index += 2) {
      const fromX = ((line[index - 2] as number) / UNITS_PER_DEGREE - lon) * narrowing;
      const fromY = (line[index - 1] as number) / UNITS_PER_DEGREE - lat;
      const stepX = ((line[index] as number) / UNITS_PER_DEGREE - lon) * narrowing - fromX;
      const stepY = (line[index + 1] as number) / UNITS_PER_DEGREE - lat - fromY;
      const along = Math.min(1, Math.max(0, -(fromX * stepX + fromY * stepY) / (stepX * stepX + stepY * stepY) || 0));
      const x = fromX + along * stepX;
      const y = fromY + along * stepY;
      if (x * x + y * y < nearest.squared) nearest = { x, y, squared: x * x + y * y };
    }
  }
  return { lat: lat + nearest.y, lon: lon + nearest.x / narrowing };
}

export function toRegion(shape: Shape): Region {
  const polygons = shape.map((rings): IndexedPolygon => {
    const stretches = rings.flatMap(stretchesOf);
    const { west, south, east, north } = enclosingBounds(stretches);
    return { west, south, east, north, stretches };
  });
  const border = polygons.flatMap(({ stretches }) => stretches);
  return {
    shape,
    contains: (point) => polygons.some((polygon) => polygonContains(polygon, point)),
    distanceToEdgeM: (point) => distanceM(point, nearestOnBorder(border, point)),
  };
}
