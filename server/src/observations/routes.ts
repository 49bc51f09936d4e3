import { observationsApi } from '@feltbog/core/observations/api';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { readCursor } from '../http/paging.ts';
import { createObservation } from './create.ts';
import { deleteObservation } from './delete.ts';
import { editObservation } from './edit.ts';
import { pageOfOwnObservations } from './queries.ts';
import { asExact, requireVisible, showObservation, showObservations } from './visibility.ts';

export const observationRoutes = (context: Context) => [
  handle(observationsApi.create, async ({ viewer, body }) => {
    const { created, find } = await createObservation(context, viewer, body);
    return { created, value: asExact(await showObservation(context, find, viewer)) };
  }),

  handle(observationsApi.mine, async ({ viewer, query }) => {
    const { items, nextCursor } = await pageOfOwnObservations(
      context.db,
      viewer.id,
      query.limit,
      readCursor(query.cursor),
    );
    return { items: (await showObservations(context, items, viewer)).map(asExact), nextCursor };
  }),

  handle(observationsApi.get, async ({ viewer, params }) =>
    showObservation(context, await requireVisible(context.db, params.id, viewer), viewer),
  ),

  handle(observationsApi.edit, async ({ viewer, params, body }) =>
    asExact(await showObservation(context, await editObservation(context, viewer, params.id, body), viewer)),
  ),

  handle(observationsApi.remove, ({ viewer, params }) => deleteObservation(context, viewer, params.id)),
];
