import type { Db } from '../database/database.ts';
import { cacheUntilFindsChange } from '../observations/changes.ts';
import type { CatalogSpecies } from '../species/catalog.ts';
import type { RankedSpecies } from './ranked-species.ts';
import { storedIds } from './stored-ids.ts';

/** A species with this many finds is reported too often, and takes too long to count, to be counted at each change. */
export const COMMON_SPECIES_FINDS = 5000;
const COMMON_SPECIES_DELAY_MS = 120_000;
/** Spreads the moments at which species are counted anew. */
const GOLDEN_RATIO = 1.618034;

async function countHiddenFinds(db: Db, speciesIds: number[]) {
  const { count } = await db
    .selectFrom('observations')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('speciesId', 'in', speciesIds)
    .where('hidden', '=', 1)
    .executeTakeFirstOrThrow();
  return count;
}

/** Keeps figures until the species' finds change. Those of a common species may lag, but never behind a hiding. */
export function cacheSpeciesFigures<Value extends object>(db: Db, maxEntries: number) {
  const cache = cacheUntilFindsChange<Value>(db, maxEntries);
  return async (
    { findCount }: RankedSpecies,
    species: CatalogSpecies,
    subject: string,
    count: () => Promise<Value>,
  ) => {
    const ids = storedIds(species);
    const key = `${ids} ${subject}`;
    if (findCount(species.id) < COMMON_SPECIES_FINDS) {
      const scopes = ids.map((speciesId) => ({ speciesId }));
      return cache(key, scopes, count);
    }
    const period = Math.floor(Date.now() / COMMON_SPECIES_DELAY_MS + Number(species.id) * GOLDEN_RATIO);
    return cache(`${key} ${period} ${await countHiddenFinds(db, ids)}`, [], count);
  };
}
