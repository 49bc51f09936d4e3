import { observationsApi } from '@feltbog/core/observations/api';
import Eye from 'lucide-react-native/icons/eye';
import { useEffect, useState } from 'react';
import { accountScope, useSession } from '../accounts/session.ts';
import { api } from '../api/client.ts';
import { Notice } from '../design/Notice.tsx';
import { storage } from '../device/storage';
import { useMessages } from '../language/messages.ts';
import { useQueuedFinds } from '../outbox/current-outbox.ts';
import { hidingMessages } from './messages.ts';

/** True unless the device or the server knows of a report, so that a newcomer without signal is told too. */
function useIsFirstReport(): boolean {
  const key = `${useSession(accountScope)}hasReported`;
  const hasQueued = useQueuedFinds().length > 0;
  const [isFirst, setIsFirst] = useState(false);
  useEffect(() => {
    async function findOut() {
      if (await storage.get(key)) return;
      setIsFirst(!hasQueued);
      if (!hasQueued && (await api(observationsApi.mine, { query: { limit: 1 } })).items.length === 0) return;
      setIsFirst(false);
      await storage.update(key, () => true);
    }
    findOut().catch(() => setIsFirst(!hasQueued));
  }, [key, hasQueued]);
  return isFirst;
}

export function FirstReportNotice() {
  const t = useMessages(hidingMessages);
  return useIsFirstReport() ? <Notice icon={Eye} text={t.becomesPublic} /> : null;
}
