import { type ApiClient, createApiClient } from '@feltbog/core/api/client';
import { ACCOUNT_HEADER } from '@feltbog/core/api/route';
import { finishOwedSignOut } from '../accounts/owed-sign-out.ts';
import { useSession } from '../accounts/session.ts';
import { hasCode } from './has-code.ts';
import { serverAddress } from './server-address.ts';
import { bearer, httpTransport, outboxTransport } from './transport.ts';

export const authHeaders = () => bearer(useSession.getState().token);

function clientWith(transport: typeof httpTransport, headers: Record<string, string>): ApiClient {
  return async (route, input) => {
    await finishOwedSignOut();
    const session = useSession.getState();
    try {
      return await createApiClient(transport(serverAddress(), { ...authHeaders(), ...headers }))(route, input);
    } catch (error) {
      if (session.user && hasCode(error, 'sign_in_required'))
        await useSession.save({ ended: true }, ({ signedInAt }) => signedInAt === session.signedInAt);
      throw error;
    }
  };
}

/** Calls a route as whoever is signed in. It throws Problem for a refusal and Unreachable for silence. */
export const api = clientWith(httpTransport, {});

/** A client whose calls the server refuses unless this very account is signed in. */
export const apiAs = (accountId: string) => clientWith(outboxTransport, { [ACCOUNT_HEADER]: accountId });
