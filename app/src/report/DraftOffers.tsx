import { groupName } from '@feltbog/core/species/groups';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { Button } from '../design/Button.tsx';
import { ConfirmButton } from '../design/ConfirmButton.tsx';
import { Notice } from '../design/Notice.tsx';
import { toastError } from '../language/errors.ts';
import { formatInstant } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { outbox } from '../outbox/current-outbox.ts';
import type { StoredDraft } from '../outbox/drafts.ts';
import { useOutbox } from '../outbox/outbox-state.ts';
import { speciesLabel } from '../species/SpeciesName.tsx';
import { reportMessages } from './messages.ts';

function formHref({ findId, asksForHelp, shown }: StoredDraft) {
  if (shown) return `/observations/${findId}/edit`;
  return `${asksForHelp ? '/determination' : '/report'}?draft=${findId}`;
}

export function DiscardDraftButton({ findId, onDiscarded }: { findId: string; onDiscarded?(): void }) {
  const t = useMessages(reportMessages);
  return (
    <ConfirmButton
      kind="plain"
      label={t.discard}
      question={t.discardTitle}
      consequence={t.discardText}
      onConfirm={() => outbox().drafts.remove(findId).then(onDiscarded, toastError)}
    />
  );
}

/** Offers back the forms that were left unsaved. Above a form, those of other new finds only. */
export function DraftOffers({ openFindId }: { openFindId?: string }) {
  const t = useMessages(reportMessages);
  const language = useLanguage();
  const drafts = useOutbox((state) => state.drafts);
  const offered = openFindId ? drafts.filter(({ findId, shown }) => !shown && findId !== openFindId) : drafts;
  return offered.map((stored) => {
    const { species, categoryGroupId, observedAt } = stored.draft;
    const name = species ? speciesLabel(species) : categoryGroupId ? groupName(categoryGroupId)[language] : t.noSpecies;
    const time = observedAt ? formatInstant(observedAt, language) : '?';
    return (
      <Notice key={stored.findId} icon={Pencil} text={(stored.shown ? t.unsavedEdit : t.unsavedFind)(name, time)}>
        <Button
          kind="plain"
          label={t.continue}
          onPress={() => router[openFindId ? 'replace' : 'push'](formHref(stored))}
        />
        <DiscardDraftButton findId={stored.findId} />
      </Notice>
    );
  });
}
