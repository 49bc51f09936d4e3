import type { ExactObservation, Observation } from '@feltbog/core/observations/observation';
import { useLocalSearchParams } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { SignInEndedNotice } from '../accounts/SignInEndedNotice.tsx';
import { useUser } from '../accounts/session.ts';
import { PlaceName } from '../areas/PlaceName.tsx';
import { Button } from '../design/Button.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Column, Row, SideBySide } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { Screen } from '../design/Screen.tsx';
import { QueryView } from '../design/states.tsx';
import { IdentificationSection } from '../identification/IdentificationSection.tsx';
import { toastError } from '../language/errors.ts';
import { useMessages } from '../language/messages.ts';
import { FindModeration } from '../moderation/FindModeration.tsx';
import { outbox } from '../outbox/current-outbox.ts';
import { type QueuedFind, syncStateOf } from '../outbox/queued-find.ts';
import { SyncBadge } from '../outbox/SyncBadge.tsx';
import { SyncNotice } from '../outbox/SyncNotice.tsx';
import { PhotoGallery } from '../photos/PhotoGallery.tsx';
import { AutoIdentify } from '../recognition/AutoIdentify.tsx';
import { ReviewSection } from '../review/ReviewSection.tsx';
import { FindFacts } from './FindFacts.tsx';
import { FindMap } from './FindMap.tsx';
import { FindName } from './FindName.tsx';
import { observationMessages } from './messages.ts';
import { OwnerActions } from './OwnerActions.tsx';
import { StatusBadge } from './StatusBadge.tsx';
import { useFind } from './use-find.ts';

function Detail({ find, own, queued }: { find: Observation; own?: ExactObservation; queued?: QueuedFind }) {
  const t = useMessages(observationMessages);
  const isOnServer = !queued || queued.base !== null;
  const rejectReason = find.view === 'exact' && find.status === 'rejected' && find.rejectReason;
  return (
    <SideBySide
      first={
        <>
          <PhotoGallery photoIds={find.photoIds} />
          <Column gap="s">
            {find.species ? (
              <ListRow href={`/species/${find.species.id}`}>
                <FindName find={find} large />
              </ListRow>
            ) : (
              <FindName find={find} large />
            )}
            <Row wrap>
              <StatusBadge status={find.status} />
              {own && <SyncBadge state={queued ? syncStateOf(queued) : 'synced'} />}
            </Row>
            {rejectReason ? <Notice tone="danger" text={t.rejectedBecause(rejectReason)} /> : null}
            <FindFacts find={find} />
          </Column>
          {own && !own.species && (
            <AutoIdentify
              groupId={own.categoryGroupId}
              photoId={own.photoIds[0]}
              onChoose={(species, recognitionConfidence) =>
                outbox()
                  .edit(own, { identity: { species, categoryGroupId: species.groupId, recognitionConfidence } })
                  .catch(toastError)
              }
            />
          )}
          {isOnServer && <IdentificationSection find={find} isOwn={Boolean(own)} />}
        </>
      }
      second={
        <>
          <Column gap="s">
            <FindMap find={find} />
            {find.view === 'exact' && <PlaceName point={find} />}
            {find.hidden && <Notice icon={EyeOff} text={t.hiddenFromOthers} />}
            {find.view === 'square' && <Notice text={t.squareUntilIdentified} />}
          </Column>
          {isOnServer && <ReviewSection find={find} isOwn={Boolean(own)} />}
          {own && <OwnerActions find={own} />}
          {isOnServer && <FindModeration find={find} isOwn={Boolean(own)} />}
        </>
      }
    />
  );
}

export function ObservationScreen() {
  const t = useMessages(observationMessages);
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const query = useFind(id);
  const { data, queued } = query;
  const own = data?.view === 'exact' && data.ownerId === user?.id ? data : undefined;
  return (
    <Screen
      title={t.observation}
      width="wide"
      onRefresh={queued ? undefined : query.refetch}
      footer={own && <Button grow kind="main" label={t.edit} icon={Pencil} href={`/observations/${id}/edit`} />}
    >
      <SignInEndedNotice />
      {queued && <SyncNotice queued={queued} />}
      <QueryView query={query}>{(find) => <Detail find={find} own={own} queued={queued} />}</QueryView>
    </Screen>
  );
}
