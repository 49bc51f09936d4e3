import { useState } from 'react';
import { Button } from '../design/Button.tsx';
import { Notice } from '../design/Notice.tsx';
import { Confirm } from '../design/Sheet.tsx';
import { toastError } from '../language/errors.ts';
import { useMessages } from '../language/messages.ts';
import { outbox } from './current-outbox.ts';
import { outboxMessages } from './messages.ts';
import { useOutbox } from './outbox-state.ts';

/** The offer to send again what a restored server has never heard of. */
export function LostFindsNotice() {
  const t = useMessages(outboxMessages);
  const { queued, sent } = useOutbox();
  const [confirming, setConfirming] = useState(false);
  const lost = sent.filter(({ find, lost }) => lost && !queued.some(({ id }) => id === find.id));
  if (lost.length === 0) return null;

  async function applyToAll(act: (id: string) => Promise<void>) {
    setConfirming(false);
    for (const { find } of [...lost].reverse()) await act(find.id);
  }

  return (
    <Notice tone="warning" text={t.lost(lost.length)}>
      <Button label={t.resend} onPress={() => applyToAll(outbox().resend).catch(toastError)} />
      <Button kind="plain" label={t.forget} onPress={() => setConfirming(true)} />
      {confirming && (
        <Confirm
          title={t.forgetTitle}
          text={t.forgetText}
          confirmLabel={t.forget}
          onConfirm={() => applyToAll(outbox().forgetLost).catch(toastError)}
          onClose={() => setConfirming(false)}
        />
      )}
    </Notice>
  );
}
