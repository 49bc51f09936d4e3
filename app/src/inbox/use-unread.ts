import { inboxApi, MAX_UNREAD_COUNT } from '@feltbog/core/inbox/api';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../accounts/session.ts';
import { QUIET, routeQuery } from '../api/queries.ts';

const POLL_INTERVAL_MS = 30_000;

/** The number of unread notices as it is shown, or undefined when there are none. */
export function useUnread(): string | undefined {
  const enabled = useSession(({ user, ended }) => user !== null && !ended);
  const { data } = useQuery({
    ...routeQuery(inboxApi.unread, {}),
    enabled,
    refetchInterval: POLL_INTERVAL_MS,
    meta: QUIET,
  });
  if (!data?.count) return undefined;
  return data.count < MAX_UNREAD_COUNT ? String(data.count) : `${MAX_UNREAD_COUNT - 1}+`;
}
