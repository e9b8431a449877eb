import { muteFilter, type Mute, type MuteFilter, type Topic } from '@live-topic-voting/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '~/lib/http/api';
import { hasCode } from '~/lib/http/api-error';
import { mapPages, type Pages } from '~/lib/http/paging';
import { createListeners } from '~/lib/listeners';
import { muteKeys } from '~/lib/mutes/keys';
import { queryClient } from '~/lib/query-client';
import { topicKeys } from '~/lib/topics/keys';
import { useUser } from '~/store/session';

const queryKey = muteKeys.mine;

/** Fires after I add or remove a mute, with the filter as it now stands. */
export const mutesChanged = createListeners<MuteFilter>();

export function useMutes(): UseQueryResult<Mute[]> {
  return useQuery({
    queryKey,
    queryFn: async ({ signal }) => (await api('GET /mutes', {}, { signal })).items,
    enabled: useUser() !== null,
  });
}

export function useMuteFilter(): MuteFilter {
  const { data } = useMutes();
  return useMemo(() => muteFilter(data ?? []), [data]);
}

/** Muted cards go at once, even if the connection then drops. Only a reload brings any back. */
function filterFeeds({ hidesTopic }: MuteFilter): void {
  const feeds = { queryKey: topicKeys.feeds };
  queryClient.setQueriesData<Pages<Topic>>(
    feeds,
    (feed) => feed && mapPages(feed, (topics) => topics.filter((topic) => !hidesTopic(topic))),
  );
  void queryClient.invalidateQueries(feeds);
}

function changeMutes(change: (mutes: Mute[]) => Mute[]): void {
  const mutes = change(queryClient.getQueryData<Mute[]>(queryKey) ?? []);
  queryClient.setQueryData(queryKey, mutes);
  void queryClient.invalidateQueries({ queryKey });
  const filter = muteFilter(mutes);
  filterFeeds(filter);
  mutesChanged.emit(filter);
}

export function useAddMute(): UseMutationResult<Mute, Error, Omit<Mute, 'id'>> {
  return useMutation({
    mutationFn: (rule) => api('POST /mutes', rule),
    onSuccess: (mute) =>
      changeMutes((mutes) => (mutes.some(({ id }) => id === mute.id) ? mutes : [...mutes, mute])),
  });
}

export function useRemoveMute(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (id) =>
      api('DELETE /mutes/:id', { id }).catch((error: unknown) => {
        // A second tap or another device has removed it already.
        if (!hasCode(error, 'not_found')) throw error;
      }),
    onSuccess: (_, id) => changeMutes((mutes) => mutes.filter((mute) => mute.id !== id)),
  });
}
