import { accountsApi } from '@feltbog/core/accounts/api';
import type { Context } from '../context.ts';
import { handle } from '../http/endpoint.ts';
import { clientAddress } from '../http/request-limit.ts';
import { spend } from '../operations/allowances.ts';
import { clearTokenCookie } from './cookie.ts';
import { checkCredentials } from './credentials.ts';
import { registerUser } from './registration.ts';
import { endSignIn } from './sign-ins.ts';
import { welcome } from './welcome.ts';

export const accountsRoutes = (context: Context) => [
  handle(accountsApi.signUp, async ({ body, request, reply }) => {
    await spend(context, { signUpsPerAddress: clientAddress(request) });
    return welcome(context, await registerUser(context.db, body), reply);
  }),

  handle(accountsApi.signIn, async ({ body, request, reply }) =>
    welcome(context, await checkCredentials(context, body, request), reply),
  ),

  handle(accountsApi.signOut, async ({ viewer, reply }) => {
    await endSignIn(context.db, viewer.id, viewer.signInId);
    clearTokenCookie(reply);
  }),

  handle(accountsApi.me, async ({ viewer: { signInId: _, ...user } }) => user),
];
