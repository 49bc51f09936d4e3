// A block only changes what the blocker sees, and never applies to the observer of a hidden find: whether something
// came or went with a block would tell who that is.
import { Problem } from '@feltbog/core/api/problem';
import { requireMember } from '../accounts/users.ts';
import type { Db } from '../database/database.ts';

export const idsBlockedBy = (db: Db, blockerId: string) =>
  db.selectFrom('blocks').select('blockedId').where('blockerId', '=', blockerId);

export const blockedMembers = (db: Db, blockerId: string) =>
  db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('id', 'in', idsBlockedBy(db, blockerId))
    .orderBy('createdAt')
    .execute();

export async function blockMember(db: Db, blockerId: string, blockedId: string) {
  if (blockerId === blockedId) throw new Problem('own_account');
  await requireMember(db, blockedId);
  await db
    .insertInto('blocks')
    .values({ blockerId, blockedId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unblockMember(db: Db, blockerId: string, blockedId: string) {
  await db.deleteFrom('blocks').where('blockerId', '=', blockerId).where('blockedId', '=', blockedId).execute();
}
