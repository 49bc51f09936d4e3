import proj4 from 'proj4';
import * as v from 'valibot';
import type { Point } from '../observations/position.ts';

const SQUARE_M = 10_000;

/** ETRS89 / UTM zone 32N (EPSG:25832), used for all of Denmark. */
const utm32 = proj4('WGS84', '+proj=utm +zone=32 +ellps=GRS80 +units=m +no_defs');

export const toUtm32 = ({ lat, lon }: Point) => utm32.forward<[easting: number, northing: number]>([lon, lat]);

export function fromUtm32(easting: number, northing: number): Point {
  const [lon, lat] = utm32.inverse<[number, number]>([easting, northing]);
  return { lat, lon };
}

export const SquareCode = v.pipe(
  v.string('square_invalid'),
  v.trim(),
  v.toUpperCase(),
  v.regex(/^32U\d{5}$/, 'square_invalid'),
);

export const squareCode = (column: number, row: number) => `32U${column}${row}`;

export const squareIndices = (code: string) => ({ column: Number(code.slice(3, 5)), row: Number(code.slice(5)) });

/** The code of the 10 km square that holds a point, such as `32U57622`. */
export function atlasSquare(point: Point): string {
  const [easting, northing] = toUtm32(point);
  return squareCode(Math.floor(easting / SQUARE_M), Math.floor(northing / SQUARE_M));
}

/** A point in a square, given as fractions of its side from the south-western corner. */
function pointInSquare(code: string, east: number, north: number): Point {
  const { column, row } = squareIndices(code);
  return fromUtm32((column + east) * SQUARE_M, (row + north) * SQUARE_M);
}

export const squareCentre = (code: string) => pointInSquare(code, 0.5, 0.5);

/** A closed, anticlockwise ring. The sides are straight in UTM, so each is drawn in steps. */
export function squareOutline(code: string): Point[] {
  const steps = [0, 0.25, 0.5, 0.75];
  return [
    ...steps.map((step) => pointInSquare(code, step, 0)),
    ...steps.map((step) => pointInSquare(code, 1, step)),
    ...steps.map((step) => pointInSquare(code, 1 - step, 1)),
    ...[...steps, 1].map((step) => pointInSquare(code, 0, 1 - step)),
  ];
}

/** The eight squares that touch one. */
export function squaresAround(code: string): string[] {
  const { column, row } = squareIndices(code);
  const steps = [-1, 0, 1];
  return steps
    .flatMap((east) => steps.map((north) => squareCode(column + east, row + north)))
    .filter((other) => other !== code);
}
