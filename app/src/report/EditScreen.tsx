import { Problem } from '@feltbog/core/api/problem';
import type { ExactObservation } from '@feltbog/core/observations/observation';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useUser } from '../accounts/session.ts';
import { Notice } from '../design/Notice.tsx';
import { Screen } from '../design/Screen.tsx';
import { Failure, Loading } from '../design/states.tsx';
import { useMessages } from '../language/messages.ts';
import { useFind } from '../observations/use-find.ts';
import { outbox } from '../outbox/current-outbox.ts';
import type { StoredDraft } from '../outbox/drafts.ts';
import { fieldsOf } from '../outbox/find-fields.ts';
import { useOutbox } from '../outbox/outbox-state.ts';
import { DiscardDraftButton } from './DraftOffers.tsx';
import { draftOf } from './draft.ts';
import { FindForm } from './FindForm.tsx';
import { reportMessages } from './messages.ts';

/** Changes are counted from what the form first showed, whatever arrives from the server meanwhile. */
function EditForm({ shown, kept }: { shown: ExactObservation; kept?: StoredDraft }) {
  const t = useMessages(reportMessages);
  const leave = () => router.dismissTo(`/observations/${shown.id}`);
  return (
    <FindForm
      title={t.edit}
      findId={shown.id}
      asksForHelp={!shown.species}
      initial={kept?.draft ?? draftOf(fieldsOf(shown))}
      shown={shown}
      store={(fields) => outbox().edit(shown, fields)}
      onSaved={leave}
    >
      {kept && (
        <Notice text={t.editRestored}>
          <DiscardDraftButton findId={shown.id} onDiscarded={leave} />
        </Notice>
      )}
    </FindForm>
  );
}

export function EditScreen() {
  const title = useMessages(reportMessages).edit;
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch, isAwaitingServer } = useFind(id);
  const user = useUser();
  const loaded = useOutbox((state) => state.loaded);
  const [opened, setOpened] = useState<Parameters<typeof EditForm>[0]>();
  if (opened?.shown.id === id) return <EditForm key={id} {...opened} />;

  const kept = useOutbox.getState().drafts.find(({ findId, shown }) => findId === id && shown);
  const own = data?.view === 'exact' && data.ownerId === user?.id ? data : undefined;
  const shown = kept?.shown ?? (isAwaitingServer ? undefined : own);
  if (loaded && shown) setOpened({ shown, kept });
  const failure = data ? !own && new Problem('not_owner') : error;
  return <Screen title={title}>{failure ? <Failure error={failure} onRetry={refetch} /> : <Loading />}</Screen>;
}
