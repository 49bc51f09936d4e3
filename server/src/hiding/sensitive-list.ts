import type { Db } from '../database/database.ts';
import type { ObservationRow } from '../observations/tables.ts';
import type { Catalog, CatalogSpecies } from '../species/catalog.ts';
import { nameKey } from '../species/names.ts';

export const SENSITIVE_LIST_LOCK = 'sensitiveSpecies';

const keysOf = ({ scientificName, scientificSynonyms }: CatalogSpecies) =>
  [scientificName, ...scientificSynonyms].map(nameKey);

const binomial = (key: string) => key.split(' ', 2).join(' ');

/** Whether a species is listed under any of its names, lies below one that is, or was split from one that is. */
export async function sensitivityTest(db: Db, catalog: Catalog): Promise<(species: CatalogSpecies) => boolean> {
  const listed = await db.selectFrom('sensitiveSpecies').select('scientificName').execute();
  const keys = new Set(
    listed.flatMap(({ scientificName }) => [
      nameKey(scientificName),
      ...catalog.allByName(scientificName).flatMap(keysOf),
    ]),
  );
  return (species) => keysOf(species).some((key) => keys.has(key) || keys.has(binomial(key)));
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
