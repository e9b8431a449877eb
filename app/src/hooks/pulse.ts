import type { ListedTopic } from '@live-topic-voting/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useIsMutating,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { serverNow, useClock } from '~/lib/clock';
import { api } from '~/lib/http/api';
import { cursorPaging } from '~/lib/http/paging';
import { holdLive, useLiveStatus } from '~/lib/live';
import { crowdDelayMs, onPulseChange } from '~/lib/pulse/changes';
import { pulseKeys } from '~/lib/pulse/keys';
import { inTurn, lineOf, openQuestions, type Line, type LineQuestion } from '~/lib/pulse/line';
import { queryClient } from '~/lib/query-client';
import { ballotCounted } from '~/lib/topics/events';
import { topicKeys } from '~/lib/topics/keys';
import { holdQuestion, usePulseLine } from '~/store/pulse-line';
import { useUser } from '~/store/session';
import { pollEveryMs } from './live-topic';
import type { PagedQuery } from './load-more';
import { mutesChanged } from './mutes';

/** With this few loaded, the next page is fetched, so that Next never waits for it. */
const lowWater = 5;

const launchedAt = Date.now();

function reloadLine(): void {
  void queryClient.invalidateQueries({ queryKey: pulseKeys.line });
}

function useIsMember(): boolean {
  return useUser() !== null;
}

function useLine(pollMs: number | false = false): UseQueryResult<Line> {
  return useQuery({
    queryKey: pulseKeys.line,
    queryFn: ({ signal }) => api('GET /pulse/next', {}, { signal }),
    select: lineOf,
    enabled: useIsMember(),
    refetchOnWindowFocus: 'always',
    refetchInterval: pollMs,
  });
}

function useOpenCount(line: Line | undefined): number {
  return useClock((now) => (line ? openQuestions(line, now).length : 0));
}

/** How many questions are waiting. The tab bar calls this, and so keeps the line current for all. */
export function usePulseCount(): number {
  const isMember = useIsMember();
  const { data: line, dataUpdatedAt } = useLine();
  const loaded = useOpenCount(line);
  const unloaded = line?.unloaded ?? 0;
  const nextIsDue = useClock((now) => !!line?.nextAt && Date.parse(line.nextAt) <= now);
  const runningLow = unloaded > 0 && loaded <= lowWater;

  useEffect(() => {
    if (!isMember) return;
    const stops = [
      holdLive(),
      onPulseChange(reloadLine),
      mutesChanged.add(reloadLine),
      // What was announced while the socket was down is not announced again.
      useLiveStatus.subscribe((status, before) => {
        if (status === 'live' && before === 'paused') reloadLine();
      }),
      ballotCounted.add(({ isPulse }) => {
        if (isPulse) void queryClient.invalidateQueries({ queryKey: pulseKeys.answered });
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [isMember]);

  useEffect(() => {
    if (!nextIsDue) return;
    const timer = setTimeout(reloadLine, crowdDelayMs());
    return () => clearTimeout(timer);
  }, [nextIsDue, dataUpdatedAt]);

  useEffect(() => {
    if (runningLow) reloadLine();
  }, [runningLow, loaded]);

  return loaded + unloaded;
}

interface Turn {
  query: UseQueryResult<Line>;
  /** The question to show. Answered, closed or hidden on screen, it stays until the member moves on. */
  currentId: string | undefined;
  /** The question that Next or Skip leads to. */
  upNext: LineQuestion | undefined;
  /** How many are waiting besides the current one. */
  others: number;
}

export function useTurn(): Turn {
  const focused = useIsFocused();
  const paused = useLiveStatus((status) => status === 'paused');
  const query = useLine(focused && paused && pollEveryMs);
  const { heldId, skippedIds } = usePulseLine();
  const line = query.data;
  // Renders again as a question closes.
  useOpenCount(line);

  const waiting = line ? inTurn(openQuestions(line, serverNow()), skippedIds) : [];
  const currentId = heldId ?? waiting[0]?.id;
  const behind = waiting.filter(({ id }) => id !== currentId);
  const isWaiting = behind.length < waiting.length;
  const isVoting = useIsMutating({ mutationKey: topicKeys.one(currentId ?? '') }) > 0;
  // A line stored by an earlier launch may lead with a question answered since, which should just go.
  const mayHold = query.dataUpdatedAt >= launchedAt || isVoting;

  // Out of sight, an unanswered question is let go, so that one muted or closed meanwhile is gone.
  useEffect(() => {
    if (!focused && isWaiting) holdQuestion(null);
    else if (focused && mayHold && currentId) holdQuestion(currentId);
  }, [focused, currentId, isWaiting, mayHold]);

  return { query, currentId, upNext: behind[0], others: behind.length + (line?.unloaded ?? 0) };
}

export function useAnsweredPulse(): PagedQuery<ListedTopic> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: pulseKeys.answered,
    queryFn: ({ pageParam, signal }) =>
      api('GET /pulse/answered', { cursor: pageParam }, { signal }),
    refetchOnMount: 'always',
  });
}
