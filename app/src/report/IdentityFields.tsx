import type { SpeciesSummary } from '@feltbog/core/species/species';
import { type ReactNode, useState } from 'react';
import { Button } from '../design/Button.tsx';
import { useBinding } from '../design/form.tsx';
import { Row } from '../design/layout.tsx';
import { useMessages } from '../language/messages.ts';
import { AutoIdentify } from '../recognition/AutoIdentify.tsx';
import { SpeciesPicker } from '../species/SpeciesPicker.tsx';
import { CategoryPicker } from './CategoryPicker.tsx';
import type { DraftForm } from './draft.ts';
import { reportMessages } from './messages.ts';
import { useRecentSpecies } from './outing.ts';

interface Props {
  form: DraftForm;
  asksForHelp: boolean;
  onAskMembers(): void;
  /** Turns a report into a request for help. */
  onUnknown?(): void;
  /** The photos. In a request they come first, since the creature will not wait for a category to be chosen. */
  children: ReactNode;
}

/** What the find is: a species, or a category for others to help with. */
export function IdentityFields({ form, asksForHelp, onAskMembers, onUnknown, children }: Props) {
  const { control, setValue, watch, clearErrors } = form;
  const t = useMessages(reportMessages);
  const species = useBinding(control, 'species');
  const category = useBinding(control, 'categoryGroupId');
  const [knowsSpecies, setKnowsSpecies] = useState(false);
  const recent = useRecentSpecies();
  const isUnknown = asksForHelp && !species.value;

  function choose(chosen: SpeciesSummary | null, confidence?: number) {
    setValue('recognitionConfidence', confidence);
    species.onChange(chosen);
  }

  function askForHelp() {
    clearErrors('species');
    onUnknown?.();
  }

  const picker = <SpeciesPicker {...species} onChange={choose} recent={recent} />;
  return (
    <>
      {!asksForHelp && picker}
      {children}
      {!asksForHelp && !species.value && onUnknown && (
        <Row>
          <Button kind="plain" label={t.unknownSpecies} onPress={askForHelp} />
        </Row>
      )}
      {isUnknown && <CategoryPicker {...category} />}
      {asksForHelp && (!isUnknown || knowsSpecies) && picker}
      {isUnknown && category.value && (
        <AutoIdentify
          groupId={category.value}
          photoId={watch('photoIds')[0]}
          onChoose={choose}
          onAskMembers={onAskMembers}
        />
      )}
      {isUnknown && !knowsSpecies && (
        <Row>
          <Button kind="plain" label={t.knowSpecies} onPress={() => setKnowsSpecies(true)} />
        </Row>
      )}
    </>
  );
}
