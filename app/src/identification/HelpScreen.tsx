import { identificationApi, REQUEST_ORDERS, type RequestOrder } from '@feltbog/core/identification/api';
import { CATEGORY_IDS, type GroupId } from '@feltbog/core/species/groups';
import { useInfiniteQuery } from '@tanstack/react-query';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import { useState } from 'react';
import { SignInEndedNotice } from '../accounts/SignInEndedNotice.tsx';
import { pagedQuery } from '../api/queries.ts';
import { useLive } from '../api/use-live.ts';
import { ChoiceFilter } from '../design/Filter.tsx';
import { Row } from '../design/layout.tsx';
import { PagedList } from '../design/PagedList.tsx';
import { Screen } from '../design/Screen.tsx';
import { EmptyState } from '../design/states.tsx';
import { space } from '../design/theme.ts';
import { useMessages } from '../language/messages.ts';
import { GroupChoice } from '../species/GroupChoice.tsx';
import { identificationMessages } from './messages.ts';
import { RequestTile } from './RequestTile.tsx';

const TILES_PER_PAGE = 24;

export function HelpScreen() {
  const t = useMessages(identificationMessages);
  const [groupId, setGroupId] = useState<GroupId>();
  const [order, setOrder] = useState<RequestOrder>('newest');
  const query = useInfiniteQuery({
    ...pagedQuery(identificationApi.requests, { query: { groupId, order, limit: TILES_PER_PAGE } }),
    ...useLive(),
    // Tiles that move by themselves are missed by the finger.
    refetchInterval: false,
  });
  return (
    <Screen title={t.helpOthers} width="wide" onRefresh={query.refetch}>
      <SignInEndedNotice />
      <Row wrap>
        <ChoiceFilter
          label={t.order}
          options={REQUEST_ORDERS.map((value) => ({ value, label: t.orders[value] }))}
          value={order}
          onChange={setOrder}
        />
        <GroupChoice value={groupId} onChange={setGroupId} groupIds={CATEGORY_IDS} />
      </Row>
      <PagedList query={query} empty={<EmptyState icon={HandHelping} title={t.noRequests} text={t.noRequestsHint} />}>
        {(requests) => (
          <Row wrap gap="none" style={{ alignItems: 'flex-start', margin: -space.s }}>
            {requests.map((request) => (
              <RequestTile key={request.find.id} request={request} />
            ))}
          </Row>
        )}
      </PagedList>
    </Screen>
  );
}
