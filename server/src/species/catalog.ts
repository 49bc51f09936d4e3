import { setImmediate } from 'node:timers/promises';
import { createNameSearch, type NameSearch } from '@feltbog/core/species/name-search';
import { rankSpecies } from '@feltbog/core/species/ranking';
import type { NamedSpecies } from '@feltbog/core/species/species';
import type { Database, Db } from '../database/database.ts';
import { readRevision } from '../database/revisions.ts';
import { NEXT_SPECIES_REVISION, SPECIES_REVISION } from './generations.ts';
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

const ROWS_PER_READ = 1000;

/** Reads in pages, and lets requests be served between them. */
async function* readGeneration(db: Db, generation: number) {
  for (let after: number | undefined = -1; after !== undefined; await setImmediate()) {
    const rows = await db
      .selectFrom('species')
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
      .where('generation', '=', generation)
      .where('id', '>', after)
      .orderBy('id')
      .limit(ROWS_PER_READ)
      .execute();
    yield rows;
    after = rows[ROWS_PER_READ - 1]?.id as number | undefined;
  }
}

async function loadCatalog(db: Db, generation: number): Promise<Catalog> {
  const species: CatalogSpecies[] = [];
  // Ids come as text from callers and as numbers from rows, and converting them would take longer than the look-up.
  const byId = new Map<string | number | null, CatalogSpecies>();
  const byKey = new Map<string, CatalogSpecies[]>();
  const redirects = new Map<number, number>();
  let starterOnly = true;

  for await (const rows of readGeneration(db, generation)) {
    for (const { id, scientificName, danishName, groupId, redList, mergedInto, ...row } of rows) {
      starterOnly &&= row.taxonKey === null;
      if (mergedInto !== null) {
        redirects.set(id, mergedInto);
        continue;
      }
      const scientificSynonyms: string[] = JSON.parse(row.synonyms);
      const synonyms = [...scientificSynonyms, ...JSON.parse(row.danishSynonyms)];
      const one = {
        id: String(id),
        scientificName,
        danishName,
        groupId,
        redList,
        synonyms,
        scientificSynonyms,
        formerIds: [],
      };
      species.push(one);
      byId.set(id, one).set(one.id, one);
      for (const key of new Set([scientificName, ...scientificSynonyms].map(nameKey)))
        byKey.set(key, [...(byKey.get(key) ?? []), one]);
    }
  }
  // A generation is deleted once a later one has taken over, which may have been while it was being read.
  const inForce = await readRevision(db, SPECIES_REVISION);
  if (inForce > generation) return loadCatalog(db, inForce);

  for (const [id, mergedInto] of redirects) {
    const successor = byId.get(mergedInto);
    if (!successor) continue;
    successor.formerIds.push(id);
    byId.set(id, successor).set(String(id), successor);
  }

  const allByName = (name: string) => byKey.get(nameKey(name)) ?? [];
  let search: NameSearch<CatalogSpecies> | undefined;
  return {
    version: String(generation),
    starterOnly,
    species,
    byId: (id) => byId.get(id),
    allByName,
    byName(name) {
      const named = allByName(name);
      return named.length === 1
        ? named[0]
        : named.find(({ scientificName }) => nameKey(scientificName) === nameKey(name));
    },
    search(query) {
      search ??= createNameSearch(rankSpecies(species));
      return search(query);
    },
  };
}

/** Gives the list in force, and starts reading the next one as soon as an import announces it. */
export function watchCatalog({ db }: Database): () => Promise<Catalog> {
  const catalogs = new Map<number, Promise<Catalog>>();
  const revisions = db
    .selectFrom('revisions')
    .selectAll()
    .where('name', 'in', [SPECIES_REVISION, NEXT_SPECIES_REVISION])
    .compile();

  function catalogOf(generation: number) {
    let catalog = catalogs.get(generation);
    if (!catalog) {
      catalog = loadCatalog(db, generation);
      catalogs.set(generation, catalog);
      catalog.catch(() => catalogs.delete(generation));
    }
    return catalog;
  }

  return async () => {
    const { rows } = await db.executeQuery(revisions);
    const [inForce = 0, next = 0] = [SPECIES_REVISION, NEXT_SPECIES_REVISION].map(
      (wanted) => rows.find(({ name }) => name === wanted)?.revision,
    );
    for (const generation of catalogs.keys())
      if (generation !== inForce && generation !== next) catalogs.delete(generation);
    if (next > inForce) void catalogOf(next);
    return catalogOf(inForce);
  };
}
