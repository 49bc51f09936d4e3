import { useInfiniteQuery } from '@tanstack/react-query';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Plus from 'lucide-react-native/icons/plus';
import { SignInEndedNotice } from '../accounts/SignInEndedNotice.tsx';
import { useUser } from '../accounts/session.ts';
import { useLive } from '../api/use-live.ts';
import { Button } from '../design/Button.tsx';
import { Column } from '../design/layout.tsx';
import { MoreButton } from '../design/MoreButton.tsx';
import { Screen } from '../design/Screen.tsx';
import { EmptyState, QueryView } from '../design/states.tsx';
import { useMessages } from '../language/messages.ts';
import { useQueuedFinds } from '../outbox/current-outbox.ts';
import { localView } from '../outbox/local-view.ts';
import { syncStateOf } from '../outbox/queued-find.ts';
import { SyncBadge } from '../outbox/SyncBadge.tsx';
import { FindRow } from './FindRow.tsx';
import { observationMessages } from './messages.ts';
import { ownFindsQuery } from './queries.ts';

export function MyObservationsScreen() {
  const t = useMessages(observationMessages);
  const user = useUser();
  const queued = useQueuedFinds();
  const query = useInfiniteQuery({ ...ownFindsQuery, ...useLive() });
  const unsent = queued.filter(({ deleted }) => !deleted).reverse();
  const sent = (query.data?.pages ?? [])
    .flatMap(({ items }) => items)
    .filter((find) => !queued.some(({ id }) => id === find.id));
  const isEmpty = unsent.length + sent.length === 0;

  return (
    <Screen title={t.mine} onRefresh={query.refetch}>
      <SignInEndedNotice />
      {!isEmpty && (
        <Column gap="none">
          {user &&
            unsent.map((find) => (
              <FindRow key={find.id} find={localView(find, user)}>
                <SyncBadge state={syncStateOf(find)} />
              </FindRow>
            ))}
          {sent.map((find) => (
            <FindRow key={find.id} find={find} />
          ))}
        </Column>
      )}
      <QueryView query={query}>
        {() =>
          isEmpty ? (
            <EmptyState icon={Binoculars} title={t.none} text={t.noneHint}>
              <Button kind="main" label={t.report} icon={Plus} href="/report" />
            </EmptyState>
          ) : (
            <MoreButton query={query} />
          )
        }
      </QueryView>
    </Screen>
  );
}
