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
 * Calls `onMatch` for the places in `text` that are one typo away from `query`, until it returns false.
 * One typo leaves one half of the query intact, so only the places where a half occurs are examined.
 */
export function findNearMatches(text: string, query: string, onMatch: (start: number, end: number) => boolean) {
  const middle = Math.floor(query.length / 2);
  const halves = [
    { half: query.slice(0, middle), offsets: [0] },
    { half: query.slice(middle + 1), offsets: [middle + 1, middle, middle + 2] },
  ];
  for (const { half, offsets } of halves) {
    for (let at = text.indexOf(half); at !== -1; at = text.indexOf(half, at + 1)) {
      for (const offset of offsets) {
        const end = at < offset ? undefined : endOfNearMatch(text, at - offset, query);
        if (end !== undefined && !onMatch(at - offset, end)) return;
      }
    }
  }
}
