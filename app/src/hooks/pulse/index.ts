import type { ListedTopic } from '@live-topic-voting/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useList, type PagedQuery } from '~/hooks/cache/use-list';
import { perSession, useSession } from '~/hooks/session';
import { pollEveryMs } from '~/hooks/topics/live';
import { useIsVoting } from '~/hooks/voting';
import { serverNow, useClock } from '~/lib/clock';
import { useLiveStatus } from '~/lib/live';
import { useUser } from '~/store/credentials';
import { usePulsePosition } from '~/store/pulse-position';
import { crowdDelayMs } from './announcements';
import { useHoldShown } from './holding';
import { answeredList, queueQuery } from './queries';
import { countLoaded, queueOf, waitingAround, type PulseQueue, type QueuedQuestion } from './queue';

/** With this few ahead, the next page is fetched, so that Next and Skip need not wait for it. */
const fetchMoreAt = 5;

const startOf = perSession(() => Date.now());

/** `isFresh` is false for a queue that an earlier launch stored. */
function useQueue(pollMs: number | false = false): {
  query: UseQueryResult<PulseQueue>;
  isFresh: boolean;
} {
  const startedAt = startOf(useSession());
  const query = useQuery({
    ...queueQuery.options({}),
    select: queueOf,
    enabled: useUser() !== null,
    refetchOnWindowFocus: 'always',
    refetchInterval: pollMs,
  });
  return { query, isFresh: query.dataUpdatedAt >= startedAt };
}

/** How many questions are waiting. The tab bar calls this, and so keeps the queue current for all. */
export function usePulseCount(): number {
  const session = useSession();
  const { data: queue, dataUpdatedAt } = useQueue().query;
  const skippedId = usePulsePosition((position) => position.skippedId);
  const loaded = useClock((now) => countLoaded(queue, now));
  const ahead = useClock((now) => waitingAround(queue, skippedId, now).ahead.length);
  const unloaded = queue?.unloaded ?? 0;
  const nextIsDue = useClock((now) => !!queue?.nextAt && Date.parse(queue.nextAt) <= now);
  const runningLow = unloaded > 0 && ahead <= fetchMoreAt;

  useEffect(() => {
    if (!nextIsDue) return;
    const timer = setTimeout(() => void queueQuery.reload(session), crowdDelayMs());
    return () => clearTimeout(timer);
  }, [session, nextIsDue, dataUpdatedAt]);

  useEffect(() => {
    if (runningLow) void queueQuery.reload(session);
  }, [session, runningLow, ahead]);

  return loaded + unloaded;
}

export interface CurrentQuestion {
  query: UseQueryResult<PulseQueue>;
  /** The question to show. Answered, closed or hidden on screen, it stays until the member moves on. */
  currentId: string | null;
  /** The question that Next or Skip leads to, once it is loaded. */
  upNext: QueuedQuestion | undefined;
  /** How many are waiting besides the current one. */
  others: number;
  /** The queue is as the server last gave it, so that an empty one means that nothing is waiting. */
  isConfirmed: boolean;
}

export function useCurrentQuestion(): CurrentQuestion {
  const focused = useIsFocused();
  const paused = useLiveStatus((status) => status === 'paused');
  const { query, isFresh } = useQueue(focused && paused && pollEveryMs);
  const { heldId, skippedId } = usePulsePosition();
  const queue = query.data;
  const unloaded = queue?.unloaded ?? 0;
  const loaded = useClock((now) => countLoaded(queue, now));

  const waitingAfter = (id: string | null): QueuedQuestion[] => {
    const { ahead, passed } = waitingAround(queue, id, serverNow());
    // The page that is on its way comes before any question's second turn.
    return unloaded > 0 && query.isFetching ? ahead : [...ahead, ...passed];
  };
  const currentId = heldId ?? waitingAfter(skippedId)[0]?.id ?? null;
  const isWaiting = waitingAfter(null).some(({ id }) => id === currentId);
  const isVoting = useIsVoting(currentId ?? undefined);
  // A stored queue may lead with a question answered since, which should just go.
  useHoldShown({ id: currentId, isWaiting, mayHold: isFresh || isVoting });

  return {
    query,
    currentId,
    upNext: waitingAfter(currentId).find(({ id }) => id !== currentId),
    others: Math.max(0, loaded + unloaded - Number(isWaiting)),
    isConfirmed: isFresh && !query.isError,
  };
}

export function useAnsweredPulse(): PagedQuery<ListedTopic> {
  return useList({ ...answeredList.options({}), refetchOnMount: 'always' });
}
