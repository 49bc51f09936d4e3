import type { PublicMember } from '@feltbog/core/accounts/user';
import { moderationApi } from '@feltbog/core/moderation/api';
import { useMutation } from '@tanstack/react-query';
import { api } from '../api/client.ts';
import { refreshRoutes } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { ConfirmButton } from '../design/ConfirmButton.tsx';
import { useMessages } from '../language/messages.ts';
import { adminMessages } from './admin-messages.ts';

export function SuspendButton({ member, suspended }: { member: PublicMember; suspended: boolean }) {
  const t = useMessages(adminMessages);
  const { mutate, isPending } = useMutation({
    mutationFn: () => api(moderationApi.setSuspended, { params: { id: member.id }, body: { suspended: !suspended } }),
    onSettled: () => refreshRoutes(moderationApi.members),
  });
  if (suspended) return <Button label={t.reinstate} busy={isPending} onPress={() => mutate()} />;
  return (
    <ConfirmButton
      kind="danger"
      label={t.suspend}
      question={t.suspendTitle(member.displayName)}
      consequence={t.suspendText}
      busy={isPending}
      onConfirm={() => mutate()}
    />
  );
}
