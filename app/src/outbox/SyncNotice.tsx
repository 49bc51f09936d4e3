import { useIsOnline } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { Notice } from '../design/Notice.tsx';
import { codeText } from '../language/errors.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { outbox } from './current-outbox.ts';
import { outboxMessages } from './messages.ts';
import { type QueuedFind, syncStateOf } from './queued-find.ts';

/** Why a find has not been sent, and what the member can do about it. */
export function SyncNotice({ queued }: { queued: QueuedFind }) {
  const t = useMessages(outboxMessages);
  const language = useLanguage();
  const isOnline = useIsOnline();
  if (syncStateOf(queued) === 'local') return isOnline ? null : <Notice text={t.savedHere} />;

  const { id, refusal, base } = queued;
  const isConflict = refusal === 'stale_version';
  const reason = refusal ? codeText(refusal, language) : t.gaveUp;
  return (
    <Notice tone="danger" text={isConflict ? t.conflict : reason}>
      <Button label={isConflict ? t.keepMine : t.retry} onPress={() => outbox().retry(id)} />
      {base && <Button label={t.discard} onPress={() => outbox().discard(id)} />}
    </Notice>
  );
}
