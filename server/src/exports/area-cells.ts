import { COLUMNS_PER_DEGREE, cellNumber, ROWS_PER_DEGREE } from '@feltbog/core/nearby/cells';
import { DENMARK } from '@feltbog/core/observations/position';
import { boundsOfRings, type Shape } from '../areas/shape.ts';

/** The cells that a shape's polygons may reach into. */
export function cellsAround(shape: Shape): Set<number> {
  const cells = new Set<number>();
  for (const rings of shape) {
    const { south, north, west, east } = boundsOfRings(rings);
    const firstRow = Math.floor(Math.max(south, DENMARK.south) * ROWS_PER_DEGREE);
    const firstColumn = Math.floor(Math.max(west, DENMARK.west) * COLUMNS_PER_DEGREE);
    for (let row = firstRow; row <= Math.min(north, DENMARK.north) * ROWS_PER_DEGREE; row++) {
      for (let column = firstColumn; column <= Math.min(east, DENMARK.east) * COLUMNS_PER_DEGREE; column++) {
        cells.add(cellNumber(row, column));
      }
    }
  }
  return cells;
}
