import { identificationApi } from '@feltbog/core/identification/api';
import type { Comment } from '@feltbog/core/identification/discussion';
import { useMutation } from '@tanstack/react-query';
import { useUser } from '../accounts/session.ts';
import { api } from '../api/client.ts';
import { Badge } from '../design/Badge.tsx';
import { ConfirmButton } from '../design/ConfirmButton.tsx';
import { Column, Flexible, Row } from '../design/layout.tsx';
import { Text } from '../design/Text.tsx';
import { space, TARGET_SIZE, useColors } from '../design/theme.ts';
import { useMessages } from '../language/messages.ts';
import { FlagButton } from '../moderation/FlagButton.tsx';
import { Byline } from './Byline.tsx';
import { identificationMessages } from './messages.ts';
import { refreshDiscussions } from './refresh.ts';

export function CommentRow({ comment, findId }: { comment: Comment; findId: string }) {
  const t = useMessages(identificationMessages);
  const user = useUser();
  const { id, author, to } = comment;
  const isMine = author !== null && author.id === user?.id;
  const remove = useMutation({
    mutationFn: () => api(identificationApi.removeComment, { params: { id } }),
    onSettled: refreshDiscussions,
  });
  return (
    <Column gap="none" style={{ paddingBottom: space.s, borderBottomWidth: 1, borderColor: useColors().rule }}>
      <Row wrap style={{ minHeight: TARGET_SIZE }}>
        <Flexible least={160}>
          <Byline name={author?.displayName ?? t.observer} time={comment.createdAt}>
            {comment.byOwner && author && <Badge label={t.observerBadge} />}
            {to && <Badge label={t.to(to.displayName)} />}
          </Byline>
        </Flexible>
        {isMine && (
          <ConfirmButton
            kind="plain"
            label={t.delete}
            question={t.deleteTitle}
            consequence={t.removedForGood}
            busy={remove.isPending}
            onConfirm={() => remove.mutate()}
          />
        )}
        {user && !isMine && <FlagButton findId={findId} entryId={id} author={author} />}
      </Row>
      <Text selectable>{comment.text}</Text>
    </Column>
  );
}
