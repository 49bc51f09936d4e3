import { identificationApi } from '@feltbog/core/identification/api';
import type { ExactObservation, Observation } from '@feltbog/core/observations/observation';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { SignInEndedNotice } from '../accounts/SignInEndedNotice.tsx';
import { useUser } from '../accounts/session.ts';
import { QUIET, routeQuery } from '../api/queries.ts';
import { useLive } from '../api/use-live.ts';
import { PlaceName } from '../areas/PlaceName.tsx';
import { Button } from '../design/Button.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Column, Row, SideBySide } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { Screen } from '../design/Screen.tsx';
import { QueryView } from '../design/states.tsx';
import { useIsDesk } from '../design/theme.ts';
import { Comments } from '../identification/Comments.tsx';
import { Suggestions } from '../identification/Suggestions.tsx';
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
import { HiddenBadge } from './HiddenBadge.tsx';
import { observationMessages } from './messages.ts';
import { OwnerActions } from './OwnerActions.tsx';
import { StatusBadge } from './StatusBadge.tsx';
import { useFind } from './use-find.ts';

function Detail({ find, own, queued }: { find: Observation; own?: ExactObservation; queued?: QueuedFind }) {
  const t = useMessages(observationMessages);
  const isOnServer = !queued || queued.base !== null;
  const rejectReason = find.view === 'exact' && find.status === 'rejected' && find.rejectReason;
  const discussion = useQuery({
    ...routeQuery(identificationApi.discussion, { params: { id: find.id } }),
    ...useLive(),
    enabled: isOnServer,
    meta: QUIET,
  });
  // On a phone a request leads with its suggestions, and they stay there when one is accepted.
  const [wasRequest] = useState(!find.species);
  const leadsWithSuggestions = !useIsDesk() && wasRequest;
  const suggestions = (
    <>
      {discussion.data && <Suggestions find={find} isOwn={Boolean(own)} discussion={discussion.data} />}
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
    </>
  );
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
              <HiddenBadge find={find} />
              {own && <SyncBadge state={queued ? syncStateOf(queued) : 'synced'} />}
            </Row>
            {rejectReason ? <Notice tone="danger" text={t.rejectedBecause(rejectReason)} /> : null}
          </Column>
          {leadsWithSuggestions && suggestions}
          <FindFacts find={find} />
          <Column gap="s">
            <FindMap find={find} />
            {find.view === 'exact' && <PlaceName point={find} />}
            {find.hidden && <Notice icon={EyeOff} text={t.hiddenFromOthers} />}
            {find.view === 'square' && <Notice text={t.squareUntilIdentified} />}
          </Column>
        </>
      }
      second={
        <>
          {!leadsWithSuggestions && suggestions}
          {isOnServer && <Comments find={find} isOwn={Boolean(own)} query={discussion} />}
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
      <QueryView query={query}>{(find) => <Detail key={find.id} find={find} own={own} queued={queued} />}</QueryView>
    </Screen>
  );
}
