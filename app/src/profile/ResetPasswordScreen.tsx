import { PasswordReset, profileApi } from '@feltbog/core/profile/api';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { beginSession } from '../accounts/signing.ts';
import { api } from '../api/client.ts';
import { Button } from '../design/Button.tsx';
import { submitter, useBinding } from '../design/form.tsx';
import { Notice } from '../design/Notice.tsx';
import { Screen } from '../design/Screen.tsx';
import { showToast } from '../device/toast';
import { codeText } from '../language/errors.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { profileMessages } from './messages.ts';
import { NewPasswordField } from './NewPasswordField.tsx';

export function ResetPasswordScreen() {
  const t = useMessages(profileMessages);
  const language = useLanguage();
  const { '#': token = '' } = useLocalSearchParams<{ '#'?: string }>();
  const form = useForm({ resolver: valibotResolver(PasswordReset), values: { token, newPassword: '' } });
  const submit = submitter(form, async (body) => {
    await beginSession(() => api(profileApi.resetPassword, { body }));
    showToast(t.passwordChanged, 'done');
    router.replace('/');
  });
  return (
    <Screen title={t.resetTitle} width="narrow">
      {form.formState.errors.token && (
        <Notice tone="danger" text={codeText('reset_link_invalid', language)}>
          <Button label={t.askAgain} href="/forgot-password" />
        </Notice>
      )}
      <NewPasswordField {...useBinding(form.control, 'newPassword')} onSubmit={submit} />
      <Button kind="main" label={t.setPassword} busy={form.formState.isSubmitting} onPress={submit} />
    </Screen>
  );
}
