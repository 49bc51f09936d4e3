import { inboxApi, MAX_UNREAD_COUNT } from '@feltbog/core/inbox/api';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { useSession } from '../accounts/session.ts';
import { QUIET, routeQuery } from '../api/queries.ts';
import { Badge } from '../design/Badge.tsx';
import { useMessages } from '../language/messages.ts';
import { inboxMessages } from './messages.ts';

const POLL_INTERVAL_MS = 30_000;

export function InboxBadge() {
  const t = useMessages(inboxMessages);
  const enabled = useSession(({ user, ended }) => user !== null && !ended);
  const { data } = useQuery({
    ...routeQuery(inboxApi.unread, {}),
    enabled,
    refetchInterval: POLL_INTERVAL_MS,
    meta: QUIET,
  });
  if (!data?.count) return null;
  const count = data.count < MAX_UNREAD_COUNT ? String(data.count) : `${MAX_UNREAD_COUNT - 1}+`;
  return (
    <View role="img" aria-label={t.unread(count)}>
      <Badge tone="warning" label={count} />
    </View>
  );
}
