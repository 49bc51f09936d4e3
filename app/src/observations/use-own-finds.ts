import { matchesFilter, type OwnFindFilter } from '@feltbog/core/observations/own-finds';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useUser } from '../accounts/session.ts';
import { useIsOnline } from '../api/queries.ts';
import { useLive } from '../api/use-live.ts';
import { useQueuedFinds } from '../outbox/current-outbox.ts';
import { localView } from '../outbox/local-view.ts';
import { useOutbox } from '../outbox/outbox-state.ts';
import { syncStateOf } from '../outbox/queued-find.ts';
import { ownFindsQuery } from './queries.ts';

export type OwnFinds = ReturnType<typeof useOwnFinds>;

/** Every unsent find, whatever the filter, and then the sent ones: from the server, or else the device's copies. */
export function useOwnFinds(filter: OwnFindFilter) {
  const user = useUser();
  const queued = useQueuedFinds();
  const copies = useOutbox(({ sent }) => sent);
  const isOnline = useIsOnline();
  const query = useInfiniteQuery({ ...ownFindsQuery(filter), ...useLive() });
  const pages = isOnline ? query.data?.pages : undefined;

  const finds = useMemo(() => {
    const isFailed = (find: (typeof queued)[number]) => syncStateOf(find) === 'failed';
    const shown = [...queued.filter((find) => !isFailed(find) && !find.deleted), ...queued.filter(isFailed)].reverse();
    const queuedIds = new Set(queued.map(({ id }) => id));
    const sent =
      pages?.flatMap(({ items }) => items) ??
      copies.flatMap(({ find, lost }) => (!lost && matchesFilter(find, filter) ? [find] : []));
    return {
      unsent: user ? shown.map((find) => ({ queued: find, find: localView(find, user) })) : [],
      sent: sent.filter(({ id }) => !queuedIds.has(id)),
      queuedIds,
    };
  }, [queued, copies, pages, filter, user]);

  return { ...finds, query, isFromDevice: !pages };
}
