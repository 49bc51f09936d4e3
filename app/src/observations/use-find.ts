import { Problem } from '@feltbog/core/api/problem';
import { useQuery } from '@tanstack/react-query';
import { useUser } from '../accounts/session.ts';
import { useLive } from '../api/use-live.ts';
import { useQueuedFinds } from '../outbox/current-outbox.ts';
import { localView } from '../outbox/local-view.ts';
import { findQuery } from './queries.ts';

/** A find as this user should see it: with their unsent changes, if there are any. */
export function useFind(id: string) {
  const user = useUser();
  const queued = useQueuedFinds().find((find) => find.id === id);
  const { data, error, refetch } = useQuery({ ...findQuery(id), ...useLive(), enabled: !queued });
  const isGone = error instanceof Problem && error.code === 'not_found';
  const fromServer = isGone ? undefined : data;
  return { data: queued && user ? localView(queued, user) : fromServer, error, refetch, queued };
}
