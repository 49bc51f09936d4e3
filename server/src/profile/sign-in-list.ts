import type { SignInSummary } from '@feltbog/core/profile/api';
import { SIGN_IN_LIFETIME_MS } from '../accounts/sign-ins.ts';
import { toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import type { Member } from '../http/endpoint.ts';

async function describeDevice(userAgent: string | null): Promise<string | null> {
  if (!userAgent) return null;
  // The phone app sends the name of its platform's HTTP library.
  if (userAgent.startsWith('okhttp')) return 'Feltbog, Android';
  if (userAgent.includes('CFNetwork')) return 'Feltbog, iOS';
  const { browser, os } = (await import('bowser')).default.parse(userAgent);
  return [browser.name, os.name].filter(Boolean).join(', ') || null;
}

export async function listSignIns(db: Db, member: Member): Promise<SignInSummary[]> {
  const rows = await db
    .selectFrom('signIns')
    .selectAll()
    .where('userId', '=', member.id)
    .where('renewedAt', '>', Date.now() - SIGN_IN_LIFETIME_MS)
    .orderBy('renewedAt', 'desc')
    .execute();
  return Promise.all(
    rows.map(async ({ id, userAgent, createdAt, renewedAt }) => ({
      id,
      device: await describeDevice(userAgent),
      current: id === member.signInId,
      createdAt: toIso(createdAt),
      lastUsedAt: toIso(renewedAt),
    })),
  );
}
