import * as v from 'valibot';
import { route } from '../api/route.ts';
import { listOf, pageQuery } from '../api/schemas.ts';
import { boundsQuery, Spot } from '../nearby/spots.ts';
import { Observation } from '../observations/observation.ts';
import { SpeciesId } from '../species/species.ts';
import { SpeciesPage } from './species-page.ts';

const params = v.object({ id: SpeciesId });

export const speciesPagesApi = {
  get: route({
    method: 'GET',
    path: '/species/:id',
    summary: 'A species with its description, photos and season. A merged id gives the species that took over',
    access: 'anyone',
    params,
    response: SpeciesPage,
  }),
  map: route({
    method: 'GET',
    path: '/species/:id/map',
    summary: 'Its finds with a public point, counted on a grid that is finer the smaller the bounds',
    access: 'anyone',
    params,
    query: v.object(boundsQuery),
    response: listOf(Spot),
  }),
  finds: route({
    method: 'GET',
    path: '/species/:id/finds',
    summary: 'The same finds one by one, the latest first',
    access: 'anyone',
    params,
    query: v.object({ ...boundsQuery, ...pageQuery }),
    response: listOf(Observation),
  }),
};
