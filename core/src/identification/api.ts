import * as v from 'valibot';
import { route } from '../api/route.ts';
import { IdParams, listOf, pageQuery } from '../api/schemas.ts';
import { Observation } from '../observations/observation.ts';
import { GroupId } from '../species/groups.ts';
import { Comment, Discussion, IdSuggestion, NewComment, NewSuggestion } from './discussion.ts';

export const REQUEST_ORDERS = ['newest', 'unanswered'] as const;
export type RequestOrder = (typeof REQUEST_ORDERS)[number];

const OpenRequest = v.object({
  find: Observation,
  suggestionCount: v.pipe(v.number(), v.description('Of those that you may see.')),
});
export type OpenRequest = v.InferOutput<typeof OpenRequest>;

export const identificationApi = {
  requests: route({
    method: 'GET',
    path: '/requests',
    summary: 'The open requests of other members: the newest first, or those with no suggestion, the oldest first',
    access: 'member',
    query: v.object({
      groupId: v.optional(GroupId),
      order: v.optional(v.picklist(REQUEST_ORDERS), 'newest'),
      ...pageQuery,
    }),
    response: listOf(OpenRequest),
  }),
  discussion: route({
    method: 'GET',
    path: '/observations/:id/discussion',
    summary: 'The suggestions and comments on a find. Of a hidden find, only your own thread with the owner',
    access: 'anyone',
    params: IdParams,
    response: Discussion,
  }),
  suggest: route({
    method: 'POST',
    path: '/observations/:id/suggestions',
    summary: 'Suggest a species for another member’s unreviewed find. It replaces your earlier suggestion',
    access: 'member',
    params: IdParams,
    body: NewSuggestion,
    response: IdSuggestion,
    creates: true,
  }),
  removeSuggestion: route({
    method: 'DELETE',
    path: '/suggestions/:id',
    summary: 'Withdraw your suggestion, or dismiss one as the owner or a reviewer',
    access: 'member',
    params: IdParams,
  }),
  comment: route({
    method: 'POST',
    path: '/observations/:id/comments',
    summary: 'Comment on a find',
    access: 'member',
    params: IdParams,
    body: NewComment,
    response: Comment,
    creates: true,
  }),
  removeComment: route({
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Delete your own comment',
    access: 'member',
    params: IdParams,
  }),
};
