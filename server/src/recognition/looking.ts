import type { Focus } from '@feltbog/core/recognition/api';
import sharp from 'sharp';
import type { decodePhoto } from '../photos/encoding.ts';
import { dot, speciesVectors, type Vector } from './vectors.ts';

export type Picture = Awaited<ReturnType<typeof decodePhoto>>;

/** Gives a vector for the whole of a square RGB picture, and one for each patch of it. */
export type Encode = (rgb: Buffer, side: number) => Promise<{ whole: Vector; patches: Vector[] }>;

export interface Look {
  vector: Vector;
  /** The model had to search the photo for the butterfly. */
  searched: boolean;
}

const INPUT_SIDE = 256;
const SECOND_INPUT_SIDE = 192;
const CLOSE_UP_LIKENESS = 0.14;
const ZOOM = 0.4;
const BLUR_PATCHES = 1.2;

type Square = { left: number; top: number; width: number; height: number };

function squareAround({ width, height }: Picture['raw'], x: number, y: number, wantedSide: number): Square {
  const side = Math.max(1, Math.round(wantedSide));
  const start = (middle: number, length: number) => Math.round(Math.max(0, Math.min(length - side, middle - side / 2)));
  return { left: start(x, width), top: start(y, height), width: side, height: side };
}

const likeness = (vector: Vector) => Math.max(...speciesVectors.map((text) => dot(text, vector)));

function mostButterflyLike(patches: Vector[]): Focus {
  const side = Math.sqrt(patches.length);
  const scored = patches.map((patch, index) => ({
    column: index % side,
    row: Math.floor(index / side),
    score: likeness(patch),
  }));
  const average = scored.reduce((sum, { score }) => sum + score, 0) / scored.length;
  const blurred = scored.map(({ column, row }) =>
    scored.reduce(
      (sum, other) =>
        sum +
        (other.score - average) *
          Math.exp(-((other.column - column) ** 2 + (other.row - row) ** 2) / (2 * BLUR_PATCHES ** 2)),
      0,
    ),
  );
  const peak = blurred.indexOf(Math.max(...blurred));
  return { x: ((peak % side) + 0.5) / side, y: (Math.floor(peak / side) + 0.5) / side };
}

/** Looks at the middle of a photo, or where the user points. If that is no close-up of a butterfly, it looks closer. */
export async function lookAt(encode: Encode, { pixels, raw }: Picture, focus?: Focus): Promise<Look> {
  const encodeSquare = async (square: Square, side: number) =>
    encode(await sharp(pixels, { raw }).extract(square).resize(side, side, { kernel: 'cubic' }).raw().toBuffer(), side);

  const { x, y } = focus ?? { x: 0.5, y: 0.5 };
  const first = squareAround(raw, x * raw.width, y * raw.height, Math.min(raw.width, raw.height) * (focus ? ZOOM : 1));
  const { whole, patches } = await encodeSquare(first, INPUT_SIDE);
  if (likeness(whole) >= CLOSE_UP_LIKENESS) return { vector: whole, searched: false };

  const spot = mostButterflyLike(patches);
  const second = squareAround(
    raw,
    first.left + spot.x * first.width,
    first.top + spot.y * first.height,
    first.width * ZOOM,
  );
  const closer = (await encodeSquare(second, SECOND_INPUT_SIDE)).whole;
  return likeness(closer) > likeness(whole) ? { vector: closer, searched: true } : { vector: whole, searched: false };
}
