import type { SignIn } from '@feltbog/core/accounts/api';
import { Problem } from '@feltbog/core/api/problem';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import type { Member } from '../http/endpoint.ts';
import { clientAddress } from '../http/request-limit.ts';
import { limitFailures } from '../operations/allowances.ts';
import { knownDevice } from './known-device.ts';
import { passwordMatches } from './passwords.ts';
import type { UserRow } from './tables.ts';
import { findUser, findUserByEmail } from './users.ts';

export async function checkCredentials(context: Context, { email, password }: SignIn, request: FastifyRequest) {
  const user = await findUserByEmail(context.db, email);
  const device = user && (await knownDevice(context.identity, user.id, request));
  const address = clientAddress(request);
  const charges = device
    ? { wrongPasswordsPerAccount: device }
    : { wrongPasswordsPerAccount: `${email} ${address}`, wrongPasswordsPerAddress: address };

  const account = await limitFailures(context, charges, async () => {
    if ((await passwordMatches(user?.passwordHash, password)) && user) return user;
    throw new Problem('wrong_credentials', 'password');
  });
  if (account.suspendedAt !== null) throw new Problem('account_suspended');
  return account;
}

/** A borrowed phone is signed in too, so changes that would take the account from its owner ask for the password. */
export function confirmPassword(context: Context, member: Member, password: string): Promise<UserRow> {
  return limitFailures(context, { wrongPasswordsPerAccount: member.signInId }, async () => {
    const user = await findUser(context.db, member.id);
    if (user && (await passwordMatches(user.passwordHash, password))) return user;
    throw new Problem('wrong_password', 'password');
  });
}
