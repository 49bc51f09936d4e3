import type { PublicMember } from '@feltbog/core/accounts/user';
import { identificationApi } from '@feltbog/core/identification/api';
import { NewComment } from '@feltbog/core/identification/discussion';
import { valibotResolver } from '@hookform/resolvers/valibot';
import Send from 'lucide-react-native/icons/send';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '../api/client.ts';
import { Button } from '../design/Button.tsx';
import { Choice } from '../design/Choice.tsx';
import { FormText, submitter } from '../design/form.tsx';
import { Column, Row } from '../design/layout.tsx';
import { newId } from '../device/ids.ts';
import { useMessages } from '../language/messages.ts';
import { identificationMessages } from './messages.ts';
import { refreshDiscussions } from './refresh.ts';

const NO_HELPER = '';

/** `helpers` are those whom the owner of a hidden find can answer, one at a time. */
export function CommentForm({ findId, helpers }: { findId: string; helpers: PublicMember[] }) {
  const t = useMessages(identificationMessages);
  const form = useForm({ resolver: valibotResolver(NewComment), defaultValues: { text: '' } });
  const [chosen, setChosen] = useState<string>();
  const recipient = chosen ?? helpers.at(-1)?.id ?? NO_HELPER;
  const unconfirmed = useRef<{ id: string; text: string }>(null);

  const submit = submitter(form, async ({ text }) => {
    if (unconfirmed.current?.text !== text) unconfirmed.current = { id: newId(), text };
    const body = { ...unconfirmed.current, toMemberId: recipient || undefined };
    await api(identificationApi.comment, { params: { id: findId }, body });
    unconfirmed.current = null;
    form.reset();
    await refreshDiscussions();
  });

  const recipients = [
    ...helpers.map(({ id, displayName }) => ({ value: id, label: displayName })),
    { value: NO_HELPER, label: t.reviewersOnly },
  ];
  return (
    <Column gap="s">
      <FormText control={form.control} name="text" label={t.writeComment} multiline />
      {helpers.length > 0 && (
        <Choice label={t.recipient} hint={t.answerOne} options={recipients} value={recipient} onChange={setChosen} />
      )}
      <Row>
        <Button label={t.sendComment} icon={Send} busy={form.formState.isSubmitting} onPress={submit} />
      </Row>
    </Column>
  );
}
