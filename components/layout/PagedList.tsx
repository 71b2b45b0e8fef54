import type { Page } from '@weftwatch/domain/contracts/fields';
import { uniqBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';

import { GroupedList } from '@/components/common/GroupedList';

import { Fetched, type Query } from './Fetched';

export interface PagedQuery<Item> extends Query<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  isShown?: (item: Item) => boolean;
  renderRow: (item: Item) => ReactNode;
  empty: ReactElement;
}

const idOf = ({ id }: { id: string }) => id;

/** A list that grows without end, fetched a page at a time as it is scrolled. */
export const PagedList = <Item extends { id: string }>({
  query,
  isShown = () => true,
  ...list
}: PagedListProps<Item>) => (
  <Fetched query={query}>
    {({ pages }) => (
      <GroupedList
        {...list}
        items={uniqBy(
          pages.flatMap((page) => page.items),
          idOf,
        ).filter(isShown)}
        keyOf={idOf}
        loadingMore={query.isFetchingNextPage}
        onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
        onRefresh={query.refetch}
      />
    )}
  </Fetched>
);
