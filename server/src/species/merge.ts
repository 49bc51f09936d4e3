import { groupOf } from '@feltbog/core/species/groups';
import { FIRST_IMPORTED_SPECIES_ID } from '@feltbog/core/species/starter';
import { combineClassifications, placeWithRelatives } from './classification.ts';
import { FINDS_SOURCE, isSettled, type ListedSpecies, NATIONAL_SOURCE, type SpeciesList } from './list.ts';
import { matchSpecies } from './matching.ts';
import { danishKey, nameKey } from './names.ts';
import { blankRecord, type SpeciesRecord } from './record.ts';

export interface Change {
  /** As it was before. */
  species: SpeciesRecord;
  becomes: string[];
}

export interface Merge {
  records: SpeciesRecord[];
  added: number;
  matched: number;
  changes: Record<'renamed' | 'merged' | 'split' | 'dropped', Change[]>;
}

function otherNames(names: (string | null)[], own: string | null, keyOf: (name: string) => string): string[] {
  const others = names.filter((name): name is string => name !== null && name !== own);
  if (others.length === 0) return others;
  const byKey = new Map<string, string>();
  for (const name of others) if (!byKey.has(keyOf(name))) byKey.set(keyOf(name), name);
  if (own) byKey.delete(keyOf(own));
  return [...byKey.values()];
}

/**
 * Nothing tells how old a list is. So apart from the national checklist, one replaces a name only when it has changed
 * its own mind since its last release, or when it knows our name as a synonym and we do not know its name as one.
 */
function namesAfter(record: SpeciesRecord, listed: ListedSpecies, source: string) {
  const { scientificName, danishName } = record;
  const [listedDanishName = null] = listed.danishNames;
  if (source === NATIONAL_SOURCE)
    return { scientificName: listed.scientificName, danishName: listedDanishName ?? danishName };
  if (isSettled(record, source)) return { scientificName, danishName: danishName ?? listedDanishName };

  const before = record.sourceIds[source];
  const includes = (names: string[], name: string) => names.some((other) => nameKey(other) === nameKey(name));
  const replacesOurs = includes(listed.synonyms, scientificName);
  const isSameRow = before?.id !== undefined && before.id === listed.sourceId;
  const renames = before
    ? before.scientificName !== listed.scientificName && (isSameRow || replacesOurs)
    : replacesOurs && !includes(record.synonyms, listed.scientificName);
  const renamesInDanish = before !== undefined && (before.danishName ?? null) !== listedDanishName;
  return {
    scientificName: renames ? listed.scientificName : scientificName,
    danishName: renamesInDanish ? (listedDanishName ?? danishName) : (danishName ?? listedDanishName),
  };
}

/** What a list lacks, it leaves as it was. */
function updated(record: SpeciesRecord, listed: ListedSpecies, source: string, aliases: string[]): SpeciesRecord {
  const { scientificName, danishName } = namesAfter(record, listed, source);
  const classification = combineClassifications(record.classification, listed.classification);
  const allNames = [...record.synonyms, record.scientificName, listed.scientificName, ...listed.synonyms, ...aliases];
  const fillsOnly = isSettled(record, source);
  const latest = <Value>(listedValue: Value | undefined, known: Value | null) =>
    fillsOnly ? (known ?? listedValue ?? null) : (listedValue ?? known);
  return {
    ...record,
    scientificName,
    danishName,
    rank: scientificName === listed.scientificName ? listed.rank : record.rank,
    synonyms: otherNames(allNames, scientificName, nameKey),
    danishSynonyms: otherNames(
      [...record.danishSynonyms, record.danishName, ...listed.danishNames],
      danishName,
      danishKey,
    ),
    ...(!(fillsOnly && record.groupId !== 'other') && { classification, groupId: groupOf(classification) }),
    description: listed.description ?? record.description,
    redList: latest(listed.redList, record.redList),
    isProtected: latest(listed.isProtected, record.isProtected),
    isInvasive: latest(listed.isInvasive, record.isInvasive),
    taxonKey: latest(listed.sourceId, record.taxonKey) ?? (source === `list:${FINDS_SOURCE}` ? null : scientificName),
    sourceIds: {
      ...record.sourceIds,
      [source]: { id: listed.sourceId, scientificName: listed.scientificName, danishName: listed.danishNames[0] },
    },
  };
}

