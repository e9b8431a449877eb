import type { FeedView, Topic } from '@live-topic-voting/contract';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '~/lib/http/api';
import { cursorPaging } from '~/lib/http/paging';
import { topicKeys } from '~/lib/topics/keys';
import type { PagedQuery } from './load-more';

export function useFeed(view: FeedView): PagedQuery<Topic> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: topicKeys.feed(view),
    queryFn: ({ pageParam, signal }) => api('GET /topics', { view, cursor: pageParam }, { signal }),
    // A covered list need not draw the tallies of the topic above it. It catches up on return.
    subscribed: useIsFocused(),
  });
}
