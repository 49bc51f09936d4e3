import type { PublicMember } from '@feltbog/core/accounts/user';
import { profileApi } from '@feltbog/core/profile/api';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { api } from '../api/client.ts';
import { serverAddress } from '../api/server-address.ts';
import { Button } from '../design/Button.tsx';
import { Sheet } from '../design/Sheet.tsx';
import { Text } from '../design/Text.tsx';
import { TextField } from '../design/TextField.tsx';
import { formatInstant } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { profileMessages } from './messages.ts';

/** For admins: makes a one-time link, and shows it for copying. */
export function ResetLinkButton({ member: { id, displayName } }: { member: PublicMember }) {
  const t = useMessages(profileMessages);
  const language = useLanguage();
  const making = useMutation({ mutationFn: () => api(profileApi.makeResetLink, { params: { id } }) });
  const link = making.data;
  return (
    <>
      <Button label={t.resetLink} icon={KeyRound} busy={making.isPending} onPress={() => making.mutate()} />
      {link && (
        <Sheet title={t.resetLinkFor(displayName)} onClose={making.reset}>
          <Text>{t.resetLinkText(formatInstant(link.expiresAt, language))}</Text>
          <TextField
            label={t.link}
            value={link.url ?? (serverAddress() || location.origin) + link.path}
            multiline
            selectTextOnFocus
            showSoftInputOnFocus={false}
          />
        </Sheet>
      )}
    </>
  );
}
