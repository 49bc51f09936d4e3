import { squareOutline } from '@feltbog/core/atlas/grid';
import type { Bounds } from '@feltbog/core/nearby/spots';
import { DENMARK, EARTH_RADIUS_M, type Point } from '@feltbog/core/observations/position';
import type { MultiPolygon, Polygon, Position } from 'geojson';

const RADIANS = Math.PI / 180;
const CIRCLE_STEPS = 48;

function moved({ lat, lon }: Point, eastM: number, northM: number): Point {
  const degrees = 1 / (EARTH_RADIUS_M * RADIANS);
  return { lat: lat + northM * degrees, lon: lon + (eastM * degrees) / Math.cos(lat * RADIANS) };
}

/** The bounds of some points with a margin, or of Denmark when there are none. */
export function boundsAround(points: Point[], marginM: number): Bounds {
  const [first] = points;
  if (!first) return DENMARK;
  const corner = (pick: (a: number, b: number) => number) =>
    points.reduce((a, b) => ({ lat: pick(a.lat, b.lat), lon: pick(a.lon, b.lon) }), first);
  const { lat: south, lon: west } = moved(corner(Math.min), -marginM, -marginM);
  const { lat: north, lon: east } = moved(corner(Math.max), marginM, marginM);
  return { south, west, north, east };
}

/** Grown on every side by a share of their size. */
export function widened({ south, north, west, east }: Bounds, share: number): Bounds {
  const [lat, lon] = [(north - south) * share, (east - west) * share];
  return { south: south - lat, north: north + lat, west: west - lon, east: east + lon };
}

const polygonOf = (ring: Point[]): Polygon => ({
  type: 'Polygon',
  coordinates: [ring.map(({ lat, lon }) => [lon, lat])],
});

export const squareShape = (code: string) => polygonOf(squareOutline(code));

export const squareBounds = (code: string) => boundsAround(squareOutline(code), 4000);

export function circleShape(centre: Point, radiusM: number): Polygon {
  const angles = Array.from(
    { length: CIRCLE_STEPS + 1 },
    (_, step) => (2 * Math.PI * (step % CIRCLE_STEPS)) / CIRCLE_STEPS,
  );
  return polygonOf(angles.map((angle) => moved(centre, radiusM * Math.cos(angle), radiusM * Math.sin(angle))));
}

/** Each part of a shape, as its outer ring followed by its holes. */
export const partsOf = (shape: Polygon | MultiPolygon): Position[][][] =>
  shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates;

export const toPoint = ([lon = 0, lat = 0]: Position): Point => ({ lat, lon });

export const zoomOf = ({ west, east }: Bounds, widthPoints: number) =>
  Math.log2((360 * widthPoints) / (512 * (east - west)));
