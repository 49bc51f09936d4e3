import type { User } from '@feltbog/core/accounts/user';
import { ProfileChange, profileApi } from '@feltbog/core/profile/api';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { PhotoLicenseChoice } from '../accounts/fields.tsx';
import { accountMessages } from '../accounts/messages.ts';
import { useSession } from '../accounts/session.ts';
import { apiAs } from '../api/client.ts';
import { Button } from '../design/Button.tsx';
import { FormText, submitter, useBinding } from '../design/form.tsx';
import { Column, Section } from '../design/layout.tsx';
import { showToast } from '../device/toast';
import { useMessages } from '../language/messages.ts';
import { profileMessages } from './messages.ts';

export function ProfileForm({ user: { id, displayName, photoLicense } }: { user: User }) {
  const t = useMessages(profileMessages);
  const labels = useMessages(accountMessages);
  const form = useForm({ resolver: valibotResolver(ProfileChange), values: { displayName, photoLicense } });
  const submit = submitter(form, async (body) => {
    await useSession.save({ user: await apiAs(id)(profileApi.change, { body }) });
    showToast(t.saved, 'done');
  });
  return (
    <Section title={t.profile}>
      <Column>
        <FormText
          control={form.control}
          name="displayName"
          label={labels.displayName}
          hint={labels.displayNameHint}
          autoComplete="name"
          onSubmitEditing={submit}
        />
        <PhotoLicenseChoice hint={t.licenseHint} {...useBinding(form.control, 'photoLicense')} />
        <Button kind="main" label={t.save} busy={form.formState.isSubmitting} onPress={submit} />
      </Column>
    </Section>
  );
}
