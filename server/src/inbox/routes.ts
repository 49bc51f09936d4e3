import { inboxApi } from '@feltbog/core/inbox/api';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { countUnread, markRead, pageOfNotices } from './inbox.ts';

export const inboxRoutes = (context: Context) => [
  handle(inboxApi.list, ({ viewer, query }) => pageOfNotices(context, viewer, query)),

  handle(inboxApi.unread, async ({ viewer }) => ({ count: await countUnread(context.db, viewer) })),

  handle(inboxApi.markRead, ({ viewer, body }) => markRead(context.db, viewer, body.through)),
];
