import { limits, type Insights } from '@live-topic-voting/contract';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '~/lib/http/api';
import { topicKeys } from '~/lib/topics/keys';
import { topicQuery, type TopicOutline } from './topic';

const refreshEveryMs = 30_000;

/** Loads once the topic has enough ballots. It follows on a timer, since tallies come far too often. */
export function useInsights({ id, status, hasResults }: TopicOutline): UseQueryResult<Insights> {
  const focused = useIsFocused();
  const { data: hasEnough = false } = useQuery({
    ...topicQuery(id),
    enabled: false,
    select: (topic) =>
      topic.status !== 'hidden' && topic.participantCount >= limits.ballotsPerInsight,
  });
  return useQuery({
    queryKey: [...topicKeys.insights(id), status],
    queryFn: ({ signal }) => api('GET /topics/:id/insights', { id }, { signal }),
    enabled: focused && hasResults && hasEnough,
    placeholderData: keepPreviousData,
    refetchInterval: status === 'open' && refreshEveryMs,
  });
}
