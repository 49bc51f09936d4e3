import * as v from 'valibot';
import { route } from '../api/route.ts';
import { IdParams, listOf, numeric, Uuid, wholeNumber } from '../api/schemas.ts';
import { Count, LIFE_STAGES, MAX_PHOTOS, ObservedAt } from '../observations/fields.ts';
import { AccuracyM, Latitude, Longitude } from '../observations/position.ts';
import { SpeciesId } from '../species/species.ts';
import { Doubt } from './doubt.ts';

export const DraftQuery = v.object({
  speciesId: SpeciesId,
  observedAt: ObservedAt,
  lat: numeric(Latitude),
  lon: numeric(Longitude),
  accuracyM: v.optional(numeric(AccuracyM), 0),
  count: v.optional(numeric(Count), 1),
  lifeStage: v.optional(v.picklist(LIFE_STAGES)),
  photoCount: v.optional(numeric(wholeNumber(0, MAX_PHOTOS)), 0),
  findId: v.optional(v.pipe(Uuid, v.description('The find being edited, which is no duplicate of itself'))),
});

export const plausibilityApi = {
  ofDraft: route({
    method: 'GET',
    path: '/plausibility',
    summary: 'Reasons to doubt a find that you are about to report',
    access: 'member',
    query: DraftQuery,
    response: listOf(Doubt),
  }),
  ofFind: route({
    method: 'GET',
    path: '/observations/:id/doubts',
    summary: 'Reasons to doubt a find, for its owner and for reviewers',
    access: 'member',
    params: IdParams,
    response: listOf(Doubt),
  }),
};
