import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useSession } from '../accounts/session.ts';
import { api } from '../api/client.ts';
import { QUIET } from '../api/queries.ts';
import { Button } from '../design/Button.tsx';
import { ConfirmButton } from '../design/ConfirmButton.tsx';
import { Column, Fact } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { Sheet } from '../design/Sheet.tsx';
import { Text } from '../design/Text.tsx';
import { storage } from '../device/storage';
import { formatInstant } from '../language/format.ts';
import { useLanguage, useMessages } from '../language/messages.ts';
import { identityLabel } from '../species/identity-label.ts';
import { currentHolder, outbox } from './current-outbox.ts';
import { outboxMessages } from './messages.ts';
import {
  adoptStranded,
  countStranded,
  discardStranded,
  type Holder,
  listStranded,
  type Stranded,
} from './stranded-finds.ts';

function StrandedList({ stranded: { finds, drafts } }: { stranded: Stranded }) {
  const t = useMessages(outboxMessages);
  const language = useLanguage();
  return (
    <Column gap="none">
      {finds.map(({ id, fields: { identity, observedAt } }) => (
        <Fact key={id} label={identityLabel(identity, language)}>
          {formatInstant(observedAt, language)}
        </Fact>
      ))}
      {drafts.length > 0 && <Fact label={t.drafts}>{drafts.length}</Fact>}
    </Column>
  );
}

function Offer({ holder }: { holder: Holder }) {
  const t = useMessages(outboxMessages);
  const [isOpen, setIsOpen] = useState(false);
  const { data: [stranded] = [], refetch } = useQuery({
    queryKey: ['stranded', holder],
    queryFn: () => listStranded(storage, api, holder),
    meta: QUIET,
  });
  const { mutate, isPending } = useMutation({
    mutationFn: (settle: () => Promise<void>) => settle(),
    onSuccess: () => setIsOpen(false),
    onSettled: () => refetch(),
  });
  if (!stranded) return null;

  return (
    <Notice tone="warning" text={t.stranded(countStranded(stranded))}>
      <Button label={t.seeStranded} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t.strandedTitle} onClose={() => setIsOpen(false)}>
          <Text>{t.strandedText}</Text>
          <Button
            kind="main"
            label={t.adopt}
            busy={isPending}
            onPress={() => mutate(() => adoptStranded(storage, stranded, outbox(), holder.scope))}
          />
          <StrandedList stranded={stranded} />
          <ConfirmButton
            kind="plain"
            label={t.forget}
            question={t.forgetTitle}
            consequence={t.forgetText}
            disabled={isPending}
            onConfirm={() => mutate(() => discardStranded(storage, stranded, holder.scope))}
          />
        </Sheet>
      )}
    </Notice>
  );
}

/** The offer to send the finds of an account that the server has lost to the member's new one. */
export function StrandedFindsNotice() {
  const { ended } = useSession();
  const holder = currentHolder();
  return holder && !ended ? <Offer holder={holder} /> : null;
}
