import { type GroupId, groupOf } from '@feltbog/core/species/groups';
import type { Taxon } from '@feltbog/core/species/species';
import { capitalize, genusOf } from './names.ts';
import type { SpeciesRecord } from './record.ts';

/** The ranks that are kept, from the top down. */
export const HIGHER_RANKS = [
  'kingdom',
  'phylum',
  'subphylum',
  'class',
  'order',
  'superfamily',
  'family',
  'genus',
] as const;
export type HigherRank = (typeof HIGHER_RANKS)[number];

export const taxonAt = (classification: Taxon[], rank: string) =>
  classification.find((taxon) => taxon.rank === rank)?.name;

const PLAIN_NAME = /^[A-Z][a-z]{1,60}$/;
const NAME_BEFORE_AUTHOR = /^\s*(\p{L}[\p{L}-]{1,60})(\s+\(?\p{Lu}|\s*$)/u;
const NO_NAME = new Set(['Uafklaret', 'Ukendt', 'Unknown', 'Incertae']);

export function classify(nameAt: (rank: HigherRank) => string | undefined): Taxon[] {
  const classification: Taxon[] = [];
  for (const rank of HIGHER_RANKS) {
    const text = nameAt(rank);
    if (!text) continue;
    const name = PLAIN_NAME.test(text) ? text : capitalize(NAME_BEFORE_AUTHOR.exec(text)?.[1]?.toLowerCase() ?? '');
    if (name && !NO_NAME.has(name)) classification.push({ name, rank });
  }
  return classification;
}

/** A rank that the new list leaves out is kept, unless the list has moved the species out from under it. */
export function combineClassifications(old: Taxon[], listed: Taxon[]): Taxon[] {
  if (old.every(({ rank }) => taxonAt(listed, rank))) return listed;
  return HIGHER_RANKS.flatMap((rank, index) => {
    const shared = HIGHER_RANKS.slice(index + 1, -1).filter((lower) => taxonAt(old, lower) && taxonAt(listed, lower));
    const holds = shared.length === 0 || shared.some((lower) => taxonAt(old, lower) === taxonAt(listed, lower));
    const name = taxonAt(listed, rank) ?? (holds ? taxonAt(old, rank) : undefined);
    return name ? { name, rank } : [];
  });
}

const BOTANY = new Set(['plants', 'mosses', 'algae', 'fungi', 'lichens']);

/** An animal and a plant may have the same name. */
export function mayBeSameTaxon(a: Taxon[], b: Taxon[]): boolean {
  if (a[0]?.name === b[0]?.name) return true;
  const [first, second] = [groupOf(a), groupOf(b)];
  return first === 'other' || second === 'other' || BOTANY.has(first) === BOTANY.has(second);
}

/** Gives a species that no list has placed the group of its family or genus, where all of those have the same. */
export function placeWithRelatives(records: SpeciesRecord[]): SpeciesRecord[] {
  const kinOf = ({ classification, scientificName }: SpeciesRecord) => [
    taxonAt(classification, 'family'),
    genusOf(scientificName),
  ];
  const unplaced = new Set(
    records.filter(({ classification }) => !taxonAt(classification, 'kingdom') && groupOf(classification) === 'other'),
  );
  if (unplaced.size === 0) return records;

  const groups = new Map<string | undefined, GroupId | null>([[undefined, null]]);
  for (const record of records.filter((record) => !unplaced.has(record)))
    for (const kin of kinOf(record))
      groups.set(kin, !groups.has(kin) || groups.get(kin) === record.groupId ? record.groupId : null);
  return records.map((record) =>
    unplaced.has(record)
      ? {
          ...record,
          groupId:
            kinOf(record)
              .map((kin) => groups.get(kin))
              .find(Boolean) ?? 'other',
        }
      : record,
  );
}
