import type { CommunitySettings, RequestOf } from '@live-topic-voting/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Session } from '~/hooks/session';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { checkedCall } from '~/hooks/write/checked-call';
import { api } from '~/lib/http/api';
import { settingsQuery } from './queries';

type Changes = RequestOf<'PUT /moderation/community'>;

export function useCommunitySettings(): UseQueryResult<CommunitySettings> {
  return useQuery({ ...settingsQuery.options({}), staleTime: 0 });
}

async function save(changes: Changes, { queryClient }: Session): Promise<void> {
  const saved = await checkedCall('PUT /moderation/community', changes);
  const queryKey = settingsQuery.key({});
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, saved);
}

export function useSaveCommunity(form: FormOptions<Changes, void>): Write<Changes, void> {
  return useWrite({ ...form, send: save });
}

const heldWordsKey = ['held words'];

/** The list is sent whole, so it is read first, or another moderator's words would be lost. */
async function changeWords(change: (words: string[]) => string[], session: Session): Promise<void> {
  const { heldWords } = await api('GET /moderation/community', {});
  await save({ heldWords: change(heldWords) }, session);
}

export function useHoldWords(form: FormOptions<string[], void>): Write<string[], void> {
  return useWrite({
    ...form,
    key: heldWordsKey,
    send: (added: string[], session) => changeWords((words) => [...words, ...added], session),
  });
}

export function useRemoveHeldWord(): Write<string, void> {
  return useWrite({
    key: heldWordsKey,
    overlaps: true,
    send: (removed: string, session) =>
      changeWords((words) => words.filter((word) => word !== removed), session),
  });
}
