import * as v from 'valibot';
import { route } from '../api/route.ts';
import { CalendarDate, listOf, numeric, pageQuery, wholeNumber } from '../api/schemas.ts';
import { Observation } from '../observations/observation.ts';
import { Latitude, Longitude } from '../observations/position.ts';
import { ListedSpecies } from '../species/api.ts';
import { GroupId } from '../species/groups.ts';
import { boundsQuery, Spot } from './spots.ts';

export const RADIUS_M = { min: 100, max: 5000, step: 100 };
export const DAYS = { min: 0, max: 30, step: 1 };

export const nearbyFilters = {
  radiusM: v.optional(numeric(wholeNumber(RADIUS_M.min, RADIUS_M.max, 'radius_out_of_range')), 1000),
  days: v.optional(numeric(wholeNumber(DAYS.min, DAYS.max, 'days_out_of_range')), 14),
  groupId: v.optional(GroupId),
  date: v.optional(v.pipe(CalendarDate, v.description('The time of year to look at. By default today in Denmark'))),
};

const NearbyQuery = v.object({ lat: numeric(Latitude), lon: numeric(Longitude), ...nearbyFilters });
export type NearbyQuery = v.InferOutput<typeof NearbyQuery>;

export const NearbySpecies = v.object({
  species: ListedSpecies,
  count: v.pipe(v.number(), v.description('Finds, not individuals')),
  latestDate: v.pipe(v.string(), v.description('YYYY-MM-DD')),
  isNewToYou: v.optional(v.pipe(v.boolean(), v.description('For a member: you have never reported it'))),
});
export type NearbySpecies = v.InferOutput<typeof NearbySpecies>;

export const nearbyApi = {
  species: route({
    method: 'GET',
    path: '/observations/nearby',
    summary: 'The species found within a radius, around a date in any year. Most finds first',
    access: 'anyone',
    query: v.object({ ...NearbyQuery.entries, ...pageQuery, limit: v.optional(pageQuery.limit.wrapped, 200) }),
    response: v.object({ ...listOf(NearbySpecies).entries, speciesCount: v.number(), findCount: v.number() }),
  }),
  map: route({
    method: 'GET',
    path: '/observations/nearby/map',
    summary: 'The same finds, counted on a grid that is finer the smaller the bounds',
    access: 'anyone',
    query: v.object({ ...NearbyQuery.entries, ...boundsQuery }),
    response: listOf(Spot),
  }),
  finds: route({
    method: 'GET',
    path: '/observations/nearby/finds',
    summary: 'The same finds one by one, the latest first',
    access: 'anyone',
    query: v.object({ ...NearbyQuery.entries, ...boundsQuery, ...pageQuery }),
    response: listOf(Observation),
  }),
};
