import { Button } from '../design/Button.tsx';
import { ConfirmButton } from '../design/ConfirmButton.tsx';
import { Notice } from '../design/Notice.tsx';
import { toastError } from '../language/errors.ts';
import { useMessages } from '../language/messages.ts';
import { outbox } from './current-outbox.ts';
import { outboxMessages } from './messages.ts';
import { useOutbox } from './outbox-state.ts';

/** The offer to send again what a restored server has never heard of. */
export function LostFindsNotice() {
  const t = useMessages(outboxMessages);
  const { queued, sent } = useOutbox();
  const lost = sent.filter(({ find, lost }) => lost && !queued.some(({ id }) => id === find.id));
  if (lost.length === 0) return null;

  async function applyToAll(act: (id: string) => Promise<void>) {
    for (const { find } of [...lost].reverse()) await act(find.id);
  }

  return (
    <Notice tone="warning" text={t.lost(lost.length)}>
      <Button label={t.resend} onPress={() => applyToAll(outbox().resend).catch(toastError)} />
      <ConfirmButton
        kind="plain"
        label={t.forget}
        question={t.forgetTitle}
        consequence={t.forgetText}
        onConfirm={() => applyToAll(outbox().forgetLost).catch(toastError)}
      />
    </Notice>
  );
}
