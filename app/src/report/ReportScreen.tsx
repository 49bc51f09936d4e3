import { summarize } from '@feltbog/core/species/species';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { Notice } from '../design/Notice.tsx';
import { Screen } from '../design/Screen.tsx';
import { Loading } from '../design/states.tsx';
import { newId } from '../device/ids.ts';
import { protectStorage } from '../device/installed-app';
import { useLanguage, useMessages } from '../language/messages.ts';
import { useDeviceNames } from '../name-list/device-names.ts';
import { outbox } from '../outbox/current-outbox.ts';
import type { FindFields } from '../outbox/find-fields.ts';
import { useOutbox } from '../outbox/outbox-state.ts';
import { identityLabel } from '../species/identity-label.ts';
import { DraftOffers } from './DraftOffers.tsx';
import { emptyDraft } from './draft.ts';
import { FindForm } from './FindForm.tsx';
import { reportMessages } from './messages.ts';
import { isOnOuting, noteReport } from './outing.ts';

// The id is made with the form, so that a double tap on Save gives one find.
const newReport = (speciesId?: string) => ({
  findId: newId(),
  draft: { ...emptyDraft(), wildConfirmed: isOnOuting() },
  isLive: true,
  speciesId,
});

function Report({ startsAsRequest }: { startsAsRequest: boolean }) {
  const t = useMessages(reportMessages);
  const language = useLanguage();
  const params = useLocalSearchParams<{ speciesId?: string; draft?: string }>();
  const [{ findId, draft, isLive, speciesId }, setReport] = useState(() => {
    const kept = useOutbox.getState().drafts.find(({ findId }) => findId === params.draft);
    return kept ? { ...kept, isLive: false, speciesId: undefined } : newReport(params.speciesId);
  });
  const [asksForHelp, setAsksForHelp] = useState(startsAsRequest);
  const [lastSaved, setLastSaved] = useState<string>();
  const names = useDeviceNames();
  const presetSpecies = useMemo(() => {
    const species = speciesId && names.species.find(({ id }) => id === speciesId);
    return species ? summarize(species) : undefined;
  }, [names, speciesId]);

  async function store(fields: FindFields) {
    await outbox().create(findId, fields);
    // The find is safe by now, whatever becomes of these.
    await noteReport().catch(() => {});
    protectStorage();
  }

  function next({ identity }: FindFields) {
    setLastSaved(identityLabel(identity, language));
    setReport(newReport());
    setAsksForHelp(startsAsRequest);
  }

  return (
    <FindForm
      key={findId}
      title={asksForHelp ? t.determination : t.report}
      findId={findId}
      asksForHelp={asksForHelp}
      initial={draft}
      isLive={isLive}
      presetSpecies={presetSpecies}
      store={store}
      onSaved={() => router.replace(`/observations/${findId}`)}
      onNext={next}
      onUnknown={() => setAsksForHelp(true)}
    >
      {lastSaved ? <Notice tone="good" text={t.saved(lastSaved)} /> : null}
      <DraftOffers openFindId={findId} />
    </FindForm>
  );
}

export function ReportScreen({ asksForHelp = false }) {
  const t = useMessages(reportMessages);
  if (useOutbox(({ loaded }) => loaded)) return <Report startsAsRequest={asksForHelp} />;
  return (
    <Screen title={asksForHelp ? t.determination : t.report}>
      <Loading />
    </Screen>
  );
}

export const DeterminationScreen = () => <ReportScreen asksForHelp />;
