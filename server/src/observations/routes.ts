import { wholeList } from '@feltbog/core/api/schemas';
import { observationsApi } from '@feltbog/core/observations/api';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { createObservation } from './create.ts';
import { deleteObservation } from './delete.ts';
import { checkOwnFinds } from './device-check.ts';
import { editObservation } from './edit.ts';
import { lifeList } from './life-list.ts';
import { pageOfOwnFinds, pageOfOwnPoints } from './own-finds.ts';
import { asExact, requireVisible, showObservation, showObservations } from './visibility.ts';

export const observationsRoutes = (context: Context) => [
  handle(observationsApi.create, async ({ viewer, body }) => {
    const { created, find } = await createObservation(context, viewer, body);
    return { created, value: asExact(await showObservation(context, find, viewer)) };
  }),

  handle(observationsApi.mine, async ({ viewer, query }) => {
    const { items, nextCursor } = await pageOfOwnFinds(context, viewer.id, query);
    return { items: (await showObservations(context, items, viewer)).map(asExact), nextCursor };
  }),

  handle(observationsApi.minePoints, ({ viewer, query }) => pageOfOwnPoints(context, viewer.id, query)),

  handle(observationsApi.lifeList, async ({ viewer }) => wholeList(await lifeList(context, viewer.id))),

  handle(observationsApi.check, ({ viewer, body }) => checkOwnFinds(context.db, viewer.id, body.ids)),

  handle(observationsApi.get, async ({ viewer, params }) =>
    showObservation(context, await requireVisible(context.db, params.id, viewer), viewer),
  ),

  handle(observationsApi.edit, async ({ viewer, params, body }) =>
    asExact(await showObservation(context, await editObservation(context, viewer, params.id, body), viewer)),
  ),

  handle(observationsApi.remove, ({ viewer, params }) => deleteObservation(context, viewer, params.id)),
];
