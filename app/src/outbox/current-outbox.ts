import { accountScope, useSession } from '../accounts/session.ts';
import { openOutbox } from './open-outbox.ts';
import type { Outbox } from './outbox.ts';
import { EMPTY, useOutbox } from './outbox-state.ts';

export const useQueuedFinds = () => useOutbox(({ queued }) => queued);

let current: ReturnType<typeof openOutbox> | undefined;

/** The outbox of the signed-in account. */
export function outbox(): Outbox {
  if (!current) throw new Error('Nobody is signed in');
  return current.outbox;
}

/** Sends what is waiting, and then brings the device's copies up to date. */
export async function catchUpOutbox() {
  const opened = current?.outbox;
  await opened?.send();
  await opened?.refreshCopies();
}

export const clearOutboxCopies = async () => current?.outbox.clearCopies();

function closeOutbox() {
  current?.close();
  current = undefined;
  useOutbox.setState(EMPTY);
}

function followSession() {
  const session = useSession.getState();
  const scope = accountScope(session);
  if (scope === current?.scope) return;
  closeOutbox();
  if (scope && session.user) current = openOutbox(scope, session.user.id);
}

/** Keeps the outbox of whoever is signed in open. Gives the way to stop. */
export async function startOutbox(): Promise<() => void> {
  followSession();
  const unsubscribe = useSession.subscribe((session, previous) => {
    if (session.signedInAt === previous.signedInAt) return;
    followSession();
    catchUpOutbox().catch(() => {});
  });
  await current?.loaded;
  return () => {
    unsubscribe();
    closeOutbox();
  };
}
