import type { PublicMember } from '@feltbog/core/accounts/user';
import { moderationApi } from '@feltbog/core/moderation/api';
import { FLAG_REASONS, NewFlag } from '@feltbog/core/moderation/flag';
import { valibotResolver } from '@hookform/resolvers/valibot';
import Ban from 'lucide-react-native/icons/ban';
import { useForm } from 'react-hook-form';
import { api } from '../api/client.ts';
import { Button } from '../design/Button.tsx';
import { Choice } from '../design/Choice.tsx';
import { FormText, submitter, useBinding } from '../design/form.tsx';
import { Column } from '../design/layout.tsx';
import { Sheet } from '../design/Sheet.tsx';
import { Text } from '../design/Text.tsx';
import { showToast } from '../device/toast';
import { useMessages } from '../language/messages.ts';
import { moderationMessages } from './messages.ts';
import { useBlockChange } from './use-block.ts';

export interface Flaggable {
  findId: string;
  /** A suggestion or comment. Without it, the find itself. */
  entryId?: string;
  author: PublicMember | null;
}

export function FlagSheet({ findId, entryId, author, onClose }: Flaggable & { onClose(): void }) {
  const t = useMessages(moderationMessages);
  const form = useForm({ resolver: valibotResolver(NewFlag), defaultValues: { entryId, explanation: '' } });

  function finish(message: string) {
    showToast(message, 'done');
    onClose();
  }
  const block = useBlockChange('block', () => finish(t.blocked));
  const submit = submitter(form, async (body) => {
    await api(moderationApi.flag, { params: { id: findId }, body });
    finish(t.flagSent);
  });

  return (
    <Sheet title={t.flagTitle} onClose={onClose}>
      <Choice
        label={t.reason}
        options={FLAG_REASONS.map((value) => ({ value, label: t.reasons[value] }))}
        {...useBinding(form.control, 'reason')}
      />
      <FormText control={form.control} name="explanation" label={t.explanation} multiline />
      <Button kind="main" label={t.sendFlag} busy={form.formState.isSubmitting} onPress={submit} />
      {author && (
        <Column gap="s">
          <Button
            kind="danger"
            label={t.block(author.displayName)}
            icon={Ban}
            busy={block.isPending}
            onPress={() => block.mutate(author.id)}
          />
          <Text variant="small" color="muted">
            {t.blockHint}
          </Text>
        </Column>
      )}
    </Sheet>
  );
}
