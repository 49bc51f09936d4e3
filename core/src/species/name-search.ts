import type { GroupId } from './groups.ts';
import { foldNames } from './name-folding.ts';
import { findNearMatches } from './name-typos.ts';
import type { NamedSpecies } from './species.ts';

// All names are kept in one string, a line for each species: `|danish#|scientific$;synonym$`. The engine's own
// indexOf then does the scanning, which is fast on phones too, where JavaScript is only interpreted.
const MARKS = /[|#$;\n]/g;
const MIN_LENGTH_FOR_ENDING = 3;
const MIN_LENGTH_FOR_TYPO = 4;
const MAX_TYPO_CANDIDATES = 500;

export interface NameQuery {
  text: string;
  groupId?: GroupId;
  limit: number;
}

export type NameSearch<Species> = (query: NameQuery) => Species[];

function lineOf({ danishName, scientificName, synonyms }: NamedSpecies): string {
  const line = `|${danishName ?? ''}#|${scientificName}$`;
  return synonyms.length === 0 ? line : `${line};${synonyms.join('$;')}$`;
}

function indexLines(text: string, count: number) {
  const starts = new Int32Array(count + 1);
  for (let line = 0; line < count; line++) starts[line + 1] = text.indexOf('\n', starts[line]) + 1;
  const lineAt = (position: number) => {
    let low = 0;
    let high = count - 1;
    while (low < high) {
      const middle = (low + high + 1) >> 1;
      if ((starts[middle] as number) <= position) low = middle;
      else high = middle - 1;
    }
    return low;
  };
  const linesWith = (needle: string, accepts: (line: number) => boolean, limit: number) => {
    const lines: number[] = [];
    let at = text.indexOf(needle);
    while (at !== -1 && lines.length < limit) {
      const line = lineAt(at);
      if (accepts(line)) lines.push(line);
      at = text.indexOf(needle, starts[line + 1]);
    }
    return lines;
  };
  return { text, lineAt, linesWith };
}

/**
 * Finds exact names first, then names with a word that starts (or, in Danish, ends) with the text, then names that
 * hold it, then names one typo away. Within each kind, `ranked` decides the order. Names must be single lines.
 */
export function createNameSearch<Species extends NamedSpecies>(ranked: Species[]): NameSearch<Species> {
  const folded = foldNames(`${ranked.map(lineOf).join('\n')}\n`);
  const spaced = indexLines(folded, ranked.length);
  const joined = indexLines(folded.replaceAll(' ', ''), ranked.length);

  function linesWithTypo(query: string, accepts: (line: number) => boolean): number[] {
    const scores = new Map<number, number>();
    findNearMatches(joined.text, query, (start, end) => {
      const line = joined.lineAt(start);
      if (!accepts(line)) return true;
      const startsName = '|;'.includes(joined.text.charAt(start - 1));
      const endsName = '#$'.includes(joined.text.charAt(end));
      scores.set(line, Math.max(scores.get(line) ?? 0, 2 * Number(startsName) + Number(endsName)));
      return scores.size < MAX_TYPO_CANDIDATES;
    });
    return [...scores]
      .sort(([lineA, scoreA], [lineB, scoreB]) => scoreB - scoreA || lineA - lineB)
      .map(([line]) => line);
  }

  return ({ text, groupId, limit }) => {
    const words = foldNames(text).replace(MARKS, ' ').trim().split(/\s+/);
    const query = words.join('');
    if (!query) return [];
    const accepts = (line: number) => !groupId || ranked[line]?.groupId === groupId;
    const linesWithAny = (...needles: string[]) =>
      needles.flatMap((needle) => joined.linesWith(needle, accepts, limit));

    const atWordEdge = [
      ...linesWithAny(`|${query}`, `;${query}`),
      ...spaced.linesWith(` ${words.join(' ')}`, accepts, limit),
      ...(query.length >= MIN_LENGTH_FOR_ENDING ? linesWithAny(`${query}#`) : []),
    ].sort((a, b) => a - b);
    const exact = atWordEdge.length > 0 ? linesWithAny(`|${query}#`, `|${query}$`, `;${query}$`) : [];
    const inside = new Set(atWordEdge).size < limit ? linesWithAny(query) : [];
    const nearly =
      atWordEdge.length === 0 && inside.length < limit && query.length >= MIN_LENGTH_FOR_TYPO
        ? linesWithTypo(query, accepts)
        : [];

    return [...new Set([...exact, ...atWordEdge, ...inside, ...nearly])]
      .slice(0, limit)
      .map((line) => ranked[line] as Species);
  };
}
