import type { Observation } from '@feltbog/core/observations/observation';
import { useUser } from '../accounts/session.ts';
import { Row } from '../design/layout.tsx';
import { FlagButton } from './FlagButton.tsx';

export function FindModeration({ find, isOwn }: { find: Observation; isOwn: boolean }) {
  if (!useUser() || isOwn) return null;
  return (
    <Row>
      <FlagButton findId={find.id} author={find.view === 'generalised' ? null : find.observer} />
    </Row>
  );
}
