import { LIFE_STAGES, MAX_NOTE_LENGTH } from '@feltbog/core/observations/fields';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../design/Button.tsx';
import { Checkbox } from '../design/Checkbox.tsx';
import { Choice } from '../design/Choice.tsx';
import { DateTimeField } from '../design/DateTimeField';
import { FormText, useBinding } from '../design/form.tsx';
import { Column, SideBySide } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { Screen } from '../design/Screen.tsx';
import { FirstReportNotice } from '../hiding/FirstReportNotice.tsx';
import { codeText } from '../language/errors.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { observationMessages } from '../observations/messages.ts';
import type { FindFields } from '../outbox/find-fields.ts';
import { PhotosField } from '../photos/PhotosField.tsx';
import { DraftDoubts } from '../plausibility/DraftDoubts.tsx';
import { CountField } from './CountField.tsx';
import { type Draft, resolveDraft } from './draft.ts';
import { IdentityFields } from './IdentityFields.tsx';
import { reportMessages } from './messages.ts';
import { PositionField } from './PositionField.tsx';

interface Props {
  title: string;
  findId: string;
  /** Asks for a category, and lets the species stay unknown. */
  asksForHelp: boolean;
  initial: Draft;
  /** Rejects if the device cannot store the find. The form then keeps all it holds. */
  onSave(fields: FindFields): Promise<void>;
}

export function FindForm({ title, findId, asksForHelp, initial, onSave }: Props) {
  const t = useMessages(reportMessages);
  const labels = useMessages(observationMessages);
  const language = useLanguage();
  const form = useForm({ defaultValues: initial, resolver: resolveDraft, context: { asksForHelp } });
  const { control, handleSubmit, formState, watch } = form;
  const [preparingPhotos, setPreparingPhotos] = useState(false);
  const [notStored, setNotStored] = useState(false);

  const save = handleSubmit((fields) => onSave(fields).catch(() => setNotStored(true)));
  // The field at fault may be out of view, so the first fault is repeated beside Save.
  const firstFault = Object.values(formState.errors)[0]?.message;
  const trouble = firstFault ? `${t.notSaved} ${codeText(firstFault, language)}` : notStored && t.notStored;
  const lifeStages = [
    { value: null, label: t.notNoted },
    ...LIFE_STAGES.map((value) => ({ value, label: labels.lifeStages[value] })),
  ];

  const footer = (
    <Column gap="s" grow>
      {trouble ? <Notice tone="danger" text={trouble} /> : null}
      <Button
        kind="main"
        label={t.save}
        icon={Check}
        busy={formState.isSubmitting || preparingPhotos}
        onPress={() => save()}
      />
    </Column>
  );
  return (
    <Screen title={title} width="wide" footer={footer}>
      <FirstReportNotice />
      <SideBySide
        first={
          <>
            <IdentityFields form={form} asksForHelp={asksForHelp} onAskMembers={() => save()}>
              <PhotosField {...useBinding(control, 'photoIds')} onBusyChange={setPreparingPhotos} />
            </IdentityFields>
            <DraftDoubts findId={findId} draft={watch()} />
            <Checkbox label={t.wild} hint={t.wildHint} {...useBinding(control, 'wildConfirmed')} />
            <CountField {...useBinding(control, 'count')} />
            <DateTimeField label={t.dateTime} hint={t.danishTime} {...useBinding(control, 'observedAt')} />
            <Choice label={labels.lifeStage} options={lifeStages} {...useBinding(control, 'lifeStage')} />
          </>
        }
        second={
          <>
            <PositionField {...useBinding(control, 'position')} />
            <Checkbox label={t.hidePlace} hint={t.hidePlaceHint} {...useBinding(control, 'hidePlace')} />
            <FormText
              control={control}
              name="note"
              label={t.optionalNote}
              hint={`${watch('note').length}/${MAX_NOTE_LENGTH}`}
              multiline
            />
          </>
        }
      />
    </Screen>
  );
}
