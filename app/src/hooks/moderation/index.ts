import type {
  Decision,
  MemberRecord,
  QueueItem,
  SuspendedMember,
  Usage,
} from '@live-topic-voting/contract';
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useList, type PagedQuery } from '~/hooks/cache/use-list';
import { deviceTimeZone } from '~/lib/calendar';
import { useUser } from '~/store/credentials';
import {
  logList,
  memberQuery,
  queueCountQuery,
  suspendedList,
  targetLists,
  usageQuery,
} from './queries';

export type TargetList = keyof typeof targetLists;

/** Another moderator may have acted since, so nothing here is trusted from the cache alone. */
const alwaysReloaded = { staleTime: 0 };

export function useIsModerator(): boolean {
  return useUser()?.role === 'moderator';
}

/** Zero for anyone but a moderator. */
export function useQueueCount(): number {
  const enabled = useIsModerator();
  const { data } = useQuery({ ...queueCountQuery.options({}), ...alwaysReloaded, enabled });
  return enabled ? (data?.count ?? 0) : 0;
}

export function useTargets(list: TargetList): PagedQuery<QueueItem> {
  return useList({ ...targetLists[list].options({}), ...alwaysReloaded });
}

export function useSuspended(): PagedQuery<SuspendedMember> {
  return useList({ ...suspendedList.options({}), ...alwaysReloaded });
}

/** Every decision, or those about one member. */
export function useLog(userId?: string): PagedQuery<Decision> {
  return useList({ ...logList.options({ userId }), ...alwaysReloaded });
}

export function useMemberRecord(userId: string): UseQueryResult<MemberRecord> {
  return useQuery({ ...memberQuery.options({ userId }), ...alwaysReloaded });
}

export function useMemberRecords(userIds: string[]): UseQueryResult<MemberRecord>[] {
  return useQueries({
    queries: userIds.map((userId) => ({ ...memberQuery.options({ userId }), ...alwaysReloaded })),
  });
}

export function useUsage(): UseQueryResult<Usage> {
  return useQuery({ ...usageQuery.options({ timeZone: deviceTimeZone() }), ...alwaysReloaded });
}
