import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMessages } from '../language/messages.ts';
import { Button } from './Button.tsx';
import { designMessages } from './messages.ts';

export function MoreButton({
  query,
}: {
  query: Pick<UseInfiniteQueryResult, 'hasNextPage' | 'isFetchingNextPage' | 'fetchNextPage'>;
}) {
  const t = useMessages(designMessages);
  return query.hasNextPage ? (
    <Button label={t.showMore} busy={query.isFetchingNextPage} onPress={() => query.fetchNextPage()} />
  ) : null;
}
