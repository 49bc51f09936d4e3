import type { Language } from '@feltbog/core/language';
import type { Observation } from '@feltbog/core/observations/observation';
import { groupName } from '@feltbog/core/species/groups';
import { speciesLabel } from './SpeciesName.tsx';

/** What a find is called: by its species, or else by its category. */
export const identityLabel = (
  { species, categoryGroupId }: Pick<Observation, 'species' | 'categoryGroupId'>,
  language: Language,
) => (species ? speciesLabel(species) : groupName(categoryGroupId)[language]);
