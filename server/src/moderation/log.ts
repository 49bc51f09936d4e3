import { randomUUID } from 'node:crypto';
import type { List } from '@feltbog/core/api/schemas';
import type { LogEntry, LoggedAction } from '@feltbog/core/moderation/log';
import { lookUpMembers } from '../accounts/public-names.ts';
import { flag, toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import { type PageQuery, pageByCreation } from '../http/paging.ts';

interface Deed {
  action: LoggedAction;
  /** Null for the command line. */
  actorId: string | null;
  /** The member whom it concerns. */
  memberId?: string | null;
  /** Every admin reads it, and it outlives accounts: no member's name, and nothing of a hidden find. */
  detail?: string;
}

export async function logAction(db: Db, deed: Deed) {
  await db
    .insertInto('loggedActions')
    .values({ id: randomUUID(), ...deed, byCommandLine: flag(deed.actorId === null), createdAt: Date.now() })
    .execute();
}

export async function pageOfLog(db: Db, page: PageQuery): Promise<List<LogEntry>> {
  const { items, nextCursor } = await pageByCreation(
    db.selectFrom('loggedActions').selectAll(),
    'loggedActions',
    'newest',
    page,
  );
  const named = await lookUpMembers(
    db,
    items.flatMap(({ actorId, memberId }) => [actorId, memberId]),
  );
  return {
    nextCursor,
    items: items.map(({ actorId, memberId, byCommandLine, createdAt, ...entry }) => ({
      ...entry,
      actor: named(actorId),
      byCommandLine: byCommandLine === 1,
      member: named(memberId),
      createdAt: toIso(createdAt),
    })),
  };
}
