import type { GroupId } from '@feltbog/core/species/groups';
import type { Flag } from '../database/columns.ts';

/** One species in one generation of the list. The `species` revision names the generation in force. */
export interface SpeciesRow {
  generation: number;
  id: number;
  scientificName: string;
  danishName: string | null;
  groupId: GroupId;
  rank: string;
  mergedInto: number | null;
  redList: string | null;
  isProtected: Flag | null;
  isInvasive: Flag | null;
  taxonKey: string | null;
  // The rest is JSON, shaped as in SpeciesRecord.
  sourceIds: string;
  synonyms: string;
  danishSynonyms: string;
  classification: string;
  description: string | null;
}

export interface SpeciesTables {
  species: SpeciesRow;
}
