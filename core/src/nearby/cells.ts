import type { Point } from '../observations/position.ts';

/** Finds are indexed by cells of 0.01° latitude × 0.02° longitude, about 1.1 × 1.25 km. */
export const ROWS_PER_DEGREE = 100;
export const COLUMNS_PER_DEGREE = 50;

export const cellNumber = (row: number, column: number) => row * 1000 + column;

export const cellOf = ({ lat, lon }: Point) =>
  cellNumber(Math.floor(lat * ROWS_PER_DEGREE), Math.floor(lon * COLUMNS_PER_DEGREE));
