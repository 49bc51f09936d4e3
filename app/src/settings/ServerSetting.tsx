import { createApiClient } from '@feltbog/core/api/client';
import { installationApi } from '@feltbog/core/installation/api';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { forgetSession } from '../accounts/signing.ts';
import { serverAddress } from '../api/server-address.ts';
import { httpTransport } from '../api/transport.ts';
import { Button } from '../design/Button.tsx';
import { FormText, submitter } from '../design/form.tsx';
import { Column } from '../design/layout.tsx';
import { showToast } from '../device/toast';
import { useInstallation } from '../installation/installation.ts';
import { useMessages } from '../language/messages.ts';
import { settingsMessages } from './messages.ts';
import { usePreferences } from './preferences.ts';

const ServerForm = v.object({
  address: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('required'),
    v.transform((address) => (/^https?:\/\//i.test(address) ? address : `https://${address}`).replace(/\/+$/, '')),
    v.url('invalid_value'),
  ),
});

async function connect(address: string) {
  const known = await createApiClient(httpTransport(address, {}))(installationApi.describe, {});
  // One server's token must never be sent to another.
  if (address !== serverAddress()) await forgetSession();
  await usePreferences.save({ serverUrl: address });
  await useInstallation.save({ known });
}

export function ServerSetting() {
  const t = useMessages(settingsMessages);
  const form = useForm({ resolver: valibotResolver(ServerForm), defaultValues: { address: serverAddress() } });
  const submit = submitter(form, async ({ address }) => {
    await connect(address);
    showToast(t.connected, 'done');
  });
  return (
    <Column gap="s">
      <FormText
        control={form.control}
        name="address"
        label={t.server}
        hint={t.serverHint}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <Button label={t.connect} busy={form.formState.isSubmitting} onPress={submit} />
    </Column>
  );
}
