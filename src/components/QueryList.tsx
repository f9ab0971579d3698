import type { ComponentProps, ReactElement } from 'react';

import { getNextPageProps } from './nextPageProps';
import { PagedList } from './PagedList';
import { QueryGuard, type InfiniteQuery } from './QueryGuard';
import { useAsyncAction } from './useAsyncAction';

interface QueryListProps<Page, Item> extends Omit<ComponentProps<typeof PagedList<Item>>, 'data'> {
  query: InfiniteQuery<Page>;
  getPageItems: (page: Page) => Item[];
  errorTitle: string;
}

/** A PagedList for an infinite query, with its loading, error and stale states. */
export function QueryList<Page, Item>({
  query,
  getPageItems,
  errorTitle,
  ...listProps
}: QueryListProps<Page, Item>): ReactElement {
  const [refreshList, isRefreshing] = useAsyncAction(() => query.refetch());
  return (
    <QueryGuard query={query} errorTitle={errorTitle}>
      <PagedList
        data={query.currentData?.pages.flatMap(getPageItems)}
        isRefreshing={isRefreshing}
        onRefresh={refreshList}
        {...getNextPageProps(query)}
        {...listProps}
      />
    </QueryGuard>
  );
}
