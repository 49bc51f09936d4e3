import { useQuery } from '@tanstack/react-query';
import { useUser } from '../accounts/session.ts';
import { hasCode } from '../api/has-code.ts';
import { useLive } from '../api/use-live.ts';
import { localView } from '../outbox/local-view.ts';
import { useOutbox } from '../outbox/outbox-state.ts';
import { findQuery } from './queries.ts';

/** A find as this user should see it: with their unsent changes, and from the device's copy while the server is silent. */
export function useFind(id: string) {
  const user = useUser();
  const queued = useOutbox((state) => state.queued.find((find) => find.id === id));
  const copy = useOutbox((state) => state.sent.find(({ find }) => find.id === id)?.find);
  const { data, error, refetch, isPending } = useQuery({ ...findQuery(id), ...useLive(), enabled: !queued });
  const isGone = hasCode(error, 'not_found');
  // Another tab may have sent a newer version, and a member whose sign-in has ended is shown less by the server.
  const isCopyBetter = copy && (data?.view !== 'exact' || data.version < copy.version);
  const sent = isGone ? undefined : isCopyBetter ? copy : data;
  return {
    data: queued && user ? localView(queued, user) : sent,
    error,
    refetch,
    queued,
    isAwaitingServer: isPending && !queued,
  };
}
