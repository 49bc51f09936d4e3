import type { Db } from '../database/database.ts';
import type { ObservationRow } from '../observations/tables.ts';
import type { Catalog, CatalogSpecies } from '../species/catalog.ts';
import { nameKey } from '../species/names.ts';

export const SENSITIVE_LIST_LOCK = 'sensitiveSpecies';

const keysOf = ({ scientificName, scientificSynonyms }: CatalogSpecies) =>
  [scientificName, ...scientificSynonyms].map(nameKey);

const binomial = (key: string) => key.split(' ', 2).join(' ');

const listedNames = async (db: Db) =>
  (await db.selectFrom('sensitiveSpecies').select('scientificName').execute()).map((row) => row.scientificName);

/** Whether a species is listed under any of its names, lies below one that is, or was split from one that is. */
function testAgainst(names: string[], catalog: Catalog) {
  const keys = new Set(names.flatMap((name) => [nameKey(name), ...catalog.allByName(name).flatMap(keysOf)]));
  return (species: CatalogSpecies) => keysOf(species).some((key) => keys.has(key) || keys.has(binomial(key)));
}

export const sensitivityTest = async (db: Db, catalog: Catalog) => testAgainst(await listedNames(db), catalog);

/** For a bulk writer: reads the list at every call, and tests the species again only when it or they have changed. */
export function watchSensitiveIds(unlisted: CatalogSpecies[]) {
  let kept = { basis: '', ids: new Set<number | null>() };
  return async (db: Db, catalog: Catalog) => {
    const names = await listedNames(db);
    const basis = JSON.stringify([catalog.version, names]);
    if (basis !== kept.basis) {
      const sensitive = [...catalog.species, ...unlisted].filter(testAgainst(names, catalog));
      kept = { basis, ids: new Set(sensitive.map(({ id }) => Number(id))) };
    }
    return kept.ids;
  };
}

export async function isSensitive(db: Db, catalog: Catalog, speciesId: number | null): Promise<boolean> {
  const species = catalog.byId(speciesId);
  return species !== undefined && (await sensitivityTest(db, catalog))(species);
}

/** Whether a find's species, or a standing suggestion for it, is sensitive. Then nobody can lift its hiding. */
export async function mustStayHidden(
  db: Db,
  catalog: Catalog,
  find: Pick<ObservationRow, 'id' | 'speciesId'>,
): Promise<boolean> {
  const suggested = await db
    .selectFrom('suggestions')
    .select('speciesId')
    .where('observationId', '=', find.id)
    .execute();
  return [find, ...suggested]
    .flatMap(({ speciesId }) => catalog.byId(speciesId) ?? [])
    .some(await sensitivityTest(db, catalog));
}
