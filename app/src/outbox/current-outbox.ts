import { Unreachable } from '@feltbog/core/api/client';
import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { accountScope, useSession } from '../accounts/session.ts';
import { apiAs } from '../api/client.ts';
import { newId } from '../device/ids.ts';
import { storage } from '../device/storage';
import { toastError } from '../language/errors.ts';
import { rememberFind } from '../observations/queries.ts';
import { createOutbox, type Outbox } from './outbox.ts';
import type { QueuedFind } from './queued-find.ts';

const RETRY_INTERVAL_MS = 15_000;

const useCurrent = create<{ scope: string | null; outbox: Outbox | null; finds: QueuedFind[] }>(() => ({
  scope: null,
  outbox: null,
  finds: [],
}));

export const useQueuedFinds = () => useCurrent(({ finds }) => finds);

/** The outbox of the signed-in account. */
export function outbox(): Outbox {
  const current = useCurrent.getState().outbox;
  if (!current) throw new Error('Nobody is signed in');
  return current;
}

export function sendQueuedFinds() {
  if (!useSession.getState().ended) void useCurrent.getState().outbox?.send();
}

function openOutbox(scope: string, accountId: string): Outbox {
  const isCurrent = () => useCurrent.getState().scope === scope;
  let lastError = '';
  return createOutbox({
    scope,
    storage,
    newId,
    api: apiAs(accountId),
    onChange: (finds) => isCurrent() && useCurrent.setState({ finds }),
    onSent(id, find) {
      lastError = '';
      if (isCurrent()) rememberFind(id, find);
    },
    onError(error) {
      const isNews = String(error) !== lastError && (onlineManager.isOnline() || !(error instanceof Unreachable));
      lastError = String(error);
      if (isNews) toastError(error);
    },
  });
}

function followSession() {
  const session = useSession.getState();
  const scope = accountScope(session);
  if (scope !== useCurrent.getState().scope) {
    useCurrent.setState({
      scope,
      finds: [],
      outbox: scope && session.user ? openOutbox(scope, session.user.id) : null,
    });
  }
  void useCurrent.getState().outbox?.send();
}

export function startOutbox(): () => void {
  followSession();
  const timer = setInterval(sendQueuedFinds, RETRY_INTERVAL_MS);
  const unsubscribe = useSession.subscribe(
    (session, previous) => session.signedInAt !== previous.signedInAt && followSession(),
  );
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
