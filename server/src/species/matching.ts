import { FIRST_IMPORTED_SPECIES_ID } from '@feltbog/core/species/starter';
import { mayBeSameTaxon } from './classification.ts';
import { isSettled, type ListedSpecies, NATIONAL_SOURCE } from './list.ts';
import { danishKey, epithetStem, genusOf, nameKey } from './names.ts';
import type { SpeciesRecord } from './record.ts';

export interface Matching {
  /** The known species that each listed one is. More than one means a merge. */
  matches: Map<ListedSpecies, SpeciesRecord[]>;
  /** Listed species that are only another name for one that the list also has. */
  doubles: Map<ListedSpecies, ListedSpecies>;
  /** Known species that the list divides, with the names of the parts. */
  splits: Map<SpeciesRecord, string[]>;
  /** False when the list uses its source's ids for other species than before. */
  idsHold: boolean;
}

function indexBy<Item>(items: Item[], keysOf: (item: Item) => string[]) {
  const index = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      const others = index.get(key);
      if (!others) index.set(key, [item]);
      else if (others.at(-1) !== item) others.push(item);
    }
  }
  return index;
}

/** Arter.dk writes the same GUID with and without a prefix. */
const idKey = (id: string) => id.match(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i)?.[0].toLowerCase() ?? id;

function areRelated(record: SpeciesRecord, { scientificName, synonyms }: ListedSpecies): boolean {
  if (epithetStem(record.scientificName) === epithetStem(scientificName)) return true;
  const known = new Set([record.scientificName, ...record.synonyms].map(nameKey));
  return [scientificName, ...synonyms].some((name) => known.has(nameKey(name)));
}

/** Two lists may both number their rows from 1, and one list may be numbered afresh. Then its ids say nothing. */
function idsAreStable(pairs: [ListedSpecies, SpeciesRecord][]): boolean {
  const renamed = pairs.filter(([listed, record]) => !areRelated(record, listed));
  const isPlausible = ([listed, record]: [ListedSpecies, SpeciesRecord]) =>
    !/^\d+$/.test(listed.sourceId ?? '') || genusOf(listed.scientificName) === genusOf(record.scientificName);
  return renamed.length <= pairs.length / 2 || (renamed.length <= 2 && renamed.every(isPlausible));
}

/** Whether a list that calls a species a synonym of another is heeded. */
function mayMerge(record: SpeciesRecord, into: SpeciesRecord | undefined, source: string): boolean {
  if (!into || source === NATIONAL_SOURCE) return true;
  // A list that has said so before is not heard again over another list, which has since brought the species back.
  const repeatsItself =
    source in into.sourceIds && !(source in record.sourceIds) && into.synonyms.includes(record.scientificName);
  return !isSettled(record, source) && !repeatsItself;
}

/** Working lists keep an old name beside the new one. In the national checklist, two accepted names are two species. */
const isListedTwice = (record: SpeciesRecord, first: ListedSpecies, second: ListedSpecies, source: string) =>
  source !== NATIONAL_SOURCE &&
  (isSettled(record, source) ||
    record.id < FIRST_IMPORTED_SPECIES_ID ||
    epithetStem(first.scientificName) === epithetStem(second.scientificName));

/** Pairs a list with the live species: by the source's id, then by name, then by synonym. */
export function matchSpecies(live: SpeciesRecord[], list: ListedSpecies[], source: string): Matching {
  const matches = new Map<ListedSpecies, SpeciesRecord[]>();
  const matchedTo = new Map<SpeciesRecord, ListedSpecies>();
  const doubles: Matching['doubles'] = new Map();
  const splits: Matching['splits'] = new Map();
  const pair = (listed: ListedSpecies, record: SpeciesRecord) => {
    matches.set(listed, [...(matches.get(listed) ?? []), record]);
    matchedTo.set(record, listed);
  };
  const fitting = (listed: ListedSpecies, records: SpeciesRecord[] = []) =>
    records.filter(({ classification }) => mayBeSameTaxon(classification, listed.classification));
  const isFree = (record: SpeciesRecord) => !matchedTo.has(record);

  const byId = indexBy(live, ({ sourceIds }) => [sourceIds[source]?.id ?? []].flat().map(idKey));
  const byName = indexBy(live, ({ scientificName }) => [nameKey(scientificName)]);
  const bySynonym = indexBy(live, ({ synonyms }) => synonyms.map(nameKey));
  const byDanishName = indexBy(live, ({ danishName }) => (danishName ? [danishKey(danishName)] : []));
  const listedByName = indexBy(list, ({ scientificName }) => [nameKey(scientificName)]);
  const listedBySynonym = indexBy(list, ({ synonyms }) => synonyms.map(nameKey));
  const named = (listed: ListedSpecies, name = listed.scientificName) => fitting(listed, byName.get(nameKey(name)));

  const idPairs = list.flatMap((listed) =>
    (byId.get(idKey(listed.sourceId ?? '')) ?? []).map((record): [ListedSpecies, SpeciesRecord] => [listed, record]),
  );
  const idsHold = idsAreStable(idPairs);
  for (const [listed, record] of idsHold ? idPairs : []) {
    const key = nameKey(record.scientificName);
    // An id that has moved to another name, while the old name is still on the list, does not take the finds along.
    const isStillListed = listedByName.has(key) && key !== nameKey(listed.scientificName);
    if (isFree(record) && !isStillListed && fitting(listed, [record]).length > 0) pair(listed, record);
  }

  for (const listed of list) {
    const record = named(listed).find(isFree);
    if (record) pair(listed, record);
  }

  for (const record of live) {
    const heirs = (listedBySynonym.get(nameKey(record.scientificName)) ?? []).filter(
      (listed) => fitting(listed, [record]).length > 0,
    );
    const parts = new Set([matchedTo.get(record) ?? [], heirs].flat());
    const [heir] = parts;
    if (parts.size > 1 && (isFree(record) || heirs.some((listed) => !matches.has(listed))))
      splits.set(
        record,
        [...parts].map(({ scientificName }) => scientificName),
      );
    else if (heir && isFree(record) && mayMerge(record, matches.get(heir)?.[0], source)) pair(heir, record);
  }

  /** The species that a new name most likely stands for. */
  function formerlyKnownAs(listed: ListedSpecies): SpeciesRecord[] {
    const bySynonyms = fitting(listed, bySynonym.get(nameKey(listed.scientificName)));
    if (bySynonyms.length > 0) return bySynonyms;
    const byAliases = listed.aliases.flatMap((alias) => named(listed, alias)).filter(isFree);
    if (byAliases.length > 0 || listed.rank !== 'species') return byAliases;
    return fitting(listed, byDanishName.get(danishKey(listed.danishNames[0] ?? ''))).filter(
      (record) =>
        record.rank === 'species' && epithetStem(record.scientificName) === epithetStem(listed.scientificName),
    );
  }

  for (const listed of list.filter((listed) => !matches.has(listed))) {
    const [record, rival] = formerlyKnownAs(listed);
    if (!record || rival || splits.has(record)) continue;
    const taker = matchedTo.get(record);
    if (!taker) pair(listed, record);
    else if (isListedTwice(record, taker, listed, source)) doubles.set(listed, taker);
    else splits.set(record, [taker.scientificName, listed.scientificName]);
  }
  return { matches, doubles, splits, idsHold };
}
