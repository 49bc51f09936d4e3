import type { GroupId } from './groups.ts';
import { foldNames } from './name-folding.ts';
import { indexNames, MARKS, type NameIndex } from './name-index.ts';
import { linesWithTypo } from './name-typos.ts';
import type { NamedSpecies } from './species.ts';

const MIN_LENGTH_FOR_ENDING = 3;
const MIN_LENGTH_FOR_TYPO = 4;
/** Nearly any shorter text is one typo away from many names, so those are offered only when nothing else matches. */
const MIN_LENGTH_FOR_TYPO_BESIDE_MATCHES = 7;

export interface NameQuery {
  text: string;
  groupId?: GroupId;
  limit: number;
}

export type NameSearch<Species> = (query: NameQuery) => Species[];

function bestLines(index: NameIndex, query: string, limit: number): number[] {
  const { text, afterSpace, scan, lineAt } = index;
  const exact = new Set<number>();
  for (const name of [`|${query}#`, `|${query}$`, `;${query}$`]) scan(name, (at) => exact.add(lineAt(at)).size < limit);

  const atWordEdge = new Set<number>();
  const inside = new Set<number>();
  scan(query, (position) => {
    const before = text[position - 1];
    const startsWord = before === '|' || before === ';' || afterSpace[position] === 1;
    const endsDanishName = query.length >= MIN_LENGTH_FOR_ENDING && text[position + query.length] === '#';
    if (startsWord || endsDanishName) atWordEdge.add(lineAt(position));
    else if (inside.size < limit) inside.add(lineAt(position));
    return atWordEdge.size < limit;
  });

  const minLength = inside.size === 0 ? MIN_LENGTH_FOR_TYPO : MIN_LENGTH_FOR_TYPO_BESIDE_MATCHES;
  const mayBeTypo = atWordEdge.size === 0 && inside.size < limit && query.length >= minLength;
  const nearly = mayBeTypo ? linesWithTypo(index, query) : [];
  return [...new Set([...exact, ...atWordEdge, ...inside, ...nearly])].slice(0, limit);
}

/**
 * Finds exact names first, then names with a word that starts (or, in Danish, ends) with the text, then names that
 * hold it, then names one typo away. Within each kind, `ranked` decides the order. Names must be single lines.
 * Each group, and the whole list unless its index is given, is indexed when it is first searched.
 */
export function createNameSearch<Species extends NamedSpecies>(
  ranked: Species[],
  ofAll?: NameIndex,
): NameSearch<Species> {
  const indexed = new Map<GroupId | undefined, { species: Species[]; index: NameIndex }>();
  if (ofAll) indexed.set(undefined, { species: ranked, index: ofAll });

  function indexGroup(groupId: GroupId | undefined) {
    const species = groupId ? ranked.filter((one) => one.groupId === groupId) : ranked;
    const steps = indexNames(species);
    let step = steps.next();
    while (!step.done) step = steps.next();
    const group = { species, index: step.value };
    indexed.set(groupId, group);
    return group;
  }

  return ({ text, groupId, limit }) => {
    const query = foldNames(text).replace(MARKS, '').replace(/\s/g, '');
    if (!query) return [];
    const { species, index } = indexed.get(groupId) ?? indexGroup(groupId);
    return bestLines(index, query, limit).map((line) => species[line] as Species);
  };
}
