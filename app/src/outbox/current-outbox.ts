import { accountScope, useSession } from '../accounts/session.ts';
import { serverAddress } from '../api/server-address.ts';
import { storage } from '../device/storage';
import { openOutbox } from './open-outbox.ts';
import type { Outbox } from './outbox.ts';
import { EMPTY, useOutbox } from './outbox-state.ts';
import { forgetIdleHolder, type Holder, noteHolder } from './stranded-finds.ts';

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

export async function clearOutboxCopies() {
  if (!current) return;
  const { outbox, scope } = current;
  await outbox.clearCopies();
  await forgetIdleHolder(storage, scope);
}

export function currentHolder(): Holder | undefined {
  const session = useSession.getState();
  const scope = accountScope(session);
  return scope && session.user ? { scope, email: session.user.email, serverAddress: serverAddress() } : undefined;
}

function noteCurrentHolder() {
  const holder = currentHolder();
  // A full device gets another try at the next start.
  if (holder) noteHolder(storage, holder).catch(() => {});
}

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
  noteCurrentHolder();
  const unsubscribe = useSession.subscribe((session, previous) => {
    if (session.signedInAt !== previous.signedInAt || session.user?.email !== previous.user?.email) noteCurrentHolder();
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
