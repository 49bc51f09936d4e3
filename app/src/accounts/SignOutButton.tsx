import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { Button } from '../design/Button.tsx';
import { useMessages } from '../language/messages.ts';
import { accountMessages } from './messages.ts';
import { signOut } from './signing.ts';

export function SignOutButton() {
  const { mutate, isPending } = useMutation({ mutationFn: signOut });
  return (
    <Button label={useMessages(accountMessages).signOut} icon={LogOut} busy={isPending} onPress={() => mutate()} />
  );
}
