import * as v from 'valibot';
import { route } from '../api/route.ts';
import { IdParams, listOf, Text } from '../api/schemas.ts';
import { SeenVersion } from '../observations/fields.ts';
import { ExactObservation } from '../observations/observation.ts';
import { SpeciesId, SpeciesSummary } from '../species/species.ts';

export const SensitiveSpecies = v.object({
  scientificName: v.string(),
  species: v.pipe(v.nullable(SpeciesSummary), v.description('Null while no single species has the name')),
  seeded: v.pipe(v.boolean(), v.description("Feltbog's own choice, as opposed to the operator's")),
});
export type SensitiveSpecies = v.InferOutput<typeof SensitiveSpecies>;

export const hidingApi = {
  list: route({
    method: 'GET',
    path: '/admin/sensitive-species',
    summary: 'The species whose finds are hidden',
    access: 'admin',
    response: listOf(SensitiveSpecies),
  }),
  add: route({
    method: 'POST',
    path: '/admin/sensitive-species',
    summary: 'Put a species on the sensitive list, and hide its finds',
    access: 'admin',
    body: v.object({ speciesId: SpeciesId }),
    response: v.object({ newlyHidden: v.number() }),
  }),
  remove: route({
    method: 'DELETE',
    path: '/admin/sensitive-species',
    summary: 'Take a name off the sensitive list. Finds that are hidden stay so',
    access: 'admin',
    query: v.object({ scientificName: v.pipe(Text, v.maxLength(300, 'too_long')) }),
  }),
  lift: route({
    method: 'POST',
    path: '/observations/:id/unhide',
    summary: "Show a hidden find's place to everyone, as its owner or a reviewer. Refused while it is sensitive",
    access: 'member',
    params: IdParams,
    body: v.object({ version: SeenVersion }),
    response: ExactObservation,
  }),
};
