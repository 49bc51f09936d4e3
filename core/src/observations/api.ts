import * as v from 'valibot';
import { route } from '../api/route.ts';
import { IdParams, listOf, pageQuery } from '../api/schemas.ts';
import { NewObservation, ObservationEdit } from './fields.ts';
import { ExactObservation, Observation } from './observation.ts';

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
    query: v.object(pageQuery),
    response: listOf(ExactObservation),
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
