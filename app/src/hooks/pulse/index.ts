import type { ListedTopic } from '@live-topic-voting/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useList, type PagedQuery } from '~/hooks/cache/use-list';
import { useSession } from '~/hooks/session';
import { pollEveryMs } from '~/hooks/topics/live';
import { useIsVoting } from '~/hooks/voting';
import { serverNow, useClock } from '~/lib/clock';
import { useLiveStatus } from '~/lib/live';
import { useUser } from '~/store/credentials';
import { holdQuestion, usePulsePosition } from '~/store/pulse-position';
import { crowdDelayMs } from './announcements';
import { answeredList, queueQuery } from './queries';
import { openQuestions, queueOf, skippedLast, type PulseQueue, type QueuedQuestion } from './queue';

/** With this few loaded, the next page is fetched, so that Next never waits for it. */
const fetchMoreAt = 5;

const launchedAt = Date.now();

function useQueue(pollMs: number | false = false): UseQueryResult<PulseQueue> {
  return useQuery({
    ...queueQuery.options({}),
    select: queueOf,
    enabled: useUser() !== null,
    refetchOnWindowFocus: 'always',
    refetchInterval: pollMs,
  });
}

function useOpenCount(queue: PulseQueue | undefined): number {
  return useClock((now) => (queue ? openQuestions(queue, now).length : 0));
}

/** How many questions are waiting. The tab bar calls this, and so keeps the queue current for all. */
export function usePulseCount(): number {
  const session = useSession();
  const { data: queue, dataUpdatedAt } = useQueue();
  const loaded = useOpenCount(queue);
  const unloaded = queue?.unloaded ?? 0;
  const nextIsDue = useClock((now) => !!queue?.nextAt && Date.parse(queue.nextAt) <= now);
  const runningLow = unloaded > 0 && loaded <= fetchMoreAt;

  useEffect(() => {
    if (!nextIsDue) return;
    const timer = setTimeout(() => void queueQuery.reload(session), crowdDelayMs());
    return () => clearTimeout(timer);
  }, [session, nextIsDue, dataUpdatedAt]);

  useEffect(() => {
    if (runningLow) void queueQuery.reload(session);
  }, [session, runningLow, loaded]);

  return loaded + unloaded;
}

interface CurrentQuestion {
  query: UseQueryResult<PulseQueue>;
  /** The question to show. Answered, closed or hidden on screen, it stays until the member moves on. */
  currentId: string | undefined;
  /** The question that Next or Skip leads to. */
  upNext: QueuedQuestion | undefined;
  /** How many are waiting besides the current one. */
  others: number;
}

export function useCurrentQuestion(): CurrentQuestion {
  const focused = useIsFocused();
  const paused = useLiveStatus((status) => status === 'paused');
  const query = useQueue(focused && paused && pollEveryMs);
  const { heldId, skippedIds } = usePulsePosition();
  const queue = query.data;
  // Renders again as a question closes.
  useOpenCount(queue);

  const waiting = queue ? skippedLast(openQuestions(queue, serverNow()), skippedIds) : [];
  const currentId = heldId ?? waiting[0]?.id;
  const behind = waiting.filter(({ id }) => id !== currentId);
  const isWaiting = behind.length < waiting.length;
  const isVoting = useIsVoting(currentId);
  // A queue stored by an earlier launch may lead with a question answered since, which should just go.
  const mayHold = query.dataUpdatedAt >= launchedAt || isVoting;

  // Out of sight, an unanswered question is let go, so that one muted or closed meanwhile is gone.
  useEffect(() => {
    if (!focused && isWaiting) holdQuestion(null);
    else if (focused && mayHold && currentId) holdQuestion(currentId);
  }, [focused, currentId, isWaiting, mayHold]);

  return { query, currentId, upNext: behind[0], others: behind.length + (queue?.unloaded ?? 0) };
}

export function useAnsweredPulse(): PagedQuery<ListedTopic> {
  return useList({ ...answeredList.options({}), refetchOnMount: 'always' });
}
