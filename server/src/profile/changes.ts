import { Problem } from '@feltbog/core/api/problem';
import { endSignInsOf } from '../accounts/sign-ins.ts';
import type { UserRow } from '../accounts/tables.ts';
import { findUserByEmail } from '../accounts/users.ts';
import type { Db, Trx } from '../database/database.ts';

type Columns = Partial<Pick<UserRow, 'displayName' | 'photoLicense' | 'email' | 'passwordHash'>>;

export const updateUser = (db: Db, id: string, columns: Columns) =>
  db
    .updateTable('users')
    .set((user) => ({ ...columns, displayName: columns.displayName ?? user.ref('displayName') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

const voidResetLinks = (trx: Trx, userId: string) =>
  trx.deleteFrom('passwordResets').where('userId', '=', userId).execute();

/** Links that were mailed to the old address stop working. */
export const changeEmail = (db: Db, userId: string, email: string) =>
  db.transaction().execute(async (trx) => {
    const holder = await findUserByEmail(trx, email);
    if (holder && holder.id !== userId) throw new Problem('email_taken', 'email');
    await voidResetLinks(trx, userId);
    return updateUser(trx, userId, { email });
  });

/** Closes every other way into the account. */
export async function replacePassword(trx: Trx, userId: string, passwordHash: string) {
  await voidResetLinks(trx, userId);
  await endSignInsOf(trx, userId);
  return updateUser(trx, userId, { passwordHash });
}
