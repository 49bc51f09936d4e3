import type { Role, User } from '@feltbog/core/accounts/user';
import { Problem } from '@feltbog/core/api/problem';
import { toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import type { UserRow } from './tables.ts';

export const findUser = (db: Db, id: string) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();

export async function requireMember(db: Db, id: string): Promise<UserRow> {
  const user = await findUser(db, id);
  if (!user) throw new Problem('not_found');
  return user;
}

export const findUserByEmail = (db: Db, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export async function describeUser(db: Db, row: UserRow): Promise<User> {
  const granted = await db
    .selectFrom('userRoles')
    .select('role')
    .where('userId', '=', row.id)
    .orderBy('role')
    .execute();
  return toUser(
    row,
    granted.map(({ role }) => role),
  );
}

export function toUser(row: UserRow, roles: Role[]): User {
  const { id, authSubject, email, displayName, photoLicense } = row;
  return {
    id,
    authSubject,
    email,
    displayName,
    photoLicense,
    roles,
    isReviewer: roles.includes('reviewer'),
    createdAt: toIso(row.createdAt),
  };
}

export async function grantRole(db: Db, userId: string, role: Role) {
  await db
    .insertInto('userRoles')
    .values({ userId, role })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function revokeRole(db: Db, userId: string, role: Role) {
  await db.deleteFrom('userRoles').where('userId', '=', userId).where('role', '=', role).execute();
}
