import { identificationApi } from '@feltbog/core/identification/api';
import { CommentText, type IdSuggestion } from '@feltbog/core/identification/discussion';
import { SpeciesSummary } from '@feltbog/core/species/species';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { api } from '../api/client.ts';
import { Button } from '../design/Button.tsx';
import { FormText, submitter, useBinding } from '../design/form.tsx';
import { Panel, Row } from '../design/layout.tsx';
import { designMessages } from '../design/messages.ts';
import { useMessages } from '../language/messages.ts';
import { SpeciesPicker } from '../species/SpeciesPicker.tsx';
import { identificationMessages } from './messages.ts';
import { refreshDiscussions } from './refresh.ts';

const Draft = v.object({
  species: v.pipe(v.nullable(SpeciesSummary), v.nonNullable(v.nullable(SpeciesSummary), 'species_required')),
  comment: CommentText,
});

export function SuggestionForm({
  findId,
  earlier,
  onClose,
}: {
  findId: string;
  earlier?: IdSuggestion;
  onClose(): void;
}) {
  const t = useMessages(identificationMessages);
  const form = useForm({
    resolver: valibotResolver(Draft),
    defaultValues: { species: earlier?.species ?? null, comment: earlier?.comment ?? '' },
  });
  const submit = submitter(form, async ({ species, comment }) => {
    await api(identificationApi.suggest, { params: { id: findId }, body: { speciesId: species.id, comment } });
    await refreshDiscussions();
    onClose();
  });
  return (
    <Panel gap="m">
      <SpeciesPicker {...useBinding(form.control, 'species')} />
      <FormText control={form.control} name="comment" label={t.reasoning} multiline />
      <Row wrap>
        <Button grow kind="main" label={t.sendSuggestion} busy={form.formState.isSubmitting} onPress={submit} />
        <Button label={useMessages(designMessages).cancel} onPress={onClose} />
      </Row>
    </Panel>
  );
}
