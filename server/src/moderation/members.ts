import type { Role } from '@feltbog/core/accounts/user';
import { Problem } from '@feltbog/core/api/problem';
import { endSignInsOf } from '../accounts/sign-ins.ts';
import { describeUser, grantRole, requireMember, revokeRole } from '../accounts/users.ts';
import type { Db } from '../database/database.ts';
import { logAction } from './log.ts';

export async function setSuspended(db: Db, actorId: string, memberId: string, suspended: boolean) {
  if (actorId === memberId) throw new Problem('own_account');
  await db.transaction().execute(async (trx) => {
    const { suspendedAt } = await requireMember(trx, memberId);
    if (suspended === (suspendedAt !== null)) return;
    await trx
      .updateTable('users')
      .set({ suspendedAt: suspended ? Date.now() : null })
      .where('id', '=', memberId)
      .execute();
    await endSignInsOf(trx, memberId);
    await logAction(trx, { action: suspended ? 'memberSuspended' : 'memberReinstated', actorId, memberId });
  });
}

/** The actor is null for the command line. */
export async function setRole(db: Db, actorId: string | null, memberId: string, role: Role, granted: boolean) {
  if (actorId === memberId && role === 'admin' && !granted) throw new Problem('own_account');
  await db.transaction().execute(async (trx) => {
    const { roles } = await describeUser(trx, await requireMember(trx, memberId));
    if (granted === roles.includes(role)) return;
    await (granted ? grantRole : revokeRole)(trx, memberId, role);
    await logAction(trx, { action: granted ? 'roleGranted' : 'roleRevoked', actorId, memberId, detail: role });
  });
}
