import type { NoticeKind } from '@feltbog/core/inbox/notice';
import type { Flag, Instant } from '../database/columns.ts';

export interface NoticeRow {
  id: string;
  recipientId: string;
  /** Orders one inbox. A time would, as a cursor, tell when the observer of a hidden find was active. */
  number: number;
  kind: NoticeKind;
  observationId: string | null;
  actorId: string | null;
  suggestionId: string | null;
  commentId: string | null;
  reason: string | null;
  unread: Flag;
  createdAt: Instant;
}

export interface InboxTables {
  notices: NoticeRow;
}
