import * as v from 'valibot';
import { Text } from '../api/schemas.ts';
import { GroupId } from './groups.ts';

export const SpeciesId = v.pipe(Text, v.nonEmpty('species_required'), v.maxLength(40, 'species_unknown'));

export const SpeciesSummary = v.object({
  id: v.string(),
  scientificName: v.string(),
  danishName: v.nullable(v.string()),
  groupId: GroupId,
});
export type SpeciesSummary = v.InferOutput<typeof SpeciesSummary>;

export interface NamedSpecies extends SpeciesSummary {
  /** Other names, scientific or Danish, that lead to this species. */
  synonyms: string[];
}

/** One step of a classification, which runs from the kingdom down. */
export interface Taxon {
  name: string;
  rank: string;
}

export const summarize = ({ id, scientificName, danishName, groupId }: SpeciesSummary): SpeciesSummary => ({
  id,
  scientificName,
  danishName,
  groupId,
});
