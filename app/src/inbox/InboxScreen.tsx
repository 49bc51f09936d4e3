import { inboxApi } from '@feltbog/core/inbox/api';
import type { Notice } from '@feltbog/core/inbox/notice';
import { useInfiniteQuery } from '@tanstack/react-query';
import Inbox from 'lucide-react-native/icons/inbox';
import { useEffect, useState } from 'react';
import { SignInEndedNotice } from '../accounts/SignInEndedNotice.tsx';
import { api } from '../api/client.ts';
import { pagedQuery, refreshRoutes } from '../api/queries.ts';
import { useLive } from '../api/use-live.ts';
import { Button } from '../design/Button.tsx';
import { Column, Row } from '../design/layout.tsx';
import { PagedList } from '../design/PagedList.tsx';
import { Screen } from '../design/Screen.tsx';
import { EmptyState } from '../design/states.tsx';
import { toastError } from '../language/errors.ts';
import { useMessages } from '../language/messages.ts';
import { moderationMessages } from '../moderation/messages.ts';
import { inboxMessages } from './messages.ts';
import { NoticeRow } from './NoticeRow.tsx';

/** Marks what is shown as read. Gives the number from which notices count as new for the rest of this visit. */
function useReadOnSight(notices: Notice[]): number {
  const unread = notices.filter(({ unread }) => unread);
  const [newest, oldest] = [unread[0]?.number, unread.at(-1)?.number];
  const [newFrom, setNewFrom] = useState(Number.POSITIVE_INFINITY);
  if (oldest !== undefined && oldest < newFrom) setNewFrom(oldest);
  useEffect(() => {
    if (newest === undefined) return;
    api(inboxApi.markRead, { body: { through: newest } }).then(
      () => refreshRoutes(inboxApi.unread, inboxApi.list),
      toastError,
    );
  }, [newest]);
  return newFrom;
}

export function InboxScreen() {
  const t = useMessages(inboxMessages);
  const query = useInfiniteQuery({ ...pagedQuery(inboxApi.list, { query: {} }), ...useLive() });
  const newFrom = useReadOnSight(query.data?.pages.flatMap(({ items }) => items) ?? []);
  return (
    <Screen title={t.inbox} onRefresh={query.refetch}>
      <SignInEndedNotice />
      <PagedList query={query} empty={<EmptyState icon={Inbox} title={t.empty} text={t.emptyHint} />}>
        {(notices) => (
          <Column gap="xs">
            {notices.map((notice) => (
              <NoticeRow key={notice.id} notice={notice} isNew={notice.number >= newFrom} />
            ))}
          </Column>
        )}
      </PagedList>
      <Row style={{ justifyContent: 'center' }}>
        <Button kind="plain" label={useMessages(moderationMessages).blockedMembers} href="/blocked" />
      </Row>
    </Screen>
  );
}
