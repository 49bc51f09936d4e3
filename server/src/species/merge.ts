import { groupOf } from '@feltbog/core/species/groups';
import { FIRST_IMPORTED_SPECIES_ID } from '@feltbog/core/species/starter';
import { nameKey } from './names.ts';
import type { SpeciesRecord } from './record.ts';

export type ListedSpecies = Pick<SpeciesRecord, 'scientificName' | 'rank' | 'synonyms' | 'classification'> &
  Partial<Pick<SpeciesRecord, 'danishName' | 'description'>> & { sourceId: string };

export interface SpeciesList {
  /** Ids are only unique within one source. */
  source: string;
  species: ListedSpecies[];
}

export function blankRecord(id: number, scientificName: string): SpeciesRecord {
  const unknown = {
    danishName: null,
    mergedInto: null,
    redList: null,
    isProtected: null,
    isInvasive: null,
    taxonKey: null,
    description: null,
  };
  return {
    id,
    scientificName,
    groupId: 'other',
    rank: 'species',
    sourceIds: {},
    synonyms: [],
    danishSynonyms: [],
    classification: [],
    ...unknown,
  };
}

/** What a list lacks, it leaves as it was. */
function updated(record: SpeciesRecord, listed: ListedSpecies, source: string): SpeciesRecord {
  const names = new Map(
    [...record.synonyms, record.scientificName, ...listed.synonyms].map((name) => [nameKey(name), name]),
  );
  names.delete(nameKey(listed.scientificName));
  const listedGroup = groupOf(listed.classification);
  const reclassified = listedGroup !== 'other' || record.classification.length === 0;
  return {
    ...record,
    scientificName: listed.scientificName,
    danishName: listed.danishName ?? record.danishName,
    rank: listed.rank,
    synonyms: [...names.values()],
    description: listed.description ?? record.description,
    taxonKey: listed.sourceId,
    sourceIds: { ...record.sourceIds, [source]: listed.sourceId },
    ...(reclassified && { classification: listed.classification, groupId: listedGroup }),
  };
}

/** Matches by the source's id, then by name, then by synonym. No species is removed, and none is matched twice. */
export function mergeSpeciesList(current: SpeciesRecord[], { source, species }: SpeciesList) {
  const bySourceId = new Map(current.map((record) => [record.sourceIds[source], record]));
  const byName = new Map(current.map((record) => [nameKey(record.scientificName), record]));
  const bySynonym = new Map(current.flatMap((record) => record.synonyms.map((name) => [nameKey(name), record])));
  const matchers = [
    ({ sourceId }: ListedSpecies) => [bySourceId.get(sourceId)],
    ({ scientificName }: ListedSpecies) => [byName.get(nameKey(scientificName))],
    ({ scientificName, synonyms }: ListedSpecies) => [
      bySynonym.get(nameKey(scientificName)),
      ...synonyms.map((name) => byName.get(nameKey(name))),
    ],
  ];

  const unmatched = new Set(species);
  const revised = new Map<number, SpeciesRecord>();
  for (const candidatesFor of matchers) {
    for (const listed of unmatched) {
      const match = candidatesFor(listed).find((record) => record && !revised.has(record.id));
      if (!match) continue;
      revised.set(match.id, updated(match, listed, source));
      unmatched.delete(listed);
    }
  }

  const firstFreeId = current.reduce((free, { id }) => Math.max(free, id + 1), FIRST_IMPORTED_SPECIES_ID);
  const added = [...unmatched].map((listed, index) =>
    updated(blankRecord(firstFreeId + index, listed.scientificName), listed, source),
  );
  return {
    records: [...current.map((record) => revised.get(record.id) ?? record), ...added],
    added: added.length,
    matched: revised.size,
  };
}
