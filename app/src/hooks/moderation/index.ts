import type { QueueItem, TargetRef, User } from '@live-topic-voting/contract';
import { useList, type PagedQuery } from '~/hooks/cache/use-list';
import type { Session } from '~/hooks/session';
import { useWrite, type Write } from '~/hooks/write';
import { api } from '~/lib/http/api';
import { moderationKey, suspendedList, targetLists } from './queries';

export type TargetList = keyof typeof targetLists;
export type Decision = 'hide' | 'unhide' | 'dismiss';

export function useTargets(list: TargetList): PagedQuery<QueueItem> {
  return useList({ ...targetLists[list].options({}), staleTime: 0 });
}

export function useSuspended(): PagedQuery<User> {
  return useList({ ...suspendedList.options({}), staleTime: 0 });
}

/** A write waits for this, so its button stays busy until the list shows the outcome. */
function reloadModeration({ queryClient }: Session): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: moderationKey });
}

export function useDecide({ targetType, targetId }: TargetRef): Write<Decision> {
  return useWrite({
    key: ['decide', targetId],
    async send(decision: Decision, session) {
      await api(`POST /moderation/${decision}`, { targetType, targetId });
      session.events.emit('targetModerated', { targetType, targetId });
      await reloadModeration(session);
    },
  });
}

export function useSetSuspended(userId: string): Write<boolean> {
  return useWrite({
    key: ['suspend', userId],
    async send(suspended: boolean, session) {
      await api(suspended ? 'POST /moderation/suspend' : 'POST /moderation/unsuspend', { userId });
      await reloadModeration(session);
    },
  });
}
