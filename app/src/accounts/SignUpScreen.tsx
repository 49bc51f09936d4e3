import { accountsApi, SignUp } from '@feltbog/core/accounts/api';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { api } from '../api/client.ts';
import { Button } from '../design/Button.tsx';
import { Checkbox } from '../design/Checkbox.tsx';
import { FormText, submitter, useBinding } from '../design/form.tsx';
import { Column, Row, Section } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { useMessages } from '../language/messages.ts';
import { emailInput, PhotoLicenseChoice, usePasswordInput } from './fields.tsx';
import { accountMessages } from './messages.ts';
import { returnTo, useReturnPath } from './return-path.ts';
import { beginSession } from './signing.ts';

export function SignUpScreen() {
  const t = useMessages(accountMessages);
  const next = useReturnPath();
  const form = useForm({
    resolver: valibotResolver(SignUp),
    defaultValues: { displayName: '', email: '', password: '', photoLicense: 'CC BY 4.0', acceptTerms: false },
  });
  const { control } = form;
  const submit = submitter(form, async (body) => {
    await beginSession(() => api(accountsApi.signUp, { body }));
    returnTo(next);
  });
  return (
    <Screen title={t.signUp} width="narrow">
      <FormText
        control={control}
        name="displayName"
        label={t.displayName}
        hint={t.displayNameHint}
        autoComplete="name"
      />
      <FormText control={control} name="email" label={t.email} hint={t.emailHint} {...emailInput} />
      <FormText
        control={control}
        name="password"
        label={t.password}
        hint={t.passwordHint}
        {...usePasswordInput('new-password')}
      />
      <PhotoLicenseChoice hint={t.photoLicenseHint} {...useBinding(control, 'photoLicense')} />
      <Column gap="none">
        <Checkbox label={t.acceptTerms} hint={t.termsHint} {...useBinding(control, 'acceptTerms')} />
        <Row wrap style={{ justifyContent: 'center' }}>
          <Button kind="plain" label={t.pages.terms} href="/terms" />
          <Button kind="plain" label={t.pages.privacy} href="/privacy" />
        </Row>
      </Column>
      <Button kind="main" label={t.signUp} busy={form.formState.isSubmitting} onPress={submit} />
      <Section title={t.haveAccount}>
        <Button label={t.signIn} onPress={() => router.replace({ pathname: '/sign-in', params: { next } })} />
      </Section>
    </Screen>
  );
}
