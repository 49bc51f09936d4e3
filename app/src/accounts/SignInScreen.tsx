import { accountsApi, SignIn } from '@feltbog/core/accounts/api';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { api } from '../api/client.ts';
import { Button } from '../design/Button.tsx';
import { FormText, submitter } from '../design/form.tsx';
import { Section } from '../design/layout.tsx';
import { Screen } from '../design/Screen.tsx';
import { Text } from '../design/Text.tsx';
import { useMessages } from '../language/messages.ts';
import { emailInput, usePasswordInput } from './fields.tsx';
import { accountMessages } from './messages.ts';
import { returnTo, useReturnPath } from './return-path.ts';
import { useUser } from './session.ts';
import { beginSession } from './signing.ts';

export function SignInScreen() {
  const t = useMessages(accountMessages);
  const next = useReturnPath();
  const user = useUser();
  const form = useForm({
    resolver: valibotResolver(SignIn),
    defaultValues: { email: user?.email ?? '', password: '' },
  });
  const submit = submitter(form, async (body) => {
    await beginSession(() => api(accountsApi.signIn, { body }));
    returnTo(next);
  });
  return (
    <Screen title={t.signIn} width="narrow">
      <Text color="muted">{t.whySignIn}</Text>
      <FormText control={form.control} name="email" label={t.email} {...emailInput} />
      <FormText
        control={form.control}
        name="password"
        label={t.password}
        {...usePasswordInput('current-password')}
        onSubmitEditing={submit}
      />
      <Button kind="main" label={t.signIn} busy={form.formState.isSubmitting} onPress={submit} />
      <Button kind="plain" label={t.forgotPassword} href="/forgot-password" />
      <Section title={t.newHere}>
        {user && <Text color="muted">{t.accountGone}</Text>}
        <Button label={t.signUp} onPress={() => router.replace({ pathname: '/sign-up', params: { next } })} />
      </Section>
    </Screen>
  );
}
