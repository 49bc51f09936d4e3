import { wholeList } from '@feltbog/core/api/schemas';
import { moderationApi } from '@feltbog/core/moderation/api';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { spend } from '../operations/allowances.ts';
import { blockedMembers, blockMember, unblockMember } from './blocks.ts';
import { pageOfFlags } from './flag-list.ts';
import { flagContent, resolveFlag } from './flags.ts';
import { pageOfLog } from './log.ts';
import { pageOfMembers } from './member-list.ts';
import { setRole, setSuspended } from './members.ts';

export const moderationRoutes = (context: Context) => [
  handle(moderationApi.flag, async ({ viewer, params, body }) => {
    await spend(context, { postsPerMember: viewer.id });
    return flagContent(context, viewer, params.id, body);
  }),

  handle(moderationApi.blocked, async ({ viewer }) => wholeList(await blockedMembers(context.db, viewer.id))),

  handle(moderationApi.block, ({ viewer, params }) => blockMember(context.db, viewer.id, params.id)),

  handle(moderationApi.unblock, ({ viewer, params }) => unblockMember(context.db, viewer.id, params.id)),

  handle(moderationApi.flags, ({ viewer, query }) => pageOfFlags(context, viewer, query)),

  handle(moderationApi.resolveFlag, ({ viewer, params, body }) =>
    resolveFlag(context, viewer, params.id, body.decision),
  ),

  handle(moderationApi.members, ({ query }) => pageOfMembers(context.reader, query)),

  handle(moderationApi.setSuspended, ({ viewer, params, body }) =>
    setSuspended(context.db, viewer.id, params.id, body.suspended),
  ),

  handle(moderationApi.setRole, ({ viewer, params, body }) =>
    setRole(context.db, viewer.id, params.id, params.role, body.granted),
  ),

  handle(moderationApi.log, ({ query }) => pageOfLog(context.db, query)),
];
