import { identificationApi } from '@feltbog/core/identification/api';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { requireVisible } from '../observations/visibility.ts';
import { spend } from '../operations/allowances.ts';
import { addComment, removeComment } from './comments.ts';
import { readDiscussion } from './discussion.ts';
import { pageOfRequests } from './requests.ts';
import { removeSuggestion, suggestSpecies } from './suggestions.ts';

export const identificationRoutes = (context: Context) => [
  handle(identificationApi.requests, ({ viewer, query }) => pageOfRequests(context, viewer, query)),

  handle(identificationApi.discussion, async ({ viewer, params }) =>
    readDiscussion(context.db, await context.catalog(), await requireVisible(context.db, params.id, viewer), viewer),
  ),

  handle(identificationApi.suggest, async ({ viewer, params, body }) => {
    await spend(context, { postsPerMember: viewer.id });
    return suggestSpecies(context, viewer, params.id, body);
  }),

  handle(identificationApi.removeSuggestion, ({ viewer, params }) => removeSuggestion(context.db, viewer, params.id)),

  handle(identificationApi.comment, async ({ viewer, params, body }) => {
    await spend(context, { postsPerMember: viewer.id });
    return addComment(context, viewer, params.id, body);
  }),

  handle(identificationApi.removeComment, ({ viewer, params }) => removeComment(context.db, viewer, params.id)),
];
