import { createHash, randomBytes } from 'node:crypto';
import { Problem } from '@feltbog/core/api/problem';
import { DAY_MS } from '@feltbog/core/calendar/danish-time';
import type { ResetLink } from '@feltbog/core/profile/api';
import { hashNewPassword } from '../accounts/passwords.ts';
import type { Context } from '../context.ts';
import { toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import { logAction } from '../moderation/log.ts';
import { publicOrigin } from '../settings.ts';
import { replacePassword } from './changes.ts';

type Dependencies = Pick<Context, 'db' | 'settings'>;

const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

/** Earlier links stay in force, so asking for links in someone's name cannot keep them from using one. */
export async function makeResetLink(
  { db, settings }: Dependencies,
  userId: string,
  lifetimeMs: number,
): Promise<ResetLink> {
  const token = randomBytes(32).toString('hex');
  const expiresAt = Date.now() + lifetimeMs;
  await db
    .insertInto('passwordResets')
    .values({ tokenHash: hashOf(token), userId, expiresAt })
    .execute();
  // Browsers do not send what follows #, so the token stays out of a proxy's log.
  const path = `/reset-password#${token}`;
  const origin = publicOrigin(settings);
  return { path, url: origin ? origin + path : null, expiresAt: toIso(expiresAt) };
}

/** A link that an admin, or the operator (null), passes on by hand. */
export async function handOutResetLink(context: Dependencies, memberId: string, actorId: string | null) {
  await logAction(context.db, { action: 'resetLinkMade', actorId, memberId });
  return makeResetLink(context, memberId, DAY_MS);
}

export async function resetPassword(db: Db, token: string, newPassword: string) {
  const link = await db
    .selectFrom('passwordResets')
    .selectAll()
    .where('tokenHash', '=', hashOf(token))
    .executeTakeFirst();
  if (!link || link.expiresAt <= Date.now()) throw new Problem('reset_link_invalid', 'token');

  const passwordHash = await hashNewPassword(newPassword, 'newPassword');
  return db.transaction().execute(async (trx) => {
    const used = await trx.deleteFrom('passwordResets').where('tokenHash', '=', link.tokenHash).executeTakeFirst();
    if (!used.numDeletedRows) throw new Problem('reset_link_invalid', 'token');
    const user = await replacePassword(trx, link.userId, passwordHash);
    if (user.suspendedAt !== null) throw new Problem('account_suspended');
    return user;
  });
}

export const forgetExpiredResetLinks = (db: Db) =>
  db.deleteFrom('passwordResets').where('expiresAt', '<', Date.now()).execute();
