import { moderationApi } from '@feltbog/core/moderation/api';
import type { Flag } from '@feltbog/core/moderation/flag';
import { useMutation } from '@tanstack/react-query';
import { api } from '../api/client.ts';
import { refreshRoutes } from '../api/queries.ts';
import { Badge } from '../design/Badge.tsx';
import { Button } from '../design/Button.tsx';
import { ConfirmButton } from '../design/ConfirmButton.tsx';
import { Panel, Row } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { Text } from '../design/Text.tsx';
import { Byline } from '../identification/Byline.tsx';
import { useMessages } from '../language/messages.ts';
import { FindRow } from '../observations/FindRow.tsx';
import { adminMessages } from './admin-messages.ts';
import { moderationMessages } from './messages.ts';

export function FlagCard({ flag }: { flag: Flag }) {
  const t = useMessages(adminMessages);
  const { reasons } = useMessages(moderationMessages);
  const { id, kind, find, author, text, explanation } = flag;
  const { mutate, isPending } = useMutation({
    mutationFn: (decision: 'keep' | 'remove') => api(moderationApi.resolveFlag, { params: { id }, body: { decision } }),
    onSettled: () => refreshRoutes(moderationApi.flags),
  });
  return (
    <Panel>
      <Byline name={t.kinds[kind]} time={flag.createdAt}>
        <Badge tone="danger" label={reasons[flag.reason]} />
      </Byline>
      {text ? <Text selectable>{text}</Text> : null}
      {explanation ? <Notice text={t.explained(explanation)} /> : null}
      {find && <FindRow find={find} />}
      {(!find || find.view === 'generalised') && <Notice text={t.partlyShown} />}
      <Row wrap>
        <Button label={t.keep} disabled={isPending} onPress={() => mutate('keep')} />
        <ConfirmButton
          kind="danger"
          label={t.remove}
          question={t.removeTitle}
          consequence={kind === 'find' ? t.removeFind : t.removeEntry}
          disabled={isPending}
          onConfirm={() => mutate('remove')}
        />
        {author && (
          <Button
            kind="plain"
            label={t.writtenBy(author.displayName)}
            href={{ pathname: '/admin/members', params: { id: author.id } }}
          />
        )}
      </Row>
    </Panel>
  );
}
