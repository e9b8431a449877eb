import type { FeedView, Topic } from '@live-topic-voting/contract';
import { useList, type PagedQuery } from '~/hooks/cache/use-list';
import { feedList } from './queries';

export function useFeed(view: FeedView): PagedQuery<Topic> {
  return useList(feedList.options({ view }));
}
