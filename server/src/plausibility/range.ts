import { squareIndices } from '@feltbog/core/atlas/grid';

const SQUARE_KM = 10;
const FAR_KM = 30;
const MIN_VISITS = 50;
const MIN_SQUARES = 5;
const MAX_LONE_SHARE = 0.02;

type Square = ReturnType<typeof squareIndices>;

/** The known squares of a species. Empty if they are too few to tell where it is not. */
export type Range = Square[];

const kmBetween = (a: Square, b: Square) => Math.hypot(a.column - b.column, a.row - b.row) * SQUARE_KM;

/**
 * A lone visit is far from all the others, and may be a stray or a mistake, so it does not widen the range. While many
 * are lone, the next true find is likely to be so too, and the range is not known yet.
 */
export function learnRange(tallies: { square: string; visits: number }[]): Range {
  const squares = tallies.map(({ square, visits }) => ({ ...squareIndices(square), visits }));
  const visits = squares.reduce((sum, square) => sum + square.visits, 0);
  const known = squares.filter(
    (square) => square.visits > 1 || squares.some((other) => other !== square && kmBetween(square, other) <= FAR_KM),
  );
  const loneVisits = squares.length - known.length;
  return visits >= MIN_VISITS && known.length >= MIN_SQUARES && loneVisits <= visits * MAX_LONE_SHARE ? known : [];
}

/** The distance to the nearest known square, if that is far. */
export function kmOutsideRange(range: Range, code: string): number | undefined {
  const square = squareIndices(code);
  const nearest = Math.min(...range.map((known) => kmBetween(known, square)));
  return range.length > 0 && nearest > FAR_KM ? Math.round(nearest) : undefined;
}
