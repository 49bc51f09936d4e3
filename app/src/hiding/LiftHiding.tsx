import { hidingApi } from '@feltbog/core/hiding/api';
import { observationsApi } from '@feltbog/core/observations/api';
import type { ExactObservation } from '@feltbog/core/observations/observation';
import { useMutation } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { api } from '../api/client.ts';
import { refreshRoutes } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { Confirm } from '../design/Sheet.tsx';
import { useMessages } from '../language/messages.ts';
import { hidingMessages } from './messages.ts';

/** For the owner and reviewers. The server refuses while the species is sensitive. */
export function LiftHiding({ find, isOwn }: { find: ExactObservation; isOwn: boolean }) {
  const t = useMessages(hidingMessages);
  const [asking, setAsking] = useState(false);
  const lift = useMutation({
    mutationFn: () => api(hidingApi.lift, { params: { id: find.id }, body: { version: find.version } }),
    onMutate: () => setAsking(false),
    onSettled: () => refreshRoutes(observationsApi.get),
  });
  return (
    <>
      <Button label={t.lift} icon={Eye} busy={lift.isPending} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          title={t.liftTitle}
          text={find.hidePlace && !isOwn ? `${t.ownersChoice} ${t.liftText}` : t.liftText}
          confirmLabel={t.lift}
          onConfirm={() => lift.mutate()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
