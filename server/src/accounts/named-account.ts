import { toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import { OperatorError } from '../operator-error.ts';
import type { UserRow } from './tables.ts';
import { findUserByEmail } from './users.ts';

/** The account that an operator names on the command line. */
export async function requireUser(db: Db, email: string): Promise<UserRow> {
  const user = await findUserByEmail(db, email.trim().toLowerCase());
  if (!user) throw new OperatorError(`No account has the address ${email}. Its owner must sign up first.`);
  return user;
}

/** Addresses are not verified, so the operator is shown enough to recognise the account. */
export const whose = ({ displayName, email, createdAt }: UserRow) =>
  `${displayName} <${email}>, signed up ${toIso(createdAt)},`;
