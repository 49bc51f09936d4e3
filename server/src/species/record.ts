import type { Localized } from '@feltbog/core/language';
import type { Taxon } from '@feltbog/core/species/species';
import type { SpeciesRow } from './tables.ts';

export interface Description extends Partial<Localized> {
  source: string;
  modelWritten: boolean;
}

/** How a list last named a species. */
interface Listing {
  id?: string;
  scientificName: string;
  danishName?: string;
}

interface JsonFields {
  /** By the source of each list that has named it. */
  sourceIds: Record<string, Listing>;
  synonyms: string[];
  danishSynonyms: string[];
  classification: Taxon[];
  description: Description | null;
}

export type SpeciesRecord = Omit<SpeciesRow, 'generation' | keyof JsonFields> & JsonFields;

export const blankRecord = (id: number, scientificName: string): SpeciesRecord => ({
  id,
  scientificName,
  danishName: null,
  groupId: 'other',
  rank: 'species',
  mergedInto: null,
  redList: null,
  isProtected: null,
  isInvasive: null,
  taxonKey: null,
  sourceIds: {},
  synonyms: [],
  danishSynonyms: [],
  classification: [],
  description: null,
});

export function toRecord({ generation: _, ...row }: SpeciesRow): SpeciesRecord {
  return {
    ...row,
    sourceIds: JSON.parse(row.sourceIds),
    synonyms: JSON.parse(row.synonyms),
    danishSynonyms: JSON.parse(row.danishSynonyms),
    classification: JSON.parse(row.classification),
    description: row.description && JSON.parse(row.description),
  };
}

export function toRow(record: SpeciesRecord, generation: number): SpeciesRow {
  return {
    ...record,
    generation,
    sourceIds: JSON.stringify(record.sourceIds),
    synonyms: JSON.stringify(record.synonyms),
    danishSynonyms: JSON.stringify(record.danishSynonyms),
    classification: JSON.stringify(record.classification),
    description: record.description && JSON.stringify(record.description),
  };
}
