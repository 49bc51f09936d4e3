import type { User } from '@feltbog/core/accounts/user';
import { storedState } from '../device/stored-state.ts';

interface Session {
  user: User | null;
  installationId: string | null;
  signedInAt: number | null;
  /** The server no longer accepts the sign-in. The member can still save finds, which wait for the next one. */
  ended: boolean;
  /** Set in memory only, from secure storage. */
  token: string | null;
}

export const useSession = storedState<Session>('session', {
  user: null,
  installationId: null,
  signedInAt: null,
  ended: false,
  token: null,
});

export const useUser = () => useSession((session) => session.user);

/** The prefix that keeps one account's data on the device apart from that of other accounts and other servers. */
export const accountScope = ({ installationId, user }: Session) => (user ? `${installationId}/${user.id}/` : null);
