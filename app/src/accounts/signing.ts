import { accountsApi, type SignedIn } from '@feltbog/core/accounts/api';
import { api, apiAs } from '../api/client.ts';
import { hasCode } from '../api/has-code.ts';
import { queryClient } from '../api/queries.ts';
import { listenToOtherTabs, tellOtherTabs } from '../device/tabs';
import { keepToken, readToken } from '../device/token';
import { refreshInstallation } from '../installation/installation.ts';
import { clearOutboxCopies } from '../outbox/current-outbox.ts';
import { useOwedSignOut } from './owed-sign-out.ts';
import { useSession } from './session.ts';

export async function loadSession() {
  await useOwedSignOut.load();
  await useSession.load();
  if (useSession.getState().user) useSession.setState({ token: readToken() });
}

async function changeSession(installationId: string | null, signedIn: SignedIn | null, isOwed = false) {
  await useOwedSignOut.save({ isOwed });
  if (!isOwed) await keepToken(signedIn?.token ?? null);
  useSession.setState({ token: signedIn && readToken() });
  await useSession.save({
    user: signedIn?.user ?? null,
    installationId,
    signedInAt: signedIn && Date.now(),
    ended: false,
  });
  // What may be seen of a find depends on who is looking.
  void queryClient.resetQueries();
  tellOtherTabs('session');
}

/** A browser's tabs share one cookie, so they must agree on who is signed in. */
export const followOtherTabs = () =>
  listenToOtherTabs('session', () => loadSession().then(() => queryClient.resetQueries()));

/** Starts the session that a sign-in or sign-up call gives. */
export async function beginSession(call: () => Promise<SignedIn>) {
  const installation = await refreshInstallation();
  await changeSession(installation.id, await call());
}

/** Unsent finds stay. So do the copies of sent ones if the sign-in had ended, since a restore may have lost them. */
export async function forgetSession({ isSignOutOwed = false } = {}) {
  if (!useSession.getState().ended) await clearOutboxCopies();
  await changeSession(null, null, isSignOutOwed);
}

export async function signOut() {
  const isSignOutOwed = await api(accountsApi.signOut, {}).then(
    () => false,
    (error) => !hasCode(error, 'sign_in_required'),
  );
  await forgetSession({ isSignOutOwed });
}

/** Picks up new roles and names, and notices a sign-in that has ended. */
export async function refreshAccount() {
  const { user, ended } = useSession.getState();
  if (!user || ended) return;
  const current = await apiAs(user.id)(accountsApi.me, {});
  await useSession.save({ user: current }, (session) => session.user?.id === current.id);
}
