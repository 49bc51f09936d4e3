import type { Context } from '../context.ts';
import { isSensitive } from '../hiding/sensitive-list.ts';
import { cacheUntilFindsChange } from '../observations/changes.ts';
import type { CatalogSpecies } from '../species/catalog.ts';
import { learnUsualMax } from './counts.ts';
import { learnRange, type Range } from './range.ts';
import { groupHasReferenceFinds, tallyReferenceFinds } from './reference-finds.ts';
import { learnOffWeeks } from './season.ts';

const MAX_CACHED_PROFILES = 1000;
const MAX_CACHED_GROUPS = 100;
const SETTLED_FINDS = 2000;
const SETTLED_MS = 3_600_000;
const RARE_BELOW_FINDS = 5;
const WELL_RECORDED_GROUP_FINDS = 10_000;

/** What the finds already held say about a species. */
export interface Profile {
  finds: number;
  offWeeks: Set<number>;
  range: Range;
  usualMax: number | undefined;
  isRare: boolean;
}

export function watchProfiles({ db, reader, catalog }: Pick<Context, 'db' | 'reader' | 'catalog'>) {
  const profiles = cacheUntilFindsChange<Profile>(db, MAX_CACHED_PROFILES);
  const groups = cacheUntilFindsChange<{ isWellRecorded: boolean }>(db, MAX_CACHED_GROUPS);
  // A common species is slow to learn and changes by the minute, while one more find tells nothing new about it.
  // It is learnt anew only once a period, and after a bulk change.
  const settled = new Set<string>();
  const period = () => Math.floor(Date.now() / SETTLED_MS);

  /** Having few finds says nothing where the whole group has few, or where the species' finds are all hidden. */
  async function absenceIsTelling({ id, groupId }: CatalogSpecies) {
    const { isWellRecorded } = await groups(`${groupId}@${period()}`, [], async () => ({
      isWellRecorded: await groupHasReferenceFinds(reader, groupId, WELL_RECORDED_GROUP_FINDS),
    }));
    return isWellRecorded && !(await isSensitive(db, await catalog(), Number(id)));
  }

  return async function profileOf(species: CatalogSpecies): Promise<Profile> {
    const ids = [Number(species.id), ...species.formerIds];
    async function learn(): Promise<Profile> {
      const { finds, weeks, squares, counts } = await tallyReferenceFinds(reader, ids);
      return {
        finds,
        offWeeks: learnOffWeeks(weeks),
        range: learnRange(squares),
        usualMax: learnUsualMax(counts),
        isRare: finds < RARE_BELOW_FINDS && (await absenceIsTelling(species)),
      };
    }
    const key = `${ids}@${period()}`;
    if (settled.has(species.id)) return profiles(`settled ${key}`, [], learn);

    const scopes = ids.map((speciesId) => ({ speciesId }));
    const profile = await profiles(key, scopes, learn);
    if (profile.finds >= SETTLED_FINDS) settled.add(species.id);
    return profile;
  };
}