function absorb(survivor: SpeciesRecord, other: SpeciesRecord): SpeciesRecord {
  return {
    ...survivor,
    danishName: survivor.danishName ?? other.danishName,
    description: survivor.description ?? other.description,
    synonyms: [...survivor.synonyms, other.scientificName, ...other.synonyms],
    danishSynonyms: [
      ...survivor.danishSynonyms,
      ...(other.danishName ? [other.danishName] : []),
      ...other.danishSynonyms,
    ],
    sourceIds: { ...other.sourceIds, ...survivor.sourceIds },
  };
}

function withoutSource(record: SpeciesRecord, source: string): SpeciesRecord {
  const { [source]: _, ...sourceIds } = record.sourceIds;
  return { ...record, sourceIds };
}

/** Gives the species after a list. None is removed, and every redirect points at a live species. */
export function mergeSpeciesList(current: SpeciesRecord[], list: SpeciesList): Merge {
  const source = list.isNational ? NATIONAL_SOURCE : `list:${list.source}`;
  const live = current.filter(({ mergedInto }) => mergedInto === null);
  const { matches, doubles, splits, idsHold } = matchSpecies(live, list.species, source);
  const changes: Merge['changes'] = { renamed: [], merged: [], split: [], dropped: [] };
  const acceptedNames = new Set([...live, ...list.species].map(({ scientificName }) => nameKey(scientificName)));
  const revised = new Map<number, SpeciesRecord>();
  const redirects = new Map<number, number>();
  const added: SpeciesRecord[] = [];
  const firstFreeId = current.reduce((free, { id }) => Math.max(free, id + 1), FIRST_IMPORTED_SPECIES_ID);

  for (const listed of list.species.filter((listed) => !doubles.has(listed))) {
    const aliases = listed.aliases.filter((alias) => !acceptedNames.has(nameKey(alias)));
    const known = matches.get(listed) ?? [];
    // The one that already has the name survives a merge.
    const survivor =
      known.find(({ scientificName }) => nameKey(scientificName) === nameKey(listed.scientificName)) ?? known[0];
    if (!survivor) {
      added.push(updated(blankRecord(firstFreeId + added.length, listed.scientificName), listed, source, aliases));
      continue;
    }
    const others = known.filter((record) => record !== survivor);
    const after = updated(others.reduce(absorb, survivor), listed, source, aliases);
    const becomes = [after.scientificName];
    revised.set(survivor.id, after);
    if (nameKey(after.scientificName) !== nameKey(survivor.scientificName))
      changes.renamed.push({ species: survivor, becomes });
    for (const species of others) {
      redirects.set(species.id, survivor.id);
      changes.merged.push({ species, becomes });
    }
  }

  for (const species of live) {
    const parts = splits.get(species);
    const isUnlisted = !revised.has(species.id) && !redirects.has(species.id) && source in species.sourceIds;
    if (parts) changes.split.push({ species, becomes: parts });
    else if (isUnlisted && idsHold) changes.dropped.push({ species, becomes: [] });
    if (isUnlisted && !idsHold) revised.set(species.id, withoutSource(species, source));
  }

  const records = current.map((record) => {
    const mergedInto = redirects.get(record.mergedInto ?? record.id);
    return mergedInto === undefined ? (revised.get(record.id) ?? record) : { ...record, mergedInto };
  });
  return {
    records: placeWithRelatives([...records, ...added]),
    added: added.length,
    matched: list.species.length - added.length,
    changes,
  };
}
