import * as v from 'valibot';
import { route } from '../api/route.ts';
import { listOf, pageQuery } from '../api/schemas.ts';
import { Observation } from '../observations/observation.ts';
import { SpeciesSummary } from '../species/species.ts';
import { FindFilter } from './filter.ts';
import { EXPORT_FORMATS, MEDIA_TYPES } from './formats.ts';

export const MAX_MAPPED_FINDS = 10_000;

export const FindsOverview = v.object({
  count: v.pipe(v.number(), v.description(`How many finds are on the map: the newest ${MAX_MAPPED_FINDS} at most.`)),
  hasMore: v.boolean(),
  points: v.array(
    v.object({
      lat: v.number(),
      lon: v.number(),
      count: v.number(),
      findId: v.pipe(v.string(), v.description('The newest find at this point.')),
    }),
  ),
  squares: v.pipe(
    v.array(v.object({ atlasSquare: v.string(), count: v.number() })),
    v.description('The finds whose point the viewer may not see.'),
  ),
  species: v.pipe(v.nullable(SpeciesSummary), v.description('The one that the filter names.')),
});
export type FindsOverview = v.InferOutput<typeof FindsOverview>;

export const exportsApi = {
  finds: route({
    method: 'GET',
    path: '/finds',
    summary: 'The finds that match a filter, newest day first',
    access: 'anyone',
    query: v.object({ ...FindFilter.entries, ...pageQuery }),
    response: listOf(Observation),
  }),
  overview: route({
    method: 'GET',
    path: '/finds/overview',
    summary: 'Where the finds that match a filter lie, for a map',
    access: 'anyone',
    query: FindFilter,
    response: FindsOverview,
  }),
  download: route({
    method: 'GET',
    path: '/finds/export',
    summary: 'The finds that match a filter, as a file. Exports with exact places are logged',
    access: 'anyone',
    query: v.object({ format: v.picklist(EXPORT_FORMATS), ...FindFilter.entries }),
    download: 'application/octet-stream',
  }),
  gbifArchive: route({
    method: 'GET',
    path: '/gbif/dwca.zip',
    summary: 'The approved finds reported here, as a Darwin Core Archive for GBIF to harvest',
    access: 'anyone',
    download: MEDIA_TYPES.zip,
  }),
};
