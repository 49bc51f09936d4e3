import { accountsApi } from '@feltbog/core/accounts/api';
import { createApiClient } from '@feltbog/core/api/client';
import { hasCode } from '../api/has-code.ts';
import { serverAddress } from '../api/server-address.ts';
import { bearer, httpTransport } from '../api/transport.ts';
import { storedState } from '../device/stored-state.ts';
import { keepToken, readToken } from '../device/token';

/** A member has signed out without signal. The token is kept only to end the sign-in on the server. */
export const useOwedSignOut = storedState('owedSignOut', { isOwed: false });

async function endSignIn() {
  // Another tab may have done it, and signed in since.
  await useOwedSignOut.load();
  if (!useOwedSignOut.getState().isOwed) return;
  await createApiClient(httpTransport(serverAddress(), bearer(readToken())))(accountsApi.signOut, {}).catch((error) => {
    if (!hasCode(error, 'sign_in_required')) throw error;
  });
  await keepToken(null);
  await useOwedSignOut.save({ isOwed: false });
}

let ending: Promise<void> | undefined;

/** Comes before every call, since a browser goes on sending its cookie until the server has cleared it. */
export async function finishOwedSignOut() {
  if (!useOwedSignOut.getState().isOwed) return;
  ending ??= endSignIn().finally(() => {
    ending = undefined;
  });
  await ending;
}
