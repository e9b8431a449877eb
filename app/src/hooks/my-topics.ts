import type { ListedTopic, Page } from '@live-topic-voting/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { api } from '~/lib/http/api';
import { cursorPaging } from '~/lib/http/paging';
import { topicKeys } from '~/lib/topics/keys';

export function useMyTopics(): UseInfiniteQueryResult<InfiniteData<Page<ListedTopic>>> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: topicKeys.mine,
    queryFn: ({ pageParam, signal }) => api('GET /me/topics', { cursor: pageParam }, { signal }),
    subscribed: useIsFocused(),
  });
}
