import type { SignedIn } from '@feltbog/core/accounts/api';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context.ts';
import { setTokenCookie } from './cookie.ts';
import { rememberDevice } from './known-device.ts';
import { startSignIn } from './sign-ins.ts';
import type { UserRow } from './tables.ts';
import { describeUser } from './users.ts';

/** Signs in a user who has shown who they are. */
export async function welcome(context: Context, user: UserRow, reply: FastifyReply): Promise<SignedIn> {
  const token = await startSignIn(context, user, reply.request.headers['user-agent']);
  setTokenCookie(reply, token);
  await rememberDevice(context.identity, user.id, reply);
  return { token, user: await describeUser(context.db, user) };
}
