import type { Bounds } from '@feltbog/core/nearby/spots';
import type { MultiPolygon, Position } from 'geojson';
import simplify from 'simplify-js';
import { type Ring, type Shape, UNITS_PER_DEGREE } from './shape.ts';

const MAX_POINTS = 3000;
/** About a metre. */
const FINEST_TOLERANCE = UNITS_PER_DEGREE / 1e5;

type Line = { x: number; y: number }[];

const toLine = (ring: Ring): Line =>
  Array.from({ length: ring.length / 2 }, (_, index) => ({
    x: ring[index * 2] as number,
    y: ring[index * 2 + 1] as number,
  }));

const toDegrees = (units: number) => Math.round(units / 10) / (UNITS_PER_DEGREE / 10);
const toPositions = (line: Line): Position[] => line.map(({ x, y }) => [toDegrees(x), toDegrees(y)]);

const pointCount = (polygons: Line[][]) => polygons.flat().reduce((sum, line) => sum + line.length, 0);

const simplifyAll = (polygons: Line[][], tolerance: number) =>
  polygons
    .map((lines) => lines.map((line) => simplify(line, tolerance)))
    .filter(([outer = []]) => outer.length >= 4)
    .map((lines) => lines.filter((line) => line.length >= 4));

/** The shape with as much detail as fits a small answer. Specks are the first to go. */
export function outlineOf(shape: Shape): MultiPolygon {
  let polygons = shape.map((rings) => rings.map(toLine));
  for (let tolerance = FINEST_TOLERANCE; pointCount(polygons) > MAX_POINTS; tolerance *= 2) {
    const simpler = simplifyAll(polygons, tolerance);
    if (simpler.length === 0) break;
    polygons = simpler;
  }
  return { type: 'MultiPolygon', coordinates: polygons.map((lines) => lines.map(toPositions)) };
}

export const toBbox = ({ west, south, east, north }: Bounds): [number, number, number, number] => [
  west,
  south,
  east,
  north,
];
