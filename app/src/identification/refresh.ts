import { identificationApi } from '@feltbog/core/identification/api';
import { inboxApi } from '@feltbog/core/inbox/api';
import { observationsApi } from '@feltbog/core/observations/api';
import { refreshRoutes } from '../api/queries.ts';

/** Reads again all that shows what members have said. The find is among it, since a suggestion can hide it. */
export const refreshDiscussions = () =>
  refreshRoutes(
    identificationApi.discussion,
    identificationApi.requests,
    observationsApi.get,
    inboxApi.list,
    inboxApi.unread,
  );
