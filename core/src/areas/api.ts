import * as v from 'valibot';
import { route } from '../api/route.ts';
import { listOf, numeric, Text, wholeNumber } from '../api/schemas.ts';
import { Latitude, Longitude } from '../observations/position.ts';
import { AREA_KINDS, AreaId, AreaOutline, AreaSummary, AreasAt } from './area.ts';

const PointQuery = v.object({ lat: numeric(Latitude), lon: numeric(Longitude) });

export const areasApi = {
  at: route({
    method: 'GET',
    path: '/areas/at',
    summary: 'The nature areas that hold a position, or else those near it',
    access: 'anyone',
    query: PointQuery,
    response: AreasAt,
  }),
  municipalityAt: route({
    method: 'GET',
    path: '/municipalities/at',
    summary: 'The municipality that holds a position',
    access: 'anyone',
    query: PointQuery,
    response: v.object({ municipality: v.nullable(AreaSummary) }),
  }),
  search: route({
    method: 'GET',
    path: '/areas/search',
    summary: 'Nature areas and municipalities by name, best first',
    access: 'anyone',
    query: v.object({
      q: v.optional(v.pipe(Text, v.maxLength(100, 'too_long')), ''),
      kind: v.optional(v.picklist(AREA_KINDS)),
      limit: v.optional(numeric(wholeNumber(1, 200)), 30),
    }),
    response: listOf(AreaSummary),
  }),
  outline: route({
    method: 'GET',
    path: '/areas/:id',
    summary: 'A nature area or municipality, with its outline',
    access: 'anyone',
    params: v.object({ id: AreaId }),
    response: AreaOutline,
  }),
};
