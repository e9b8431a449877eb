import type { Moderator, Page } from '@live-topic-voting/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { changeWholeList } from '~/hooks/cache/whole-list';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { checkedCall } from '~/hooks/write/checked-call';
import { api } from '~/lib/http/api';
import { moderatorsQuery } from './queries';

const without = (all: Moderator[], id: string): Moderator[] =>
  all.filter(({ userId }) => userId !== id);

export function useModerators(): UseQueryResult<Page<Moderator>> {
  return useQuery({ ...moderatorsQuery.options({}), staleTime: 0 });
}

export function useAppoint(form: FormOptions<string, Moderator>): Write<string, Moderator> {
  return useWrite({
    ...form,
    async send(handle: string, session) {
      const added = await checkedCall('POST /moderation/moderators', { handle });
      changeWholeList(session, moderatorsQuery, (all) => [...without(all, added.userId), added]);
      return added;
    },
  });
}

export function useRemoveModerator(userId: string): Write {
  return useWrite({
    async send(_, session) {
      await api('DELETE /moderation/moderators/:userId', { userId });
      changeWholeList(session, moderatorsQuery, (all) => without(all, userId));
    },
  });
}
