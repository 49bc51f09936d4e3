// Limits on what is rare or costly. They are counted in the database, so they hold across servers and restarts.

import { createHash } from 'node:crypto';
import type { ErrorCode } from '@feltbog/core/api/errors';
import { Problem } from '@feltbog/core/api/problem';
import { DAY_MS, HOUR_MS } from '@feltbog/core/calendar/danish-time';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Db } from '../database/database.ts';
import { limitsApply } from '../settings.ts';

const GB = 1e9;

const LIMITS = {
  wrongPasswordsPerAccount: { max: 10, periodMs: HOUR_MS / 4, code: 'too_many_attempts' },
  wrongPasswordsPerAddress: { max: 300, periodMs: HOUR_MS / 4, code: 'too_many_attempts' },
  signUpsPerAddress: { max: 200, periodMs: HOUR_MS, code: 'rate_limited' },
  resetMailsPerAccount: { max: 5, periodMs: HOUR_MS, code: 'rate_limited' },
  resetMailsPerAddress: { max: 60, periodMs: HOUR_MS, code: 'rate_limited' },
  postsPerMember: { max: 1000, periodMs: HOUR_MS, code: 'rate_limited' },
  dataDownloadsPerMember: { max: 10, periodMs: HOUR_MS, code: 'rate_limited' },
  uploadBytesPerMember: { max: 3 * GB, periodMs: DAY_MS, code: 'upload_limit' },
  uploadBytesPerAddress: { max: 20 * GB, periodMs: DAY_MS, code: 'upload_limit' },
} satisfies Record<string, { max: number; periodMs: number; code: ErrorCode }>;

/** The limits to count against, each with whom it counts. */
export type Charges = Partial<Record<keyof typeof LIMITS, string>>;

type Dependencies = Pick<Context, 'db' | 'settings'>;

export class LimitReached extends Problem {
  readonly retryAfterSeconds: number;

  constructor(code: ErrorCode, waitMs: number) {
    super(code);
    this.retryAfterSeconds = Math.ceil(waitMs / 1000);
  }
}

const allowancesOf = (charges: Charges) =>
  Object.entries(charges).map(([name, subject]) => ({
    ...LIMITS[name as keyof Charges],
    id: createHash('sha256').update(`${name} ${subject}`).digest('base64url'),
  }));

function add(db: Db, id: string, amount: number, periodMs: number) {
  const now = Date.now();
  const isOver = sql`allowances."renewsAt" <= ${now}`;
  return db
    .insertInto('allowances')
    .values({ id, used: amount, renewsAt: now + periodMs })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet({
        used: sql`excluded.used + case when ${isOver} then 0 else allowances.used end`,
        renewsAt: sql`case when ${isOver} then excluded."renewsAt" else allowances."renewsAt" end`,
      }),
    )
    .returning(['used', 'renewsAt'])
    .executeTakeFirstOrThrow();
}

/** Counts a use against each limit, or refuses it and counts nothing. */
export async function spend({ db, settings }: Dependencies, charges: Charges, amount = 1) {
  if (!limitsApply(settings)) return;
  await db.transaction().execute(async (trx) => {
    for (const { id, max, periodMs, code } of allowancesOf(charges)) {
      const { used, renewsAt } = await add(trx, id, amount, periodMs);
      if (used > max) throw new LimitReached(code, renewsAt - Date.now());
    }
  });
}

/** Counts an attempt only if it fails. It is counted while it runs, so attempts side by side cannot pass the limit. */
export async function limitFailures<Result>(context: Dependencies, charges: Charges, attempt: () => Promise<Result>) {
  await spend(context, charges);
  const result = await attempt();
  await spend(context, charges, -1);
  return result;
}

export const forgetOldAllowances = (db: Db) => db.deleteFrom('allowances').where('renewsAt', '<', Date.now()).execute();
