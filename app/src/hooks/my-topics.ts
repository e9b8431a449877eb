import type { ListedTopic } from '@live-topic-voting/contract';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '~/lib/http/api';
import { cursorPaging } from '~/lib/http/paging';
import { topicKeys } from '~/lib/topics/keys';
import type { PagedQuery } from './load-more';

export function useMyTopics(): PagedQuery<ListedTopic> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: topicKeys.mine,
    queryFn: ({ pageParam, signal }) => api('GET /me/topics', { cursor: pageParam }, { signal }),
    subscribed: useIsFocused(),
  });
}
