import type { Localized } from '@feltbog/core/language';
import type { Taxon } from '@feltbog/core/species/species';
import type { SpeciesRow } from './tables.ts';

export interface Description extends Partial<Localized> {
  source: string;
  modelWritten: boolean;
}

interface JsonFields {
  /** The species' id in each list that has named it. */
  sourceIds: Record<string, string>;
  synonyms: string[];
  danishSynonyms: string[];
  classification: Taxon[];
  description: Description | null;
}

export type SpeciesRecord = Omit<SpeciesRow, 'generation' | keyof JsonFields> & JsonFields;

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
