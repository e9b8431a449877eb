import type { Page } from '@live-topic-voting/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Pages } from '~/lib/http/paging';

export type PagedQuery<Item> = UseInfiniteQueryResult<Pages<Item>>;

/** A screen's list. Unsubscribes while unfocused, so that tallies do not re-render it. */
export function useList<Reply extends Page<unknown>, Item = Reply['items'][number]>(
  options: UseInfiniteQueryOptions<Reply, Error, Pages<Item>, QueryKey, string | undefined>,
): PagedQuery<Item> {
  return useInfiniteQuery({ ...options, subscribed: useIsFocused() });
}
