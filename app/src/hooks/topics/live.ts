import { useIsFocused } from '@react-navigation/native';
import { QueryObserver, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '~/hooks/session';
import { useClock } from '~/lib/clock';
import type { Stop } from '~/lib/listeners';
import { useTopicLiveStatus, watchTopic } from '~/lib/live';
import { phaseOf, type Deadline, type Phase } from './deadline';
import { topicQuery } from './queries';

export const pollEveryMs = 30_000;
const finalResultsRetryMs = 2_000;
/** A card that is only scrolled past asks for no tallies. */
const cardSettlesMs = 300;

/** Keeps a topic current while its screen is in focus: by socket, or else by polling. */
export function useLiveTopic(id: string): void {
  const focused = useIsFocused();
  const paused = useTopicLiveStatus(id) === 'paused';
  useEffect(() => (focused ? watchTopic(id) : undefined), [id, focused]);
  useQuery({
    ...topicQuery.options({ id }),
    enabled: focused,
    notifyOnChangeProps: [],
    refetchInterval: paused && pollEveryMs,
  });
}

/** Lets a card follow an open topic's tallies while its list is in focus. */
export function useLiveCard({ id, status }: Pick<Deadline, 'status'> & { id: string }): void {
  const follows = useIsFocused() && status === 'open';
  useEffect(() => {
    if (!follows) return;
    let stop: Stop | undefined;
    const settling = setTimeout(() => (stop = watchTopic(id)), cardSettlesMs);
    return () => {
      clearTimeout(settling);
      stop?.();
    };
  }, [id, follows]);
}

/** The topic's phase as the clock runs. While it is `awaiting`, the topic is reloaded until final. */
export function usePhase(topic: Deadline & { id: string }): Phase {
  const { queryClient } = useSession();
  const { id } = topic;
  const phase = useClock((now) => phaseOf(topic, now));
  const reloads = useIsFocused() && phase === 'awaiting';
  useEffect(() => {
    if (!reloads) return;
    const options = { ...topicQuery.options({ id }), staleTime: finalResultsRetryMs };
    return new QueryObserver(queryClient, {
      ...options,
      refetchInterval: finalResultsRetryMs,
    }).subscribe(() => undefined);
  }, [queryClient, id, reloads]);
  return phase;
}

/** When the open topic was last polled, in epoch ms. Undefined once there is nothing to poll for. */
export function useLastPolledAt(id: string): number | undefined {
  const { data, dataUpdatedAt, errorUpdatedAt } = useQuery({
    ...topicQuery.options({ id }),
    enabled: false,
  });
  return data?.status === 'open' ? Math.max(dataUpdatedAt, errorUpdatedAt) : undefined;
}
