import * as v from 'valibot';
import { route } from '../api/route.ts';
import { listOf, numeric, Text, wholeNumber } from '../api/schemas.ts';
import { GroupId, SpeciesGroup } from './groups.ts';
import { SpeciesSummary } from './species.ts';

export const MAX_SEARCH_LENGTH = 100;

export const ListedSpecies = v.object({
  ...SpeciesSummary.entries,
  thumbnailId: v.optional(v.pipe(v.string(), v.description('A photo id'))),
});
export type ListedSpecies = v.InferOutput<typeof ListedSpecies>;

const choice = { groupId: v.optional(GroupId), limit: v.optional(numeric(wholeNumber(1, 100)), 30) };

export const speciesApi = {
  groups: route({
    method: 'GET',
    path: '/groups',
    summary: 'Species groups and categories',
    access: 'anyone',
    response: listOf(SpeciesGroup),
  }),
  search: route({
    method: 'GET',
    path: '/species/search',
    summary: 'Species by Danish name, scientific name or synonym: an exact name first, then the most reported',
    access: 'anyone',
    query: v.object({ q: v.pipe(Text, v.maxLength(MAX_SEARCH_LENGTH, 'too_long')), ...choice }),
    response: listOf(ListedSpecies),
  }),
  mostReported: route({
    method: 'GET',
    path: '/species/most-reported',
    summary: 'The species with the most finds',
    access: 'anyone',
    query: v.object(choice),
    response: listOf(ListedSpecies),
  }),
};
