import * as v from 'valibot';
import { route } from '../api/route.ts';
import { listOf, numeric, Text, wholeNumber } from '../api/schemas.ts';
import { GroupId, SpeciesGroup } from './groups.ts';
import { SpeciesSummary } from './species.ts';

export const MAX_SEARCH_LENGTH = 100;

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
    summary: 'Species by Danish name, scientific name or synonym, best first',
    access: 'anyone',
    query: v.object({
      q: v.pipe(Text, v.maxLength(MAX_SEARCH_LENGTH, 'too_long')),
      groupId: v.optional(GroupId),
      limit: v.optional(numeric(wholeNumber(1, 100)), 30),
    }),
    response: listOf(SpeciesSummary),
  }),
};
