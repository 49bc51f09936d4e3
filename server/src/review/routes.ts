import { Problem } from '@feltbog/core/api/problem';
import { wholeList } from '@feltbog/core/api/schemas';
import { reviewApi } from '@feltbog/core/review/api';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { asExact, requireVisible, showObservation } from '../observations/visibility.ts';
import { assessLatest } from './assessing.ts';
import { cardsOf } from './cards.ts';
import { decide, outcomesOf, undoDecision } from './decisions.ts';
import { historyOf } from './history.ts';
import { countQueue, pageOfQueue } from './queue.ts';
import { findAssessed } from './queue-columns.ts';

export const reviewRoutes = (context: Context) => [
  handle(reviewApi.queue, async ({ viewer, query }) => {
    await assessLatest(context);
    const { items, nextCursor } = await pageOfQueue(context, viewer.id, query);
    return { items: await cardsOf(context, items, viewer), nextCursor };
  }),

  handle(reviewApi.count, async ({ viewer, query }) => {
    await assessLatest(context);
    return { count: await countQueue(context, viewer.id, query) };
  }),

  handle(reviewApi.card, async ({ viewer, params }) => {
    const [card] = await cardsOf(context, await findAssessed(context.db, [params.id]), viewer);
    if (!card) throw new Problem('not_found');
    return card;
  }),

  handle(reviewApi.decide, async ({ viewer, params, body }) =>
    asExact(await showObservation(context, await decide(context, viewer, params.id, body), viewer)),
  ),

  handle(reviewApi.approveMany, async ({ viewer, body }) =>
    wholeList(
      await outcomesOf(body.finds, ({ id, version }) => decide(context, viewer, id, { version, status: 'approved' })),
    ),
  ),

  handle(reviewApi.undo, async ({ viewer, body }) =>
    wholeList(await outcomesOf(body.finds, (find) => undoDecision(context, viewer, find))),
  ),

  handle(reviewApi.history, async ({ viewer, params }) =>
    wholeList(await historyOf(context, await requireVisible(context.db, params.id, viewer), viewer)),
  ),
];
