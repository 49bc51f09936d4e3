import { RejectReason } from '@feltbog/core/review/decision';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '../design/Button.tsx';
import { FormText, submitter } from '../design/form.tsx';
import { ListRow } from '../design/ListRow.tsx';
import { Column } from '../design/layout.tsx';
import { Sheet } from '../design/Sheet.tsx';
import { Text } from '../design/Text.tsx';
import { hasKeys } from '../device/keys';
import { useMessages } from '../language/messages.ts';
import { KeyCap } from './KeyCap.tsx';
import { reviewMessages } from './messages.ts';
import { useKeys } from './use-keys.ts';

const resolver = valibotResolver(v.object({ reason: RejectReason }));

interface Props {
  onReject(reason: string): void;
  onClose(): void;
  /** What was typed for a rejection that did not get through. */
  initialReason?: string;
}

/** A stock reason rejects at once, since that can be undone. */
export function RejectSheet({ onReject, onClose, initialReason = '' }: Props) {
  const t = useMessages(reviewMessages);
  const form = useForm({ defaultValues: { reason: initialReason }, resolver });
  function reject(reason: string) {
    onClose();
    onReject(reason);
  }
  const submit = submitter(form, async ({ reason }) => reject(reason));
  useKeys(Object.fromEntries(t.stockReasons.map((reason, index) => [index + 1, () => reject(reason)])), 'dialog');

  return (
    <Sheet title={t.rejectTitle} onClose={onClose}>
      <Column gap="none">
        {t.stockReasons.map((reason, index) => (
          <ListRow key={reason} leading={hasKeys && <KeyCap name={String(index + 1)} />} onPress={() => reject(reason)}>
            <Text>{reason}</Text>
          </ListRow>
        ))}
      </Column>
      <FormText control={form.control} name="reason" label={t.ownReason} hint={t.reasonHint} onSubmitEditing={submit} />
      <Button kind="danger" label={t.reject} onPress={submit} />
    </Sheet>
  );
}
