import { atlasApi } from '@feltbog/core/atlas/api';
import { type AtlasProject, EXAMPLE_SQUARE, ProjectFields } from '@feltbog/core/atlas/project';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../api/client.ts';
import { refreshRoutes } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { Checkbox } from '../design/Checkbox.tsx';
import { FormText, submitter, useBinding } from '../design/form.tsx';
import { Confirm, Sheet } from '../design/Sheet.tsx';
import { useMessages } from '../language/messages.ts';
import { GroupsField } from './GroupsField.tsx';
import { projectMessages } from './messages.ts';

const PLACEHOLDERS = Object.entries(EXAMPLE_SQUARE)
  .map(([name, example]) => `{${name}} = ${example}`)
  .join(', ');

export function ProjectSheet({ project: { id, ...fields }, onClose }: { project: AtlasProject; onClose(): void }) {
  const t = useMessages(projectMessages);
  const [question, setQuestion] = useState<'delete' | 'discard'>();
  const form = useForm({ resolver: valibotResolver(ProjectFields), defaultValues: fields });
  const { control } = form;
  const { isDirty, isSubmitting } = form.formState;
  const isNew = fields.name === '';

  async function finish() {
    await refreshRoutes(atlasApi.allProjects, atlasApi.projects);
    onClose();
  }

  const save = submitter(form, (body) => api(atlasApi.saveProject, { params: { id }, body }).then(finish));
  const deletion = useMutation({
    mutationFn: () => api(atlasApi.deleteProject, { params: { id } }),
    onSuccess: finish,
  });

  return (
    <Sheet title={isNew ? t.add : t.edit} onClose={isDirty ? () => setQuestion('discard') : onClose}>
      <FormText control={control} name="name" label={t.name} />
      <FormText
        control={control}
        name="websiteUrlTemplate"
        label={t.link}
        hint={t.linkHint(PLACEHOLDERS)}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <GroupsField {...useBinding(control, 'speciesGroupIds')} />
      <Checkbox label={t.active} hint={t.activeHint} {...useBinding(control, 'active')} />
      <Button kind="main" label={t.save} busy={isSubmitting} onPress={save} />
      {!isNew && <Button kind="danger" label={t.delete} onPress={() => setQuestion('delete')} />}
      {question && (
        <Confirm
          title={t[`${question}Title`]}
          text={t[`${question}Text`]}
          confirmLabel={t[question]}
          onConfirm={question === 'delete' ? () => deletion.mutate() : onClose}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </Sheet>
  );
}
