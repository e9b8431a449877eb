import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLiveStatus, watchTopic } from '~/lib/live';
import { hasResults } from '~/lib/topics/merge';
import { topicQuery } from './topic';

export const pollEveryMs = 30_000;
const finalResultsRetryMs = 2_000;

/** Keeps a cached topic current while its screen is in focus: by socket, or else by polling. */
export function useLiveTopic(id: string, closed = false): void {
  const focused = useIsFocused();
  const paused = useLiveStatus((status) => status === 'paused');
  useEffect(() => (focused ? watchTopic(id) : undefined), [id, focused]);

  useQuery({
    ...topicQuery(id),
    enabled: focused,
    notifyOnChangeProps: [],
    refetchInterval: ({ state: { data } }) => {
      // The deadline has passed here, and the server's word on it has not come yet.
      const awaitsResults = closed && data && data.status !== 'hidden' && !hasResults(data);
      if (awaitsResults) return finalResultsRetryMs;
      return paused && pollEveryMs;
    },
  });
}
