import { Problem } from '@feltbog/core/api/problem';
import type { ObservationChanges } from '@feltbog/core/observations/fields';
import { FIRST_IMPORTED_SPECIES_ID } from '@feltbog/core/species/starter';
import type { Catalog } from '../species/catalog.ts';
import type { ObservationRow } from './tables.ts';

type Identity = Pick<ObservationRow, 'speciesId' | 'groupId'>;

/** After a restore, an imported id that a device still holds may have gone to another species. So the name decides. */
function resolveSpecies(catalog: Catalog, id: string, scientificName?: string) {
  const species = catalog.byId(id);
  if (!scientificName || (species && catalog.allByName(scientificName).includes(species))) return species;
  return catalog.byName(scientificName) ?? (Number(id) < FIRST_IMPORTED_SPECIES_ID ? species : undefined);
}

/** What a find is said to be, after a report or an edit. A species decides the group. */
export function identityAfter(
  catalog: Catalog,
  { speciesId, scientificName, categoryGroupId }: ObservationChanges,
  before?: Identity,
): Identity {
  if (speciesId) {
    const species = resolveSpecies(catalog, speciesId, scientificName);
    if (!species) throw new Problem('species_unknown', 'speciesId');
    return { speciesId: Number(species.id), groupId: species.groupId };
  }
  if (speciesId === undefined && before?.speciesId) return { speciesId: before.speciesId, groupId: before.groupId };
  const groupId = categoryGroupId ?? before?.groupId;
  if (!groupId) throw new Problem('species_required', 'speciesId');
  return { speciesId: null, groupId };
}

export function requireEvidence({ speciesId }: Identity, photoIds: string[]) {
  if (speciesId === null && photoIds.length === 0) throw new Problem('photo_required', 'photoIds');
}
