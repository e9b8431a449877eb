import type { ListedTopic } from '@live-topic-voting/contract';
import { useList, type PagedQuery } from '~/hooks/cache/use-list';
import { myTopicsList } from './queries';

export function useMyTopics(): PagedQuery<ListedTopic> {
  return useList(myTopicsList.options({}));
}
