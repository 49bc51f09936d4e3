import { Unreachable } from '@feltbog/core/api/client';
import { photosApi } from '@feltbog/core/photos/api';
import { onlineManager } from '@tanstack/react-query';
import { useSession } from '../accounts/session.ts';
import { apiAs } from '../api/client.ts';
import { fetchFile } from '../api/fetch-file.ts';
import { newId } from '../device/ids.ts';
import { storage } from '../device/storage';
import { exclusively, listenToOtherTabs, tellOtherTabs } from '../device/tabs';
import { toastError } from '../language/errors.ts';
import { refreshOwnFinds, rememberFind } from '../observations/queries.ts';
import type { Holdings } from './device-photos.ts';
import { createOutbox } from './outbox.ts';

import { type OutboxState, useOutbox } from './outbox-state.ts';

const PARTS = ['sent', 'queued', 'drafts'] as const;
const TAKE_OVER_MS = 10_000;

/** A run of the same error is reported once, and a device that knows it is offline needs no reminder. */
function createErrorToasts() {
  let last = '';
  return {
    reset() {
      last = '';
    },
    show(error: unknown) {
      if (error instanceof Unreachable && !onlineManager.isOnline()) return;
      if (String(error) !== last) toastError(error);
      last = String(error);
    },
  };
}

/** Connects one account's outbox to the device, the other tabs and the screens. */
export function openOutbox(scope: string, accountId: string) {
  const toasts = createErrorToasts();
  let isOpen = true;
  let hasNews = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const show = (state: Partial<OutboxState>) => isOpen && useOutbox.setState(state);
  const load = (part: keyof Holdings): Promise<void> =>
    outbox.read[part]().then((value) => void show({ [part]: value }), toasts.show);

  function wake(delayMs: number) {
    clearTimeout(timer);
    if (isOpen) timer = setTimeout(() => outbox.sendDue(), delayMs);
  }

  const outbox = createOutbox({
    scope,
    storage,
    newId,
    wake,
    api: apiAs(accountId),
    maySend: () => isOpen && !useSession.getState().ended,
    exclusively: (work) => exclusively(scope, work),
    downloadThumbnail: (id) => fetchFile(photosApi.image, { params: { id }, query: { size: 'thumb' } }),
    onChange(part) {
      tellOtherTabs(scope + part);
      return load(part);
    },
    onSent(id, find) {
      toasts.reset();
      hasNews = true;
      show({ hasSent: true });
      if (isOpen) rememberFind(id, find);
    },
    onProgress(progress) {
      show({ progress });
      if (progress !== null || !hasNews) return;
      hasNews = false;
      void refreshOwnFinds();
      tellOtherTabs(`${scope}round`);
      // Thumbnails that fail to come now are fetched at the next start or reconnection.
      outbox.refreshCopies().catch(() => {});
    },
    onError: toasts.show,
  });

  const stops = [
    ...PARTS.map((part) => listenToOtherTabs(scope + part, () => load(part))),
    listenToOtherTabs(`${scope}round`, refreshOwnFinds),
    // The tab that saved a find may be closed before it has sent it.
    listenToOtherTabs(`${scope}queued`, () => wake(TAKE_OVER_MS)),
  ];
  return {
    scope,
    outbox,
    loaded: Promise.all(PARTS.map(load)).then(() => show({ loaded: true })),
    close() {
      isOpen = false;
      clearTimeout(timer);
      for (const stop of stops) stop();
    },
  };
}
