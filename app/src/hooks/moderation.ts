import type { QueueItem, TargetRef, User } from '@live-topic-voting/contract';
import { useInfiniteQuery, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { commentKeys } from '~/lib/comments/cache';
import { api } from '~/lib/http/api';
import { cursorPaging } from '~/lib/http/paging';
import { queryClient } from '~/lib/query-client';
import { reloadListsHolding } from '~/lib/topics/cache';
import { topicKeys } from '~/lib/topics/keys';
import type { PagedQuery } from './load-more';

export type TargetList = 'queue' | 'hidden';
export type Decision = 'hide' | 'unhide' | 'dismiss';

const moderationKey = 'moderation';

export function useTargets(list: TargetList): PagedQuery<QueueItem> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [moderationKey, list],
    queryFn: ({ pageParam, signal }) =>
      api(`GET /moderation/${list}`, { cursor: pageParam }, { signal }),
    staleTime: 0,
  });
}

export function useSuspended(): PagedQuery<User> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [moderationKey, 'suspended'],
    queryFn: ({ pageParam, signal }) =>
      api('GET /moderation/suspended', { cursor: pageParam }, { signal }),
    staleTime: 0,
  });
}

/** Reloads whatever shows a topic or comment that may have been hidden or brought back. */
export function reloadTarget({ targetType, targetId }: TargetRef): void {
  if (targetType === 'comment')
    return void queryClient.invalidateQueries({ queryKey: commentKeys.all });
  reloadListsHolding(targetId);
  void queryClient.invalidateQueries({ queryKey: topicKeys.one(targetId) });
  void queryClient.invalidateQueries({ queryKey: topicKeys.feeds });
}

/** A mutation waits for this, so its button stays busy until the list shows the outcome. */
function reloadModeration(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [moderationKey] });
}

export function useDecide({
  targetType,
  targetId,
}: TargetRef): UseMutationResult<undefined, Error, Decision> {
  return useMutation({
    mutationFn: (decision) => api(`POST /moderation/${decision}`, { targetType, targetId }),
    onSuccess: () => {
      reloadTarget({ targetType, targetId });
      return reloadModeration();
    },
  });
}

export function useSetSuspended(userId: string): UseMutationResult<undefined, Error, boolean> {
  return useMutation({
    mutationFn: (suspended) =>
      api(suspended ? 'POST /moderation/suspend' : 'POST /moderation/unsuspend', { userId }),
    onSuccess: reloadModeration,
  });
}
