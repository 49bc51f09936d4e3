import { type ApiClient, createApiClient } from '@feltbog/core/api/client';
import { Problem } from '@feltbog/core/api/problem';
import { ACCOUNT_HEADER } from '@feltbog/core/api/route';
import { useSession } from '../accounts/session.ts';
import { serverAddress } from './server-address.ts';
import { httpTransport, outboxTransport } from './transport.ts';

export function authHeaders(): Record<string, string> {
  const { token } = useSession.getState();
  return token ? { authorization: `Bearer ${token}` } : {};
}

function clientWith(transport: typeof httpTransport, headers: Record<string, string>): ApiClient {
  return async (route, input) => {
    const session = useSession.getState();
    try {
      return await createApiClient(transport(serverAddress(), { ...authHeaders(), ...headers }))(route, input);
    } catch (error) {
      const signInEnded = error instanceof Problem && error.code === 'sign_in_required';
      if (signInEnded && session.user && session.signedInAt === useSession.getState().signedInAt)
        await useSession.save({ ended: true });
      throw error;
    }
  };
}

/** Calls a route as whoever is signed in. It throws Problem for a refusal and Unreachable for silence. */
export const api = clientWith(httpTransport, {});

/** A client whose calls the server refuses unless this very account is signed in. */
export const apiAs = (accountId: string) => clientWith(outboxTransport, { [ACCOUNT_HEADER]: accountId });
