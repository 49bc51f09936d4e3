import { randomUUID } from 'node:crypto';
import type { SignUp } from '@feltbog/core/accounts/api';
import { Problem } from '@feltbog/core/api/problem';
import type { Db } from '../database/database.ts';
import { hashNewPassword } from './passwords.ts';
import type { UserRow } from './tables.ts';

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
