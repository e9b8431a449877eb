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

export interface WordsChange {
  add?: string[];
  remove?: string;
}

/** The list is sent whole, so it is read first, or another moderator's words would be lost. */
export function useChangeHeldWords(
  form: FormOptions<WordsChange, void> = {},
): Write<WordsChange, void> {
  return useWrite({
    ...form,
    key: ['held words'],
    overlaps: true,
    async send({ add = [], remove }: WordsChange, session) {
      const { heldWords } = await api('GET /moderation/community', {});
      await save({ heldWords: [...heldWords.filter((word) => word !== remove), ...add] }, session);
    },
  });
}
