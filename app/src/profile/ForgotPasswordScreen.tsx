import { profileApi, ResetRequest } from '@feltbog/core/profile/api';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { emailInput } from '../accounts/fields.tsx';
import { accountMessages } from '../accounts/messages.ts';
import { api } from '../api/client.ts';
import { hasCode } from '../api/has-code.ts';
import { Button } from '../design/Button.tsx';
import { FormText, submitter } from '../design/form.tsx';
import { Notice } from '../design/Notice.tsx';
import { Screen } from '../design/Screen.tsx';
import { Text } from '../design/Text.tsx';
import { codeText } from '../language/errors.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { profileMessages } from './messages.ts';

export function ForgotPasswordScreen() {
  const t = useMessages(profileMessages);
  const language = useLanguage();
  const [outcome, setOutcome] = useState<'sent' | 'mail_not_set_up'>();
  const form = useForm({ resolver: valibotResolver(ResetRequest), defaultValues: { email: '' } });
  const submit = submitter(form, async ({ email }) => {
    setOutcome(undefined);
    try {
      await api(profileApi.requestReset, { body: { email, language } });
      setOutcome('sent');
    } catch (error) {
      if (!hasCode(error, 'mail_not_set_up')) throw error;
      setOutcome('mail_not_set_up');
    }
  });
  return (
    <Screen title={t.forgotTitle} width="narrow">
      <Text color="muted">{t.forgotText}</Text>
      <FormText
        control={form.control}
        name="email"
        label={useMessages(accountMessages).email}
        {...emailInput}
        onSubmitEditing={submit}
      />
      {outcome === 'sent' && <Notice tone="good" text={t.linkSent} />}
      {outcome === 'mail_not_set_up' && <Notice tone="warning" text={codeText(outcome, language)} />}
      <Button kind="main" label={t.sendLink} busy={form.formState.isSubmitting} onPress={submit} />
    </Screen>
  );
}
