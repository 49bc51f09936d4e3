import { exportsApi } from '@feltbog/core/exports/api';
import type { FindFilter } from '@feltbog/core/exports/filter';
import type { Context } from '../context.ts';
import { handle, type Viewer } from '../http/endpoint.ts';
import { createDownloads } from './downloads.ts';
import { overviewOfFinds, pageOfFinds } from './listing.ts';
import { getsExactPlaces, selectFinds } from './selection.ts';

export function exportsRoutes(context: Context) {
  const send = createDownloads(context);
  const select = (viewer: Viewer, filter: FindFilter) => selectFinds(context, filter, getsExactPlaces(viewer, filter));
  return [
    handle(exportsApi.finds, async ({ viewer, query: { limit, cursor, ...filter } }) =>
      pageOfFinds(context, await select(viewer, filter), { limit, cursor }),
    ),

    handle(exportsApi.overview, async ({ viewer, query }) => overviewOfFinds(context, await select(viewer, query))),

    handle(exportsApi.download, async ({ viewer, reply, query: { format, ...filter } }) =>
      send(reply, { format, selection: await select(viewer, filter), actorId: viewer?.id ?? null }),
    ),

    handle(exportsApi.gbifArchive, async ({ reply }) =>
      send(reply, {
        format: 'zip',
        selection: await select(null, { status: 'approved', origin: 'own' }),
        actorId: null,
      }),
    ),
  ];
}
