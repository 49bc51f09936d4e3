import { accountsApi } from '@feltbog/core/accounts/api';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { clearTokenCookie, setTokenCookie } from './cookie.ts';
import { checkCredentials, registerUser } from './registration.ts';
import { endSignIn, startSignIn } from './sign-ins.ts';
import type { UserRow } from './tables.ts';
import { describeUser } from './users.ts';

async function welcome(context: Context, user: UserRow, reply: FastifyReply) {
  const token = await startSignIn(context, user, reply.request.headers['user-agent']);
  setTokenCookie(reply, token);
  return { token, user: await describeUser(context.db, user) };
}

export const accountRoutes = (context: Context) => [
  handle(accountsApi.signUp, async ({ body, reply }) => welcome(context, await registerUser(context.db, body), reply)),

  handle(accountsApi.signIn, async ({ body, reply }) =>
    welcome(context, await checkCredentials(context.db, body), reply),
  ),

  handle(accountsApi.signOut, async ({ viewer, reply }) => {
    await endSignIn(context.db, viewer.signInId);
    clearTokenCookie(reply);
  }),

  handle(accountsApi.me, async ({ viewer: { signInId: _, ...user } }) => user),
];
