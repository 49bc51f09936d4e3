import * as v from 'valibot';
import { route } from '../api/route.ts';
import { IdParams, listOf, pageQuery } from '../api/schemas.ts';
import { nearbyFilters } from '../nearby/api.ts';
import { ListedSpecies } from '../species/api.ts';
import { GroupId } from '../species/groups.ts';
import { SquareCode } from './grid.ts';
import { AtlasProject, ProjectFields } from './project.ts';

export const SQUARE_LISTS = ['seen', 'missing'] as const;
export type SquareList = (typeof SQUARE_LISTS)[number];

export const SquareSpecies = v.object({
  species: ListedSpecies,
  count: v.pipe(v.number(), v.description('Finds in the square, or for a missing species in those around it')),
  inSeason: v.pipe(v.boolean(), v.description('Whether any of those finds are from this time of year')),
});
export type SquareSpecies = v.InferOutput<typeof SquareSpecies>;

export const atlasApi = {
  species: route({
    method: 'GET',
    path: '/atlas/squares/:code/species',
    summary: 'The species seen in a square, or those missing there but seen in the squares around it',
    access: 'anyone',
    params: v.object({ code: SquareCode }),
    query: v.object({
      list: v.optional(v.picklist(SQUARE_LISTS), 'seen'),
      groupId: v.optional(GroupId),
      date: nearbyFilters.date,
      ...pageQuery,
    }),
    response: v.object({
      ...listOf(SquareSpecies).entries,
      totals: v.object({ seen: v.number(), missing: v.number() }),
    }),
  }),
  projects: route({
    method: 'GET',
    path: '/atlas/projects',
    summary: 'The active atlas projects',
    access: 'anyone',
    response: listOf(AtlasProject),
  }),
  allProjects: route({
    method: 'GET',
    path: '/admin/atlas-projects',
    summary: 'All atlas projects, active or not',
    access: 'admin',
    response: listOf(AtlasProject),
  }),
  saveProject: route({
    method: 'PUT',
    path: '/admin/atlas-projects/:id',
    summary: 'Add or change an atlas project',
    access: 'admin',
    params: IdParams,
    body: ProjectFields,
    response: AtlasProject,
  }),
  deleteProject: route({
    method: 'DELETE',
    path: '/admin/atlas-projects/:id',
    summary: 'Delete an atlas project',
    access: 'admin',
    params: IdParams,
  }),
};
