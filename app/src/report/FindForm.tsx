import { LIFE_STAGES, MAX_NOTE_LENGTH } from '@feltbog/core/observations/fields';
import type { ExactObservation } from '@feltbog/core/observations/observation';
import type { SpeciesSummary } from '@feltbog/core/species/species';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../design/Button.tsx';
import { Checkbox } from '../design/Checkbox.tsx';
import { Choice } from '../design/Choice.tsx';
import { DateTimeField } from '../design/DateTimeField';
import { FormText, useBinding } from '../design/form.tsx';
import { Column, Row, SideBySide } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { Screen } from '../design/Screen.tsx';
import { space } from '../design/theme.ts';
import { FirstReportNotice } from '../hiding/FirstReportNotice.tsx';
import { codeText } from '../language/errors.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { observationMessages } from '../observations/messages.ts';
import type { FindFields } from '../outbox/find-fields.ts';
import { PhotosField } from '../photos/PhotosField.tsx';
import type { PhotoOrigin } from '../photos/photo-origin.ts';
import { DraftDoubts } from '../plausibility/DraftDoubts.tsx';
import { CountField } from './CountField.tsx';
import { type Draft, isBegun, resolveDraft } from './draft.ts';
import { GpsAccuracy } from './GpsAccuracy.tsx';
import { IdentityFields } from './IdentityFields.tsx';
import { reportMessages } from './messages.ts';
import { PhotoOriginNotice } from './PhotoOriginNotice.tsx';
import { PositionField } from './PositionField.tsx';
import { useDraftKeeping } from './use-draft-keeping.ts';
import { useFaultScrolling } from './use-fault-scrolling.ts';
import { useGpsPosition } from './use-gps-position.ts';
import { usePhotoOrigin } from './use-photo-origin.ts';
import { useRunningClock } from './use-running-clock.ts';

interface Props {
  title: string;
  findId: string;
  /** Asks for a category, and lets the species stay unknown. */
  asksForHelp: boolean;
  initial: Draft;
  /** For an edit: the find as it was when the member began. */
  shown?: ExactObservation;
  /** A find that is being made right now, whose time and position the device fills in. */
  isLive?: boolean;
  /** Fills in the species once it is known. */
  presetSpecies?: SpeciesSummary;
  /** Rejects if the device cannot store the find. The form then keeps all it holds. */
  store(fields: FindFields): Promise<void>;
  onSaved(): void;
  /** Adds the button Save and next. */
  onNext?(saved: FindFields): void;
  /** Adds the way from a report to a request for help. */
  onUnknown?(): void;
  /** Notices above the fields. */
  children?: ReactNode;
}

export function FindForm(props: Props) {
  const { title, findId, asksForHelp, initial, shown, isLive = false, presetSpecies, store, onSaved, onNext } = props;
  const t = useMessages(reportMessages);
  const labels = useMessages(observationMessages);
  const language = useLanguage();
  const form = useForm({ defaultValues: initial, resolver: resolveDraft, context: { asksForHelp } });
  const { control, handleSubmit, formState, watch, getValues, setValue } = form;
  const [preparingPhotos, setPreparingPhotos] = useState(false);
  const [notStored, setNotStored] = useState(false);

  const draft = watch();
  const photos = useBinding(control, 'photoIds');
  const clock = useRunningClock(form, isLive && !isBegun(draft));
  const gps = useGpsPosition(form, isLive, isBegun(draft));
  const photoOrigin = usePhotoOrigin(form, gps, () => isLive && clock.isUntouched());
  const closeDraft = useDraftKeeping({ findId, asksForHelp, shown, draft }, presetSpecies);
  useEffect(() => {
    if (presetSpecies && !getValues('species')) setValue('species', presetSpecies);
  }, [presetSpecies, getValues, setValue]);

  function addPhotos(ids: string[], origin?: PhotoOrigin) {
    if (origin) photoOrigin.consider(origin);
    photos.onChange([...getValues('photoIds'), ...ids]);
  }

  const { scrollRef, anchor, showFault } = useFaultScrolling();
  const saveAnd = (goOn: (saved: FindFields) => void) =>
    handleSubmit(async (fields) => {
      try {
        await store(fields);
      } catch {
        return setNotStored(true);
      }
      await closeDraft();
      goOn(fields);
    }, showFault);
  const save = saveAnd(onSaved);
  const busy = formState.isSubmitting || preparingPhotos;
  const firstFault = Object.values(formState.errors)[0]?.message;
  const trouble = firstFault ? `${t.notSaved} ${codeText(firstFault, language)}` : notStored && t.notStored;
  const lifeStages = [
    { value: null, label: t.notNoted },
    ...LIFE_STAGES.map((value) => ({ value, label: labels.lifeStages[value] })),
  ];

  const footer = (
    <Column gap="s" grow>
      {trouble ? <Notice tone="danger" text={trouble} /> : null}
      {!shown && <GpsAccuracy position={draft.position} />}
      <Row wrap>
        <Button grow kind="main" label={t.save} icon={Check} busy={busy} onPress={() => save()} />
        {onNext && <Button grow label={t.saveAndNext} disabled={busy} onPress={() => saveAnd(onNext)()} />}
      </Row>
    </Column>
  );
  return (
    <Screen title={title} width="wide" footer={footer} scrollRef={scrollRef}>
      {props.children}
      <SideBySide
        first={
          <>
            <IdentityFields
              form={form}
              asksForHelp={asksForHelp}
              onAskMembers={() => save()}
              onUnknown={props.onUnknown}
            >
              <PhotosField
                {...photos}
                findId={findId}
                isRequired={asksForHelp && !draft.species}
                onAdd={addPhotos}
                onBusyChange={setPreparingPhotos}
              />
              <PhotoOriginNotice {...photoOrigin} />
            </IdentityFields>
            <DraftDoubts findId={findId} draft={draft} />
            <View ref={anchor('wildConfirmed')} style={{ gap: space.l }}>
              <FirstReportNotice />
              <Checkbox label={t.wild} hint={t.wildHint} {...useBinding(control, 'wildConfirmed')} />
            </View>
            <View ref={anchor('count')}>
              <CountField {...useBinding(control, 'count')} />
            </View>
            <View ref={anchor('observedAt')}>
              <DateTimeField label={t.dateTime} hint={t.danishTime} {...useBinding(control, 'observedAt')} />
            </View>
            <Choice label={labels.lifeStage} options={lifeStages} {...useBinding(control, 'lifeStage')} />
          </>
        }
        second={
          <>
            <View ref={anchor('position')}>
              <PositionField {...useBinding(control, 'position')} gps={gps} />
            </View>
            <Checkbox label={t.hidePlace} hint={t.hidePlaceHint} {...useBinding(control, 'hidePlace')} />
            <View ref={anchor('note')}>
              <FormText
                control={control}
                name="note"
                label={t.optionalNote}
                hint={`${draft.note.length}/${MAX_NOTE_LENGTH}`}
                multiline
              />
            </View>
          </>
        }
      />
    </Screen>
  );
}
