import type { List } from '@feltbog/core/api/schemas';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { MoreButton } from './MoreButton.tsx';
import { QueryView } from './states.tsx';

interface Props<Item> {
  query: UseInfiniteQueryResult<InfiniteData<List<Item>>>;
  empty: ReactNode;
  children(items: Item[]): ReactNode;
}

/** The pages of a list that are read so far, or its loading, offline, error or empty state. */
export function PagedList<Item>({ query, empty, children }: Props<Item>) {
  return (
    <QueryView query={query}>
      {({ pages }) => {
        const items = pages.flatMap((page) => page.items);
        return (
          <>
            {items.length > 0 ? children(items) : empty}
            <MoreButton query={query} />
          </>
        );
      }}
    </QueryView>
  );
}
