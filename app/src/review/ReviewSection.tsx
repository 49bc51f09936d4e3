import { hasRole } from '@feltbog/core/accounts/user';
import type { Observation } from '@feltbog/core/observations/observation';
import { useUser } from '../accounts/session.ts';
import { LiftHiding } from '../hiding/LiftHiding.tsx';
import { FindDoubts } from '../plausibility/FindDoubts.tsx';
import { DecisionButtons } from './DecisionButtons.tsx';
import { History } from './History.tsx';

export function ReviewSection({ find, isOwn }: { find: Observation; isOwn: boolean }) {
  const isReviewer = hasRole(useUser(), 'reviewer');
  const whole = find.view === 'exact' && (isOwn || isReviewer) ? find : undefined;
  // As a key, it has doubts and history read again when the find changes.
  const edition = find.view === 'generalised' ? find.status : find.version;
  return (
    <>
      {whole?.hidden && <LiftHiding find={whole} isOwn={isOwn} />}
      {whole?.status === 'identified' && <FindDoubts key={`doubts ${edition}`} find={whole} />}
      {whole && !isOwn && <DecisionButtons find={whole} />}
      <History key={edition} findId={find.id} />
    </>
  );
}
