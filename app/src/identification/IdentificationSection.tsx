import { identificationApi } from '@feltbog/core/identification/api';
import type { Discussion } from '@feltbog/core/identification/discussion';
import type { Observation } from '@feltbog/core/observations/observation';
import { useQuery } from '@tanstack/react-query';
import { useSignInHref } from '../accounts/return-path.ts';
import { useUser } from '../accounts/session.ts';
import { QUIET, routeQuery } from '../api/queries.ts';
import { useLive } from '../api/use-live.ts';
import { Button } from '../design/Button.tsx';
import { Section } from '../design/layout.tsx';
import { Notice } from '../design/Notice.tsx';
import { QueryView } from '../design/states.tsx';
import { useMessages } from '../language/messages.ts';
import { CommentForm } from './CommentForm.tsx';
import { CommentRow } from './CommentRow.tsx';
import { identificationMessages } from './messages.ts';
import { Suggestions } from './Suggestions.tsx';

function helpersIn({ suggestions, comments }: Discussion) {
  const members = [
    ...suggestions.flatMap(({ helper }) => helper ?? []),
    ...comments.flatMap(({ author, byOwner }) => (author && !byOwner ? author : [])),
  ];
  return [...new Map(members.map((member) => [member.id, member])).values()];
}

export function IdentificationSection({ find, isOwn }: { find: Observation; isOwn: boolean }) {
  const t = useMessages(identificationMessages);
  const user = useUser();
  const signInHref = useSignInHref();
  const query = useQuery({
    ...routeQuery(identificationApi.discussion, { params: { id: find.id } }),
    ...useLive(),
    meta: QUIET,
  });
  return (
    <QueryView query={query}>
      {(discussion) => (
        <>
          {user && find.view === 'generalised' && <Notice text={t.ownThreadOnly} />}
          <Suggestions find={find} isOwn={isOwn} discussion={discussion} />
          <Section title={t.comments}>
            {discussion.comments.map((comment) => (
              <CommentRow key={comment.id} comment={comment} findId={find.id} />
            ))}
            {user ? (
              <CommentForm findId={find.id} helpers={isOwn && find.hidden ? helpersIn(discussion) : []} />
            ) : (
              <Button label={t.signInToHelp} href={signInHref} />
            )}
          </Section>
        </>
      )}
    </QueryView>
  );
}
