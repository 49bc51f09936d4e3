import { router } from 'expo-router';
import { useIsOnline } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { Notice } from '../design/Notice.tsx';
import { toastError } from '../language/errors.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { ClashChoices } from './ClashChoices.tsx';
import { outbox } from './current-outbox.ts';
import { outboxMessages } from './messages.ts';
import { photosToUpload, type QueuedFind, syncStateOf } from './queued-find.ts';
import { troubleText } from './trouble.ts';

function Remedies({ queued: { id, base, deleted, refusal } }: { queued: QueuedFind }) {
  const t = useMessages(outboxMessages);
  const action = (label: string, act: (id: string) => Promise<unknown>) => (
    <Button key={label} label={label} onPress={() => act(id).catch(toastError)} />
  );
  const retry = action(t.retry, outbox().retry);
  if (deleted) return [retry, action(t.keepFind, outbox().cancelDeletion)];

  async function saveAsNew() {
    const newId = await outbox().saveAsNew(id);
    if (newId) router.replace(`/observations/${newId}`);
  }
  const abandon = action(t.discard, () =>
    outbox()
      .discard(id)
      .then(() => router.dismissTo('/observations')),
  );
  if (refusal === 'observation_deleted') return [action(t.saveAsNew, saveAsNew), abandon];
  if (refusal === 'not_found') return [action(t.resend, outbox().resend), abandon];

  const editLabel = refusal === 'species_unknown' ? t.chooseSpecies : t.edit;
  return [
    refusal && <Button key="edit" label={editLabel} href={`/observations/${id}/edit`} />,
    retry,
    base && action(t.discard, outbox().discard),
  ];
}

/** Why a find has not been sent, and what the member can do about it. */
export function SyncNotice({ queued }: { queued: QueuedFind }) {
  const t = useMessages(outboxMessages);
  const language = useLanguage();
  const isOnline = useIsOnline();
  if (syncStateOf(queued) === 'local') {
    const sent = queued.uploadedPhotoIds.length;
    const left = photosToUpload(queued).length;
    if (queued.deleted) return <Notice text={t.deletionWaits} />;
    if (!isOnline) return <Notice text={t.savedHere} />;
    return sent > 0 && left > 0 ? <Notice text={t.photosSent(sent, sent + left)} /> : null;
  }
  if (!queued.refusal && queued.clashes.length > 0) return <ClashChoices queued={queued} />;
  return (
    <Notice tone="danger" text={troubleText(queued, language)}>
      <Remedies queued={queued} />
    </Notice>
  );
}
