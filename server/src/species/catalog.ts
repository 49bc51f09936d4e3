import { createNameSearch, type NameSearch } from '@feltbog/core/species/name-search';
import { rankSpecies } from '@feltbog/core/species/ranking';
import type { NamedSpecies } from '@feltbog/core/species/species';
import type { Database } from '../database/database.ts';
import { cacheByRevision } from '../database/revisions.ts';
import { SPECIES_REVISION, selectCurrentSpecies } from './generations.ts';
import { nameKey } from './names.ts';

export interface CatalogSpecies extends NamedSpecies {
  scientificSynonyms: string[];
  /** The ids of the species that were merged into this one. */
  formerIds: number[];
  redList: string | null;
}

/** The species list in memory. */
export interface Catalog {
  version: string;
  starterOnly: boolean;
  species: CatalogSpecies[];
  /** Follows merges. */
  byId(id: string | number | null): CatalogSpecies | undefined;
  /** The species with this accepted name, or else the only one that has it as a synonym. */
  byName(scientificName: string): CatalogSpecies | undefined;
  /** Every species with this name, accepted or not. */
  allByName(scientificName: string): CatalogSpecies[];
  search: NameSearch<CatalogSpecies>;
}

async function loadCatalog({ db }: Database, generation: number): Promise<Catalog> {
  const rows = await selectCurrentSpecies(db)
    .select([
      'id',
      'scientificName',
      'danishName',
      'groupId',
      'mergedInto',
      'redList',
      'taxonKey',
      'synonyms',
      'danishSynonyms',
    ])
    .execute();
  const byId = new Map<string, CatalogSpecies>();
  const byKey = new Map<string, CatalogSpecies[]>();
  for (const { id, scientificName, danishName, groupId, redList, ...row } of rows.filter(
    ({ mergedInto }) => mergedInto === null,
  )) {
    const scientificSynonyms: string[] = JSON.parse(row.synonyms);
    const synonyms = [...scientificSynonyms, ...JSON.parse(row.danishSynonyms)];
    const species = {
      id: String(id),
      scientificName,
      danishName,
      groupId,
      redList,
      synonyms,
      scientificSynonyms,
      formerIds: [],
    };
    byId.set(species.id, species);
    for (const key of new Set([scientificName, ...scientificSynonyms].map(nameKey)))
      byKey.set(key, [...(byKey.get(key) ?? []), species]);
  }
  const species = rankSpecies([...byId.values()]);
  for (const { id, mergedInto } of rows) {
    const successor = byId.get(String(mergedInto));
    if (!successor) continue;
    successor.formerIds.push(id);
    byId.set(String(id), successor);
  }

  const allByName = (name: string) => byKey.get(nameKey(name)) ?? [];
  return {
    version: String(generation),
    starterOnly: rows.every(({ taxonKey }) => taxonKey === null),
    species,
    byId: (id) => byId.get(String(id)),
    allByName,
    byName(name) {
      const named = allByName(name);
      return named.length === 1
        ? named[0]
        : named.find(({ scientificName }) => nameKey(scientificName) === nameKey(name));
    },
    search: createNameSearch(species),
  };
}

export const watchCatalog = (database: Database) =>
  cacheByRevision(database.db, SPECIES_REVISION, (generation) => loadCatalog(database, generation));
