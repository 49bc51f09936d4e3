import { PasswordChange, profileApi } from '@feltbog/core/profile/api';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { usePasswordInput } from '../accounts/fields.tsx';
import { beginSession } from '../accounts/signing.ts';
import { api } from '../api/client.ts';
import { Button } from '../design/Button.tsx';
import { FormText, submitter, useBinding } from '../design/form.tsx';
import { Sheet } from '../design/Sheet.tsx';
import { Text } from '../design/Text.tsx';
import { showToast } from '../device/toast';
import { useMessages } from '../language/messages.ts';
import { profileMessages } from './messages.ts';
import { NewPasswordField } from './NewPasswordField.tsx';

export function PasswordSheet({ onClose }: { onClose(): void }) {
  const t = useMessages(profileMessages);
  const form = useForm({ resolver: valibotResolver(PasswordChange), defaultValues: { password: '', newPassword: '' } });
  const submit = submitter(form, async (body) => {
    await beginSession(() => api(profileApi.changePassword, { body }));
    onClose();
    showToast(t.passwordChanged, 'done');
  });
  return (
    <Sheet title={t.changePassword} onClose={onClose}>
      <Text color="muted">{t.othersSignedOut}</Text>
      <FormText
        control={form.control}
        name="password"
        label={t.currentPassword}
        {...usePasswordInput('current-password')}
      />
      <NewPasswordField {...useBinding(form.control, 'newPassword')} onSubmit={submit} />
      <Button kind="main" label={t.changePassword} busy={form.formState.isSubmitting} onPress={submit} />
    </Sheet>
  );
}
