import type { NewTopic, Topic } from '@live-topic-voting/contract';
import { useInfiniteQuery, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useClock } from '~/lib/clock';
import { api } from '~/lib/http/api';
import { cursorPaging } from '~/lib/http/paging';
import { onPulseChange } from '~/lib/pulse/changes';
import { pulseKeys } from '~/lib/pulse/keys';
import { queryClient } from '~/lib/query-client';
import { setDraftTime, usePulseDraftTime } from '~/store/pulse-draft';
import type { PagedQuery } from './load-more';

async function reloadSchedule(): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: pulseKeys.line });
  await queryClient.invalidateQueries({ queryKey: pulseKeys.schedule });
}

/** The questions still to come. `complete` says that every one before `until` is loaded. */
export function useSchedule(until: number): { query: PagedQuery<Topic>; complete: boolean } {
  const query = useInfiniteQuery({
    ...cursorPaging,
    queryKey: pulseKeys.schedule,
    queryFn: ({ pageParam, signal }) =>
      api('GET /moderation/pulse', { cursor: pageParam }, { signal }),
    refetchOnMount: 'always',
  });
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const first = data?.pages[0]?.items[0];
  const last = data?.pages.at(-1)?.items.at(-1);
  const needsMore = hasNextPage && (!last || Date.parse(last.opensAt) < until);
  const goneOutId = useClock((now) =>
    first && Date.parse(first.opensAt) <= now ? first.id : null,
  );

  useEffect(() => onPulseChange(() => void reloadSchedule()), []);
  useEffect(() => {
    if (goneOutId) void reloadSchedule();
  }, [goneOutId]);
  useEffect(() => {
    if (needsMore && !isFetching && !isError) void fetchNextPage();
  }, [needsMore, isFetching, isError, fetchNextPage]);

  return { query, complete: !!data && !needsMore };
}

export async function publishPulse(draft: NewTopic, idempotencyKey: string): Promise<Topic> {
  const { pulseAt } = usePulseDraftTime.getState();
  const input = { ...draft, pulseAt: pulseAt === null ? null : new Date(pulseAt).toISOString() };
  const topic = await api('POST /moderation/pulse', input, { idempotencyKey });
  setDraftTime(null);
  void reloadSchedule();
  return topic;
}

export function useMovePulse(id: string): UseMutationResult<Topic, Error, number> {
  return useMutation({
    mutationFn: (pulseAt) =>
      api('PUT /moderation/pulse/:id', { id, pulseAt: new Date(pulseAt).toISOString() }),
    onSettled: () => void reloadSchedule(),
  });
}

export function useWithdrawPulse(id: string): UseMutationResult<undefined, Error, void> {
  return useMutation({
    mutationFn: () => api('DELETE /moderation/pulse/:id', { id }),
    onSettled: () => void reloadSchedule(),
  });
}
