import { EmailChange, profileApi } from '@feltbog/core/profile/api';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { emailInput, usePasswordInput } from '../accounts/fields.tsx';
import { useSession } from '../accounts/session.ts';
import { api } from '../api/client.ts';
import { Button } from '../design/Button.tsx';
import { FormText, submitter } from '../design/form.tsx';
import { Sheet } from '../design/Sheet.tsx';
import { showToast } from '../device/toast';
import { useMessages } from '../language/messages.ts';
import { profileMessages } from './messages.ts';

export function EmailSheet({ onClose }: { onClose(): void }) {
  const t = useMessages(profileMessages);
  const form = useForm({ resolver: valibotResolver(EmailChange), defaultValues: { email: '', password: '' } });
  const submit = submitter(form, async (body) => {
    await useSession.save({ user: await api(profileApi.changeEmail, { body }) });
    onClose();
    showToast(t.saved, 'done');
  });
  return (
    <Sheet title={t.changeEmail} onClose={onClose}>
      <FormText control={form.control} name="email" label={t.newEmail} {...emailInput} />
      <FormText
        control={form.control}
        name="password"
        label={t.currentPassword}
        {...usePasswordInput('current-password')}
        onSubmitEditing={submit}
      />
      <Button kind="main" label={t.changeEmail} busy={form.formState.isSubmitting} onPress={submit} />
    </Sheet>
  );
}
