import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useIsOnline } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { Confirm } from '../design/Sheet.tsx';
import { useMessages } from '../language/messages.ts';
import { useQueuedFinds } from '../outbox/current-outbox.ts';
import { outboxMessages } from '../outbox/messages.ts';
import { accountMessages } from './messages.ts';
import { signOut } from './signing.ts';

export function SignOutButton() {
  const t = useMessages(outboxMessages);
  const label = useMessages(accountMessages).signOut;
  const unsent = useQueuedFinds().length;
  const isOnline = useIsOnline();
  const caution = [unsent > 0 && t.signOutText(unsent), !isOnline && t.signOutOffline].filter(Boolean).join(' ');
  const [warning, setWarning] = useState(false);
  const { mutate, isPending } = useMutation({ mutationFn: signOut, onMutate: () => setWarning(false) });
  return (
    <>
      <Button label={label} icon={LogOut} busy={isPending} onPress={() => (caution ? setWarning(true) : mutate())} />
      {warning && (
        <Confirm
          title={unsent > 0 ? t.signOutTitle : `${label}?`}
          text={caution}
          confirmLabel={label}
          onConfirm={() => mutate()}
          onClose={() => setWarning(false)}
        />
      )}
    </>
  );
}
