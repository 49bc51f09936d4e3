import type { FlagReason } from '@feltbog/core/moderation/flag';
import type { LoggedAction } from '@feltbog/core/moderation/log';
import type { Flag, Instant } from '../database/columns.ts';

/** An open flag. It concerns the find itself unless it names a suggestion or a comment. */
export interface FlagRow {
  id: string;
  observationId: string;
  suggestionId: string | null;
  commentId: string | null;
  reporterId: string | null;
  reason: FlagReason;
  explanation: string | null;
  createdAt: Instant;
}

export interface LoggedActionRow {
  id: string;
  action: LoggedAction;
  actorId: string | null;
  byCommandLine: Flag;
  memberId: string | null;
  detail: string | null;
  createdAt: Instant;
}

export interface ModerationTables {
  flags: FlagRow;
  blocks: { blockerId: string; blockedId: string };
  loggedActions: LoggedActionRow;
}
