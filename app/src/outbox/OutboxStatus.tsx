import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useSession } from '../accounts/session.ts';
import { useIsOnline } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { Notice } from '../design/Notice.tsx';
import { toastError } from '../language/errors.ts';
import { useMessages } from '../language/messages.ts';
import { outbox } from './current-outbox.ts';
import { LostFindsNotice } from './LostFindsNotice.tsx';
import { outboxMessages } from './messages.ts';
import { useOutbox } from './outbox-state.ts';
import { syncStateOf } from './queued-find.ts';
import { StrandedFindsNotice } from './StrandedFindsNotice.tsx';

/** How the whole queue is doing. Above the list itself it needs no way there, and always says when all is sent. */
export function OutboxStatus({ aboveList }: { aboveList?: boolean }) {
  const t = useMessages(outboxMessages);
  const { queued, sent, progress, hasSent } = useOutbox();
  const isOnline = useIsOnline();
  const canSend = !useSession(({ ended }) => ended) && isOnline;
  const failed = queued.filter((find) => syncStateOf(find) === 'failed').length;
  const mayRetry = queued.some((find) => syncStateOf(find) === 'failed' && find.clashes.length === 0);
  const waiting = queued.length - failed;
  const isAllSent = queued.length === 0 && sent.length > 0 && !sent.some(({ lost }) => lost);

  return (
    <>
      <StrandedFindsNotice />
      <LostFindsNotice />
      {failed > 0 && (
        <Notice tone="danger" text={t.troubled(failed)}>
          {mayRetry && <Button label={t.retryAll} onPress={() => outbox().retryAll().catch(toastError)} />}
          {!aboveList && <Button label={t.show} href="/observations" />}
        </Notice>
      )}
      {waiting > 0 && (
        <Notice
          icon={CloudUpload}
          text={progress !== null && canSend ? t.sending(progress + 1, progress + waiting) : t.waiting(waiting)}
        >
          {/* It stays while sending, or each retry would take the keyboard's focus from it. */}
          {canSend && <Button kind="plain" label={t.sendNow} onPress={() => outbox().send()} />}
        </Notice>
      )}
      {isAllSent && (aboveList || hasSent) && <Notice tone="good" icon={CloudCheck} text={t.allSent} />}
    </>
  );
}
