import type { AreaKind, AreaSummary } from '@feltbog/core/areas/area';
import { foldNames } from '@feltbog/core/species/name-folding';

const danishOrder = new Intl.Collator('da').compare;

interface AreaQuery {
  q: string;
  kind?: AreaKind;
  limit: number;
}

/** Finds the names that hold every typed word: an exact name first, then those that start so, each from A to Å. */
export function createAreaSearch(areas: AreaSummary[]) {
  const entries = areas
    .toSorted((a, b) => danishOrder(a.name, b.name))
    .map((area) => ({ area, folded: foldNames(area.name) }));

  return ({ q, kind, limit }: AreaQuery): AreaSummary[] => {
    const words = foldNames(q).split(/\s+/).filter(Boolean);
    const typed = words.join(' ');
    const rank = (folded: string) => [folded === typed, folded.startsWith(typed), true].indexOf(true);
    return entries
      .filter(({ area, folded }) => (!kind || area.kind === kind) && words.every((word) => folded.includes(word)))
      .sort((a, b) => rank(a.folded) - rank(b.folded))
      .slice(0, limit)
      .map(({ area }) => area);
  };
}
