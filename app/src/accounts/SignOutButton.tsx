import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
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
  const [warning, setWarning] = useState(false);
  const { mutate, isPending } = useMutation({ mutationFn: signOut, onMutate: () => setWarning(false) });
  return (
    <>
      <Button label={label} icon={LogOut} busy={isPending} onPress={() => (unsent > 0 ? setWarning(true) : mutate())} />
      {warning && (
        <Confirm
          title={t.signOutTitle}
          text={t.signOutText(unsent)}
          confirmLabel={label}
          onConfirm={() => mutate()}
          onClose={() => setWarning(false)}
        />
      )}
    </>
  );
}
