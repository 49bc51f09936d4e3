import { foldNames } from './name-folding.ts';
import type { NamedSpecies } from './species.ts';

// All names are kept in one string without spaces, a line for each species: `|danish#|scientific$;synonym$`. Each
// place in it is chained to the next that starts with the same three letters. Flat arrays and one pass keep this quick
// to build on phones, where JavaScript is only interpreted.
export const MARKS = /[|#$;\n]/g;
const GRAM_LENGTH = 3;
const LETTER_BITS = 6;
const GRAM_COUNT = 1 << (GRAM_LENGTH * LETTER_BITS);
const SPACE = 32;
const SPECIES_PER_STEP = 2000;

/** Returns false to stop. */
export type Visitor = (position: number) => boolean;

export interface NameIndex {
  text: string;
  /** 1 at each position that had a space before it. */
  afterSpace: Uint8Array;
  /** Visits the places where `needle` occurs, in order. */
  scan(needle: string, visit: Visitor): void;
  lineAt(position: number): number;
}

function lineOf({ danishName, scientificName, synonyms }: NamedSpecies): string {
  const line = `|${danishName ?? ''}#|${scientificName}$`;
  return synonyms.length === 0 ? line : `${line};${synonyms.join('$;')}$`;
}

/** Takes in a letter at the front of a gram. Different grams may get the same number. */
const prepend = (code: number, gram: number) => ((code & 63) << (2 * LETTER_BITS)) | (gram >> LETTER_BITS);

/** Yields between steps of a few milliseconds, so that a server can go on answering meanwhile. */
export function* indexNames(species: NamedSpecies[]): Generator<void, NameIndex> {
  const pieces: string[] = [];
  let text = '';
  for (let start = 0; start < species.length; start += SPECIES_PER_STEP) {
    const spaced = foldNames(
      `${species
        .slice(start, start + SPECIES_PER_STEP)
        .map(lineOf)
        .join('\n')}\n`,
    );
    pieces.push(spaced);
    text += spaced.replaceAll(' ', '');
    yield;
  }
  const lineStarts = new Int32Array(species.length + 1);
  for (let line = 0; line < species.length; line++) lineStarts[line + 1] = text.indexOf('\n', lineStarts[line]) + 1;

  const afterSpace = new Uint8Array(text.length);
  const first = new Int32Array(GRAM_COUNT).fill(-1);
  const counts = new Int32Array(GRAM_COUNT);
  const next = new Int32Array(text.length);

  /** Gives the position in the text at which the piece starts. No needle reaches beyond a line, so no gram has to. */
  function chainBackwards(spaced: string, end: number) {
    let at = end;
    for (let from = spaced.length - 1, gram = 0; from >= 0; from--) {
      const code = spaced.charCodeAt(from);
      if (code === SPACE) afterSpace[at] = 1;
      else {
        gram = prepend(code, gram);
        next[--at] = first[gram] as number;
        first[gram] = at;
        (counts[gram] as number)++;
      }
    }
    return at;
  }

  let unchained = text.length;
  for (const spaced of pieces.reverse()) {
    unchained = chainBackwards(spaced, unchained);
    yield;
  }

  function rarestGram(needle: string) {
    let rarest = { gram: 0, offset: 0, count: Number.POSITIVE_INFINITY };
    for (let offset = needle.length - 1, gram = 0; offset >= 0; offset--) {
      gram = prepend(needle.charCodeAt(offset), gram);
      const count = counts[gram] as number;
      if (offset <= needle.length - GRAM_LENGTH && count < rarest.count) rarest = { gram, offset, count };
    }
    return rarest;
  }

  function scan(needle: string, visit: Visitor) {
    if (needle.length < GRAM_LENGTH) {
      let at = text.indexOf(needle);
      while (at !== -1 && visit(at)) at = text.indexOf(needle, at + 1);
      return;
    }
    const { gram, offset } = rarestGram(needle);
    for (let at = first[gram] as number; at !== -1; at = next[at] as number) {
      if (at >= offset && text.startsWith(needle, at - offset) && !visit(at - offset)) return;
    }
  }

  function lineAt(position: number) {
    let low = 0;
    for (let high = species.length; high - low > 1; ) {
      const middle = (low + high) >> 1;
      if ((lineStarts[middle] as number) <= position) low = middle;
      else high = middle;
    }
    return low;
  }

  return { text, afterSpace, scan, lineAt };
}
