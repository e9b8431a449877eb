import type { Topic } from '@live-topic-voting/contract';
import { useList, type PagedQuery } from '~/hooks/cache/use-list';
import { pastList } from './queries';

export function usePastPulse(): PagedQuery<Topic> {
  return useList({ ...pastList.options({}), refetchOnMount: 'always' });
}
