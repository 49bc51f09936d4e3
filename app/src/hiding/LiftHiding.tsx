import { hidingApi } from '@feltbog/core/hiding/api';
import { observationsApi } from '@feltbog/core/observations/api';
import type { ExactObservation } from '@feltbog/core/observations/observation';
import { useMutation } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import { api } from '../api/client.ts';
import { refreshRoutes } from '../api/queries.ts';
import { ConfirmButton } from '../design/ConfirmButton.tsx';
import { useMessages } from '../language/messages.ts';
import { hidingMessages } from './messages.ts';

/** For the owner and reviewers. The server refuses while the species is sensitive. */
export function LiftHiding({ find, isOwn }: { find: ExactObservation; isOwn: boolean }) {
  const t = useMessages(hidingMessages);
  const lift = useMutation({
    mutationFn: () => api(hidingApi.lift, { params: { id: find.id }, body: { version: find.version } }),
    onSettled: () => refreshRoutes(observationsApi.get),
  });
  return (
    <ConfirmButton
      label={t.lift}
      icon={Eye}
      question={t.liftTitle}
      consequence={find.hidePlace && !isOwn ? `${t.ownersChoice} ${t.liftText}` : t.liftText}
      busy={lift.isPending}
      onConfirm={() => lift.mutate()}
    />
  );
}
