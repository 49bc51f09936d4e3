import { setImmediate } from 'node:timers/promises';
import type { ListedSpecies } from '@feltbog/core/species/api';
import { indexNames } from '@feltbog/core/species/name-index';
import { createNameSearch, type NameSearch } from '@feltbog/core/species/name-search';
import { rankSpecies } from '@feltbog/core/species/ranking';
import type { Context } from '../context.ts';
import type { Db } from '../database/database.ts';
import type { Catalog, CatalogSpecies } from '../species/catalog.ts';
import { type Popularity, readPopularity } from './popularity.ts';
import { thumbnailsFor } from './thumbnails.ts';

export interface RankedSpecies {
  catalog: Catalog;
  /** The most reported first. It stays the same array for as long as list and order do. */
  species: CatalogSpecies[];
  search: NameSearch<CatalogSpecies>;
  /** From each merged id to the one that took over. */
  successors: Map<number, number>;
  /** As last counted. */
  findCount(speciesId: string): number;
  /** Gives a function that shows any of these species as lists do, with a thumbnail. */
  listing(species: CatalogSpecies[]): Promise<(one: CatalogSpecies) => ListedSpecies>;
}

/** The pause grows with the work, so that counting and ranking take about a hundredth of the time. */
function pauseMs({ findCounts }: Popularity, speciesCount: number) {
  const finds = findCounts.values().reduce((sum, count) => sum + count, 0);
  return Math.max(500, finds / 20 + speciesCount / 2);
}

async function prepareSearch(species: CatalogSpecies[]) {
  for (const steps = indexNames(species); ; ) {
    await setImmediate();
    const { done, value } = steps.next();
    if (done) return { species, search: createNameSearch(species, value) };
  }
}

async function rank(
  db: Db,
  catalog: Catalog,
  popularity: Popularity,
  previous?: RankedSpecies,
): Promise<RankedSpecies> {
  const successors = new Map(
    catalog.species.flatMap(({ id, formerIds }) => formerIds.map((former) => [former, Number(id)])),
  );
  const totals = new Map<number, number>();
  for (const [storedId, count] of popularity.findCounts) {
    const id = successors.get(storedId) ?? storedId;
    totals.set(id, (totals.get(id) ?? 0) + count);
  }
  const findCount = (id: string) => totals.get(Number(id)) ?? 0;
  const order = rankSpecies(catalog.species, findCount);
  const isUnchanged = previous?.catalog === catalog && order.every((one, index) => one === previous.species[index]);
  const { species, search } = isUnchanged ? previous : await prepareSearch(order);
  return {
    catalog,
    species,
    search,
    successors,
    findCount,
    listing: (shown) => thumbnailsFor(db, popularity, shown),
  };
}

function watchRanking({ db, reader, catalog }: Context) {
  let popularity: Popularity = { findCounts: new Map(), referencePhotos: new Map(), membersPhotos: new Map() };
  let ranked: { catalog: Catalog; value: Promise<RankedSpecies> } | undefined;
  let recountAt = 0;

  /** The last ranking serves until the new one is ready. */
  async function recount() {
    recountAt = Number.POSITIVE_INFINITY;
    popularity = await readPopularity(reader).catch(() => popularity);
    const previous = ranked;
    if (previous) {
      const value = rank(db, previous.catalog, popularity, await previous.value);
      await value;
      previous.value = value;
    }
    recountAt = performance.now() + pauseMs(popularity, previous?.catalog.species.length ?? 0);
  }
  void recount();

  return async () => {
    if (performance.now() >= recountAt) void recount();
    const current = await catalog();
    if (ranked?.catalog !== current) ranked = { catalog: current, value: rank(db, current, popularity) };
    return ranked.value;
  };
}

const watchers = new WeakMap<Context, () => Promise<RankedSpecies>>();

/** Gives the server's one ranking of the current species list. Finds are counted in the background, never waited for. */
export function watchRankedSpecies(context: Context): () => Promise<RankedSpecies> {
  const watcher = watchers.get(context) ?? watchRanking(context);
  watchers.set(context, watcher);
  return watcher;
}
