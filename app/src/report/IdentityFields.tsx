import type { SpeciesSummary } from '@feltbog/core/species/species';
import { type ReactNode, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Button } from '../design/Button.tsx';
import { useBinding } from '../design/form.tsx';
import { Row } from '../design/layout.tsx';
import { useMessages } from '../language/messages.ts';
import type { FindFields } from '../outbox/find-fields.ts';
import { AutoIdentify } from '../recognition/AutoIdentify.tsx';
import { SpeciesPicker } from '../species/SpeciesPicker.tsx';
import { CategoryPicker } from './CategoryPicker.tsx';
import type { Draft } from './draft.ts';
import { reportMessages } from './messages.ts';

interface Props {
  form: UseFormReturn<Draft, { asksForHelp: boolean }, FindFields>;
  asksForHelp: boolean;
  onAskMembers(): void;
  /** The photos, which come before recognition. */
  children: ReactNode;
}

/** What the find is: a species, or a category for others to help with. */
export function IdentityFields({ form: { control, setValue, watch }, asksForHelp, onAskMembers, children }: Props) {
  const t = useMessages(reportMessages);
  const species = useBinding(control, 'species');
  const category = useBinding(control, 'categoryGroupId');
  const [knowsSpecies, setKnowsSpecies] = useState(false);
  const isUnknown = asksForHelp && !species.value;

  function choose(chosen: SpeciesSummary | null, confidence?: number) {
    setValue('recognitionConfidence', confidence);
    species.onChange(chosen);
  }

  return (
    <>
      {isUnknown && <CategoryPicker {...category} />}
      {(!isUnknown || knowsSpecies) && <SpeciesPicker {...species} onChange={choose} />}
      {children}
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
