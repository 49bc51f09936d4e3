import type { NameIndex } from './name-index.ts';

const MAX_CANDIDATES = 500;

/** Where a match of `query` that starts at `start` ends, allowing one wrong, missing, extra or swapped letter. */
function endOfNearMatch(text: string, start: number, query: string): number | undefined {
  let same = 0;
  while (same < query.length && text.charCodeAt(start + same) === query.charCodeAt(same)) same++;
  const at = start + same;
  const end = start + query.length;
  if (text[at] === query[same + 1] && text[at + 1] === query[same] && text.startsWith(query.slice(same + 2), at + 2))
    return end;
  if (text.startsWith(query.slice(same), at + 1)) return end + 1;
  const rest = query.slice(same + 1);
  if (text.startsWith(rest, at)) return end - 1;
  return text.startsWith(rest, at + 1) ? end : undefined;
}

/**
 * The lines with something one typo away from `query`: whole names first, then beginnings, endings and the rest.
 * A typo leaves one half of the query intact, unless it swaps the middle letters, so only those places are examined.
 */
export function linesWithTypo({ text, scan, lineAt }: NameIndex, query: string): number[] {
  const middle = Math.floor(query.length / 2);
  const swapped = query.slice(0, middle - 1) + query[middle] + query[middle - 1] + query.slice(middle + 1);
  const anchors = [
    { needle: swapped, offsets: [0] },
    { needle: query.slice(0, middle), offsets: [0] },
    { needle: query.slice(middle), offsets: [middle, middle - 1, middle + 1] },
  ];
  const scores = new Map<number, number>();
  for (const { needle, offsets } of anchors) {
    const most = scores.size + MAX_CANDIDATES;
    scan(needle, (position) => {
      for (const offset of offsets) {
        const start = position - offset;
        const end = start < 1 ? undefined : endOfNearMatch(text, start, query);
        if (end === undefined) continue;
        const score = 2 * Number('|;'.includes(text.charAt(start - 1))) + Number('#$'.includes(text.charAt(end)));
        const line = lineAt(position);
        scores.set(line, Math.max(scores.get(line) ?? 0, score));
      }
      return scores.size < most;
    });
  }
  return [...scores].sort(([lineA, scoreA], [lineB, scoreB]) => scoreB - scoreA || lineA - lineB).map(([line]) => line);
}
