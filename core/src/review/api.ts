import * as v from 'valibot';
import { route } from '../api/route.ts';
import { IdParams, listOf, pageQuery } from '../api/schemas.ts';
import { ExactObservation } from '../observations/observation.ts';
import { Decision, FindVersions, Outcome } from './decision.ts';
import { HistoryEntry } from './history.ts';
import { MAX_COUNTED_FINDS, QueueFilter, QueueOrder, ReviewCard } from './queue.ts';

export const reviewApi = {
  queue: route({
    method: 'GET',
    path: '/review',
    summary: "Other members' finds that await a decision: the most doubtful first, or the oldest report",
    access: 'reviewer',
    query: v.object({ ...QueueFilter.entries, order: v.optional(QueueOrder, 'doubt'), ...pageQuery }),
    response: listOf(ReviewCard),
  }),
  count: route({
    method: 'GET',
    path: '/review/count',
    summary: `How many finds await you, counted up to ${MAX_COUNTED_FINDS}`,
    access: 'reviewer',
    query: QueueFilter,
    response: v.object({ count: v.number() }),
  }),
  card: route({
    method: 'GET',
    path: '/review/:id',
    summary: 'One find with its doubts and its earlier decision',
    access: 'reviewer',
    params: IdParams,
    response: ReviewCard,
  }),
  decide: route({
    method: 'PUT',
    path: '/review/:id',
    summary: "Approve another member's find, or reject it with a reason; 409 if it has changed since you saw it",
    access: 'reviewer',
    params: IdParams,
    body: Decision,
    response: ExactObservation,
  }),
  approveMany: route({
    method: 'POST',
    path: '/review/approvals',
    summary: 'Approve several finds. One that is refused does not stop the rest',
    access: 'reviewer',
    body: FindVersions,
    response: listOf(Outcome),
  }),
  undo: route({
    method: 'POST',
    path: '/review/undo',
    summary: 'Take back your own decisions, each named by the version that it made',
    access: 'reviewer',
    body: FindVersions,
    response: listOf(Outcome),
  }),
  history: route({
    method: 'GET',
    path: '/observations/:id/history',
    summary: "As much of a find's history as you may see, the latest first",
    access: 'anyone',
    params: IdParams,
    response: listOf(HistoryEntry),
  }),
};
