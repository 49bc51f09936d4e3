import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useStore } from 'zustand';
import { Button } from '../design/Button.tsx';
import { EmptyState, Failure, Loading } from '../design/states.tsx';
import { useMessages } from '../language/messages.ts';
import type { Desk } from './desk.ts';
import { reviewMessages } from './messages.ts';

const NO_FILTER = { groupId: undefined, speciesId: undefined, photo: undefined };

export function NoCards({ desk }: { desk: Desk }) {
  const t = useMessages(reviewMessages);
  const { query, cursor, isLoading, loadError } = useStore(desk.store);
  if (loadError) return <Failure error={loadError} onRetry={desk.load} />;
  if (isLoading || cursor === undefined) return <Loading />;
  if (!(query.groupId ?? query.speciesId ?? query.photo))
    return <EmptyState icon={BadgeCheck} title={t.allDone} text={t.allDoneHint} />;
  return (
    <EmptyState icon={BadgeCheck} title={t.noMatch}>
      <Button label={t.clearFilter} onPress={() => desk.restart(NO_FILTER)} />
    </EmptyState>
  );
}
