import { groupOf } from '@feltbog/core/species/groups';
import type { Catalog, CatalogSpecies } from '../species/catalog.ts';
import { classify } from '../species/classification.ts';
import type { ListedSpecies } from '../species/list.ts';
import { type ParsedName, parseScientificName } from '../species/name-parsing.ts';
import { nameKey } from '../species/names.ts';
import type { Fields } from './columns.ts';

export const UNKNOWN_SPECIES = 'a species that is not on the species list';

const MAX_NEW_SPECIES = 100_000;
const MAX_KNOWN_NAMES = 100_000;
const MAX_KNOWN_LENGTH = 1000;
const MAX_DANISH_NAME_LENGTH = 100;

/** The species that a file brings to a server that has only the starter list, by name. */
export type NewSpecies = Map<string, { listed: ListedSpecies; standIn: CatalogSpecies }>;

const asSpecies = ({ name, rank }: ParsedName): ParsedName =>
  rank === 'hybrid' || rank === 'aggregate' ? { name, rank } : { name: name.split(' ', 2).join(' '), rank: 'species' };

function speciesNamed(catalog: Catalog, name: string): CatalogSpecies | string | undefined {
  const named = catalog.allByName(name);
  const accepted = named.filter(({ scientificName }) => nameKey(scientificName) === nameKey(name));
  const candidates = accepted.length > 0 ? accepted : named;
  return candidates.length > 1 ? 'a name that several species have' : candidates[0];
}

function findSpecies(catalog: Catalog, { name, acceptedName, speciesName }: Fields): CatalogSpecies | string {
  if (!name) return 'no species';
  const parsed = [name, acceptedName, speciesName].flatMap((text) => parseScientificName(text) ?? []);
  for (const candidate of [name, ...[...parsed, ...parsed.map(asSpecies)].map(({ name }) => name)]) {
    const found = speciesNamed(catalog, candidate);
    if (found) return found;
  }
  return parsed.length > 0 ? UNKNOWN_SPECIES : 'not identified to species';
}

/** A name that comes with its classification is from a checklist. A bare one may be a typing error. */
function proposeSpecies(newSpecies: NewSpecies, row: Fields): CatalogSpecies | undefined {
  const { kingdom, phylum, order, family } = row;
  const higher: Record<string, string> = { kingdom, phylum, class: row.class, order, family };
  const classification = classify((rank) => higher[rank]);
  const parsed = parseScientificName(row.acceptedName) ?? parseScientificName(row.name);
  if (!parsed || classification.length === 0 || newSpecies.size >= MAX_NEW_SPECIES) return undefined;

  const { name: scientificName, rank } = asSpecies(parsed);
  const hasDanishName = rank === parsed.rank && row.danishName && row.danishName.length <= MAX_DANISH_NAME_LENGTH;
  const danishNames = hasDanishName ? [row.danishName] : [];
  if (!newSpecies.has(scientificName)) {
    const listed = structuredClone({ scientificName, rank, classification, danishNames, synonyms: [], aliases: [] });
    const standIn = {
      id: String(-1 - newSpecies.size),
      scientificName: listed.scientificName,
      danishName: null,
      groupId: groupOf(classification),
      redList: null,
      synonyms: [],
      scientificSynonyms: [],
      formerIds: [],
    };
    newSpecies.set(listed.scientificName, { listed, standIn });
  }
  return newSpecies.get(scientificName)?.standIn;
}

/**
 * Gives a row's species, or the reason why it has none. A subspecies that the list lacks counts as its species. With
 * `newSpecies`, a species that the list lacks is noted there, and gets a stand-in.
 */
export function speciesReader(catalog: Catalog, newSpecies?: NewSpecies) {
  const known = new Map<string, CatalogSpecies | string>();
  return (row: Fields): CatalogSpecies | string => {
    if (/^(cf|aff|\?)/i.test(row.qualifier)) return 'not identified to species';
    // Joining copies the names, which would otherwise keep their whole chunk of the file in memory.
    const key = [row.name, row.acceptedName, row.speciesName].join('\0');
    const cached = known.get(key);
    const listed = cached ?? findSpecies(catalog, row);
    const species = (listed === UNKNOWN_SPECIES && newSpecies && proposeSpecies(newSpecies, row)) || listed;
    if (known.size >= MAX_KNOWN_NAMES) known.clear();
    if (species !== cached && key.length <= MAX_KNOWN_LENGTH) known.set(key, species);
    return species;
  };
}
