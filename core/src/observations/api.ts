import * as v from 'valibot';
import { route } from '../api/route.ts';
import { IdParams, listOf, pageQuery, Uuid } from '../api/schemas.ts';
import { NewObservation, ObservationEdit } from './fields.ts';
import { ExactObservation, Observation } from './observation.ts';
import { LifeListEntry, OwnFindFilter, OwnFindPoint } from './own-finds.ts';

export const MAX_CHECKED_IDS = 200;

export const observationsApi = {
  create: route({
    method: 'POST',
    path: '/observations',
    summary: 'Report a find, with a species, or with a category and at least one photo',
    access: 'member',
    body: NewObservation,
    response: ExactObservation,
    creates: true,
  }),
  mine: route({
    method: 'GET',
    path: '/observations/mine',
    summary: 'Your own finds, the latest report first',
    access: 'member',
    query: v.object({ ...OwnFindFilter.entries, ...pageQuery }),
    response: listOf(ExactObservation),
  }),
  minePoints: route({
    method: 'GET',
    path: '/observations/mine/points',
    summary: 'Where your own finds are, the latest report first, 10,000 to a page',
    access: 'member',
    query: v.object({ ...OwnFindFilter.entries, cursor: pageQuery.cursor }),
    response: listOf(OwnFindPoint),
  }),
  lifeList: route({
    method: 'GET',
    path: '/observations/mine/species',
    summary: 'Every species that you have found, the latest newcomer first. Rejected finds do not count',
    access: 'member',
    response: listOf(LifeListEntry),
  }),
  check: route({
    method: 'POST',
    path: '/observations/mine/check',
    summary: 'Which of the finds that a device holds are deleted, and which are unknown here, as after a restore',
    access: 'member',
    body: v.object({ ids: v.pipe(v.array(Uuid), v.minLength(1), v.maxLength(MAX_CHECKED_IDS)) }),
    response: v.object({ deleted: v.array(v.string()), unknown: v.array(v.string()) }),
  }),
  get: route({
    method: 'GET',
    path: '/observations/:id',
    summary: 'As much of a find as you may see',
    access: 'anyone',
    params: IdParams,
    response: Observation,
  }),
  edit: route({
    method: 'PATCH',
    path: '/observations/:id',
    summary: 'Change your own find. Send only what changed; 409 if the version is stale',
    access: 'member',
    params: IdParams,
    body: ObservationEdit,
    response: ExactObservation,
  }),
  remove: route({
    method: 'DELETE',
    path: '/observations/:id',
    summary: 'Delete your own find and its photos. Its id can never be used again',
    access: 'member',
    params: IdParams,
  }),
};
