import type { Taxon } from '@feltbog/core/species/species';
import type { Flag } from '../database/columns.ts';
import type { Description, SpeciesRecord } from './record.ts';

/** What a list says about one species. What it leaves out, it has no opinion on. */
export interface ListedSpecies {
  sourceId?: string;
  scientificName: string;
  rank: string;
  classification: Taxon[];
  /** Names that the list says are this species. A species that has one as its name is merged into this one. */
  synonyms: string[];
  /** Names that may be this species. They can find it, but merge nothing. */
  aliases: string[];
  /** The preferred one first. */
  danishNames: string[];
  description?: Description;
  redList?: string;
  isProtected?: Flag;
  isInvasive?: Flag;
}

export interface SpeciesList {
  /** The same for each release of a list. Ids are only unique within one source. */
  source: string;
  /** The national checklist has the last word on names. */
  isNational: boolean;
  species: ListedSpecies[];
  /** The rows that gave no species, by reason. */
  skipped: Map<string, number>;
}

export const NATIONAL_SOURCE = 'national';
/** Species that came with imported finds. They do not count as a loaded list. */
export const FINDS_SOURCE = 'imported finds';

/** No other list changes what the national checklist has said of a species. */
export const isSettled = ({ sourceIds }: SpeciesRecord, source: string) =>
  source !== NATIONAL_SOURCE && NATIONAL_SOURCE in sourceIds;
