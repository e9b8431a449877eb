import { limits, type Insights } from '@live-topic-voting/contract';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { defineQuery, fromRoute } from '~/hooks/cache/define';
import { useCountedTopic, useTopicFact, type TopicOutline } from '~/hooks/topics';
import { serverNow } from '~/lib/clock';
import { endingOn } from './figures';

const refreshEveryMs = 30_000;
const redrawEveryMs = 1_000;

const insightsQuery = defineQuery({
  prefix: ['insights'],
  source: fromRoute('GET /topics/:id/insights'),
});

/** Loads once the topic has enough ballots. It follows on a timer, since tallies come far too often. */
export function useInsights({ id, status, hasResults }: TopicOutline): UseQueryResult<Insights> {
  const focused = useIsFocused();
  const hasEnough = useTopicFact(id, (topic) => topic.participantCount >= limits.ballotsPerInsight);
  return useQuery({
    ...insightsQuery.options({ id }),
    // Closing makes it another query, which loads at once.
    queryKey: [...insightsQuery.key({ id }), status],
    enabled: focused && hasResults && !!hasEnough,
    placeholderData: keepPreviousData,
    refetchInterval: status === 'open' && refreshEveryMs,
  });
}

/** The history up to the counts that the bars show, so that the chart does not contradict them. */
export function useCurrentHistory(id: string, history: Insights['history']): Insights['history'] {
  const [topic] = useDebounce(useCountedTopic(id), redrawEveryMs, {
    leading: true,
    maxWait: redrawEveryMs,
  });
  return useMemo(() => (topic ? endingOn(history, topic, serverNow()) : history), [history, topic]);
}
