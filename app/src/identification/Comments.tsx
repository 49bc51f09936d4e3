import type { Discussion } from '@feltbog/core/identification/discussion';
import type { Observation } from '@feltbog/core/observations/observation';
import type { UseQueryResult } from '@tanstack/react-query';
import { useSignInHref } from '../accounts/return-path.ts';
import { useUser } from '../accounts/session.ts';
import { Button } from '../design/Button.tsx';
import { Section } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { QueryView } from '../design/states.tsx';
import { useMessages } from '../language/messages.ts';
import { CommentForm } from './CommentForm.tsx';
import { CommentRow } from './CommentRow.tsx';
import { identificationMessages } from './messages.ts';

function helpersIn({ suggestions, comments }: Discussion) {
  const members = [
    ...suggestions.flatMap(({ helper }) => helper ?? []),
    ...comments.flatMap(({ author, byOwner }) => (author && !byOwner ? author : [])),
  ];
  return [...new Map(members.map((member) => [member.id, member])).values()];
}

interface Props {
  find: Observation;
  isOwn: boolean;
  query: UseQueryResult<Discussion>;
}

export function Comments({ find, isOwn, query }: Props) {
  const t = useMessages(identificationMessages);
  const user = useUser();
  const signInHref = useSignInHref();
  return (
    <QueryView query={query}>
      {(discussion) => (
        <Section title={t.comments}>
          {user && find.view === 'generalised' && <Notice text={t.ownThreadOnly} />}
          {discussion.comments.map((comment) => (
            <CommentRow key={comment.id} comment={comment} findId={find.id} />
          ))}
          {user ? (
            <CommentForm findId={find.id} helpers={isOwn && find.hidden ? helpersIn(discussion) : []} />
          ) : (
            <Button label={t.signInToHelp} href={signInHref} />
          )}
        </Section>
      )}
    </QueryView>
  );
}
