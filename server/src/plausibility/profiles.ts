import type { Context } from '../context.ts';
import { readFigure } from '../figures/cache.ts';
import type { Figure } from '../figures/figure.ts';
import { isSensitive } from '../hiding/sensitive-list.ts';
import type { CatalogSpecies } from '../species/catalog.ts';
import { learnUsualMax } from './counts.ts';
import { learnRange, type Range } from './range.ts';
import { groupHasReferenceFinds, tallyReferenceFinds } from './reference-finds.ts';
import { learnOffWeeks } from './season.ts';

const SETTLED_MS = 3_600_000;
const RARE_BELOW_FINDS = 5;
const WELL_RECORDED_GROUP_FINDS = 10_000;

/** What the finds already held say about a species. */
export interface Profile {
  finds: number;
  offWeeks: number[];
  range: Range;
  usualMax: number | undefined;
}

/** A common species is slow to learn and changes by the minute, while one find tells nothing new about it. */
export const profileFigure = (speciesIds: number[]): Figure<Profile> => ({
  name: `profile ${speciesIds}`,
  scopes: speciesIds.map((speciesId) => ({ speciesId })),
  settledMs: SETTLED_MS,
  async count(reader) {
    const { finds, weeks, squares, counts } = await tallyReferenceFinds(reader, speciesIds);
    const offWeeks = [...learnOffWeeks(weeks)];
    return { finds, value: { finds, offWeeks, range: learnRange(squares), usualMax: learnUsualMax(counts) } };
  },
});

const wellRecordedFigure = ({ groupId }: CatalogSpecies): Figure<boolean> => ({
  name: `well recorded ${groupId} ${Math.floor(Date.now() / SETTLED_MS)}`,
  scopes: [],
  count: async (reader) => ({
    finds: 0,
    value: await groupHasReferenceFinds(reader, groupId, WELL_RECORDED_GROUP_FINDS),
  }),
});

/** Having few finds says nothing where the whole group has few, or where the species' finds are all hidden. */
export async function isRare(context: Context, species: CatalogSpecies, { finds }: Profile): Promise<boolean> {
  return (
    finds < RARE_BELOW_FINDS &&
    (await readFigure(context, wellRecordedFigure(species))) &&
    !(await isSensitive(context.db, await context.catalog(), Number(species.id)))
  );
}
