import { Problem } from '@feltbog/core/api/problem';
import { wholeList } from '@feltbog/core/api/schemas';
import { hidingApi } from '@feltbog/core/hiding/api';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { asExact, showObservation } from '../observations/visibility.ts';
import { liftHiding } from './lift.ts';
import { listSpecies, readSensitiveList, unlistSpecies } from './list-editing.ts';

export const hidingRoutes = (context: Context) => [
  handle(hidingApi.list, async () => wholeList(await readSensitiveList(context))),

  handle(hidingApi.add, async ({ viewer, body }) => {
    const species = (await context.catalog()).byId(body.speciesId);
    if (!species) throw new Problem('species_unknown', 'speciesId');
    return { newlyHidden: await listSpecies(context, viewer.id, species.scientificName) };
  }),

  handle(hidingApi.remove, ({ viewer, query }) => unlistSpecies(context, viewer.id, query.scientificName)),

  handle(hidingApi.lift, async ({ viewer, params, body }) =>
    asExact(await showObservation(context, await liftHiding(context, viewer, params.id, body.version), viewer)),
  ),
];
