import { useEffect, useState } from 'react';
import { useOnline } from '~/lib/connectivity';
import { hasCode } from '~/lib/http/api-error';
import type { PagedQuery } from './use-list';

interface LoadMore {
  canLoadMore: boolean;
  onEndReached: () => void;
}

/** Rows enough to need scrolling on a phone. */
const screenful = 10;

/** Loads the next page as soon as it is both wanted and possible, which a refresh can hold up. */
export function useLoadMore(query: PagedQuery<unknown>, rowCount: number): LoadMore {
  const { data, error, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage, refetch } =
    query;
  const canLoadMore = useOnline() && hasNextPage && !isFetchNextPageError;
  const [scrolledTo, setScrolledTo] = useState<string | null>();
  const lastPage = data?.pages.at(-1);
  const cursor = lastPage?.nextCursor;

  // Mutes can empty a page that has more behind it, and then no scrolling would ask for the rest.
  const starved = rowCount < screenful || lastPage?.items.length === 0;
  const due = canLoadMore && !isFetching && (starved || scrolledTo === cursor);
  useEffect(() => {
    if (due) void fetchNextPage();
  }, [due, cursor, fetchNextPage]);

  const outdated = isFetchNextPageError && hasCode(error, 'invalid_cursor');
  useEffect(() => {
    if (outdated) void refetch();
  }, [outdated, refetch]);

  return { canLoadMore, onEndReached: () => setScrolledTo(cursor) };
}
