import { randomUUID } from 'node:crypto';
import type { LoggedAction } from '@feltbog/core/moderation/log';
import { flag } from '../database/columns.ts';
import type { Db } from '../database/database.ts';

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
