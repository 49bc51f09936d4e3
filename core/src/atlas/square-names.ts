import { forward as toMgrs } from 'mgrs';
import type { Point } from '../observations/position.ts';
import { atlasSquare, squareIndices } from './grid.ts';

export interface SquareNames {
  /** As stored on finds, such as `32U72617`. */
  code: string;
  /** The same square in Det Danske Kvadratnet: `10km_617_72`. */
  ddkn: string;
  /** As Danish atlases name their squares: `UB47`. */
  mgrs: string;
}

/** From here eastwards MGRS squares are laid out in zone 33, and so have other borders than ours. */
export const ZONE_33_LON = 12;

export function squareNames(point: Point): SquareNames {
  const code = atlasSquare(point);
  const { column, row } = squareIndices(code);
  return { code, ddkn: `10km_${row}_${column}`, mgrs: toMgrs([point.lon, point.lat], 1).slice(-4) };
}
