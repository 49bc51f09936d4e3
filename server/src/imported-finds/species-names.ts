import { LRUCache } from 'lru-cache';
import type { Catalog, CatalogSpecies } from '../species/catalog.ts';
import { parseScientificName } from '../species/name-parsing.ts';
import { nameKey } from '../species/names.ts';
import type { Fields } from './columns.ts';

export const UNKNOWN_SPECIES = 'a species that is not on the species list';

function speciesNamed(catalog: Catalog, name: string): CatalogSpecies | string | undefined {
  const named = catalog.allByName(name);
  const accepted = named.filter(({ scientificName }) => nameKey(scientificName) === nameKey(name));
  const candidates = accepted.length > 0 ? accepted : named;
  return candidates.length > 1 ? 'a name that several species have' : candidates[0];
}

function findSpecies(catalog: Catalog, { name, acceptedName, speciesName }: Fields): CatalogSpecies | string {
  if (!name) return 'no species';
  const parsed = [name, acceptedName, speciesName].flatMap((text) => parseScientificName(text) ?? []);
  const parents = parsed
    .filter(({ rank }) => rank !== 'hybrid' && rank !== 'aggregate')
    .map(({ name }) => name.split(' ', 2).join(' '));
  for (const candidate of [name, ...parsed.map(({ name }) => name), ...parents]) {
    const found = speciesNamed(catalog, candidate);
    if (found) return found;
  }
  return parsed.length > 0 ? UNKNOWN_SPECIES : 'not identified to species';
}

/** Gives a row's species, or the reason why it has none. A subspecies that the list lacks counts as its species. */
export function speciesReader(catalog: Catalog) {
  const known = new LRUCache<string, CatalogSpecies | string>({ max: 100_000 });
  return (row: Fields): CatalogSpecies | string => {
    if (/^(cf|aff|\?)/i.test(row.qualifier)) return 'not identified to species';
    // Stringifying copies the names, which would otherwise keep their whole chunk of the file in memory.
    const key = JSON.stringify([row.name, row.acceptedName, row.speciesName]).slice(0, 1000);
    const species = known.get(key) ?? findSpecies(catalog, row);
    known.set(key, species);
    return species;
  };
}
