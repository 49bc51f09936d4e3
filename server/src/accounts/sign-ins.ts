import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@feltbog/core/calendar/danish-time';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context.ts';
import type { Db } from '../database/database.ts';
import type { Member } from '../http/endpoint.ts';
import type { Identity } from '../installation/identity.ts';
import type { UserRow } from './tables.ts';
import { toUser } from './users.ts';

/** Counted from the last use. The limit is kept with the stored sign-in, so the token itself never changes. */
export const SIGN_IN_LIFETIME_MS = 30 * DAY_MS;
const RENEWAL_INTERVAL_MS = HOUR_MS;

type Dependencies = Pick<Context, 'db' | 'identity'>;

export async function startSignIn({ db, identity }: Dependencies, user: UserRow, userAgent?: string): Promise<string> {
  const id = randomUUID();
  const now = Date.now();
  await db
    .insertInto('signIns')
    .values({ id, userId: user.id, userAgent: userAgent?.slice(0, 200), createdAt: now, renewedAt: now })
    .execute();
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256', typ: 'JWT' })
    .setSubject(user.authSubject)
    .setJti(id)
    .setIssuedAt()
    .sign(identity.signingKey);
}

// Verifying waits in the thread pool behind photos and passwords, so each token is verified once.
const verifiedTokens = new LRUCache<string, { identity: Identity; signInId: string }>({ max: 10_000 });

async function signInIdOf(token: string, identity: Identity): Promise<string | undefined> {
  const known = verifiedTokens.get(token);
  if (known?.identity === identity) return known.signInId;
  const verified = await jwtVerify(token, identity.signingKey, { algorithms: ['HS256'] }).catch(() => undefined);
  const signInId = verified?.payload.jti;
  if (signInId) verifiedTokens.set(token, { identity, signInId });
  return signInId;
}

/** The member whose sign-in a token names, if it is still in force. */
export async function resumeSignIn(
  { db, identity }: Dependencies,
  token: string,
): Promise<{ member: Member; renewed: boolean } | undefined> {
  const signInId = await signInIdOf(token, identity);
  if (!signInId) return undefined;

  const now = Date.now();
  const rows = await db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .leftJoin('userRoles', 'userRoles.userId', 'users.id')
    .selectAll('users')
    .select(['renewedAt', 'role'])
    .where('signIns.id', '=', signInId)
    .where('renewedAt', '>', now - SIGN_IN_LIFETIME_MS)
    .where('suspendedAt', 'is', null)
    .execute();
  const [row] = rows;
  if (!row) return undefined;

  const renewed = now - row.renewedAt > RENEWAL_INTERVAL_MS;
  if (renewed) await db.updateTable('signIns').set({ renewedAt: now }).where('id', '=', signInId).execute();
  const roles = rows.flatMap(({ role }) => role ?? []).sort();
  return { member: { ...toUser(row, roles), signInId }, renewed };
}

export async function endSignIn(db: Db, userId: string, signInId: string) {
  await db.deleteFrom('signIns').where('userId', '=', userId).where('id', '=', signInId).execute();
}

export async function endSignInsOf(db: Db, userId: string, exceptId = '') {
  await db.deleteFrom('signIns').where('userId', '=', userId).where('id', '<>', exceptId).execute();
}

export const forgetLapsedSignIns = (db: Db) =>
  db
    .deleteFrom('signIns')
    .where('renewedAt', '<=', Date.now() - SIGN_IN_LIFETIME_MS)
    .execute();
