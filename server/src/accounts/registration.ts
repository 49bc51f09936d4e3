import { randomUUID } from 'node:crypto';
import type { SignIn, SignUp } from '@feltbog/core/accounts/api';
import { Problem } from '@feltbog/core/api/problem';
import type { Db } from '../database/database.ts';
import { hashNewPassword, passwordMatches } from './passwords.ts';
import type { UserRow } from './tables.ts';
import { findUserByEmail } from './users.ts';

export async function registerUser(db: Db, { email, password, displayName, photoLicense }: SignUp): Promise<UserRow> {
  const passwordHash = await hashNewPassword(password);
  const user = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      authSubject: randomUUID(),
      email,
      passwordHash,
      displayName,
      photoLicense,
      createdAt: Date.now(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new Problem('email_taken', 'email');
  return user;
}

export async function checkCredentials(db: Db, { email, password }: SignIn): Promise<UserRow> {
  const user = await findUserByEmail(db, email);
  if (!(await passwordMatches(user?.passwordHash, password)) || !user)
    throw new Problem('wrong_credentials', 'password');
  if (user.suspendedAt !== null) throw new Problem('account_suspended');
  return user;
}
