import { AccountDeletion, FIND_FATES, profileApi } from '@feltbog/core/profile/api';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { usePasswordInput } from '../accounts/fields.tsx';
import { forgetSession } from '../accounts/signing.ts';
import { api } from '../api/client.ts';
import { Button } from '../design/Button.tsx';
import { Choice } from '../design/Choice.tsx';
import { FormText, submitter, useBinding } from '../design/form.tsx';
import { Notice } from '../design/Notice.tsx';
import { Sheet } from '../design/Sheet.tsx';
import { Text } from '../design/Text.tsx';
import { showToast } from '../device/toast';
import { useMessages } from '../language/messages.ts';
import { outbox, useQueuedFinds } from '../outbox/current-outbox.ts';
import { profileMessages } from './messages.ts';

/** Erasing many years of finds and photos takes longer than other calls. */
const DELETION_TIMEOUT_MS = 300_000;

export function DeletionSheet({ onClose }: { onClose(): void }) {
  const t = useMessages(profileMessages);
  const hasUnsentFinds = useQueuedFinds().length > 0;
  const form = useForm({ resolver: valibotResolver(AccountDeletion), defaultValues: { password: '' } });
  const fate = useBinding(form.control, 'finds');
  const submit = submitter(form, async (body) => {
    await api(profileApi.remove, { body, timeoutMs: DELETION_TIMEOUT_MS });
    await outbox().clearAll();
    await forgetSession();
    showToast(t.deleted, 'done');
  });
  return (
    <Sheet title={t.deleteAccount} onClose={onClose}>
      <Text>{t.deleteText}</Text>
      {hasUnsentFinds && <Notice tone="warning" text={t.unsentLost} />}
      <Choice
        label={t.yourFinds}
        hint={t.fateHints[fate.value]}
        options={FIND_FATES.map((value) => ({ value, label: t.fates[value] }))}
        {...fate}
      />
      <FormText
        control={form.control}
        name="password"
        label={t.currentPassword}
        {...usePasswordInput('current-password')}
      />
      <Button kind="danger" label={t.deleteForGood} busy={form.formState.isSubmitting} onPress={submit} />
    </Sheet>
  );
}
