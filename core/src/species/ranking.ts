import type { SpeciesSummary } from './species.ts';
import { FIRST_IMPORTED_SPECIES_ID } from './starter.ts';

/** Orders species by how likely someone is to be looking for them. */
export function rankSpecies<Species extends SpeciesSummary>(
  species: Species[],
  findCount: (id: string) => number = () => 0,
): Species[] {
  return species
    .map((one) => ({
      one,
      finds: findCount(one.id),
      familiar: Number(Number(one.id) < FIRST_IMPORTED_SPECIES_ID) + Number(one.danishName !== null),
      length: (one.danishName ?? one.scientificName).length,
    }))
    .sort(
      (a, b) =>
        b.finds - a.finds || b.familiar - a.familiar || a.length - b.length || Number(a.one.id) - Number(b.one.id),
    )
    .map(({ one }) => one);
}
