import type { CommunitySettings, RequestOf } from '@live-topic-voting/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { communityChanged } from '~/hooks/community';
import type { Session } from '~/hooks/session';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { checkedCall } from '~/hooks/write/checked-call';
import { api } from '~/lib/http/api';
import { settingsQuery } from './queries';

type Changes = RequestOf<'PUT /moderation/community'>;

export function useCommunitySettings(): UseQueryResult<CommunitySettings> {
  return useQuery({ ...settingsQuery.options({}), staleTime: 0 });
}

async function save(changes: Changes, session: Session): Promise<void> {
  const { queryClient } = session;
  const saved = await checkedCall('PUT /moderation/community', changes);
  const queryKey = settingsQuery.key({});
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, saved);
  if (!changes.heldWords) communityChanged(session);
}

export function useSaveCommunity(form: FormOptions<Changes, void>): Write<Changes, void> {
  return useWrite({ ...form, send: save });
}

export type SettingList = 'heldWords' | 'emailDomains';

/** A list is sent whole, so it is read first, or what another moderator added would be lost. */
async function changeList(
  list: SettingList,
  change: (items: string[]) => string[],
  session: Session,
): Promise<void> {
  const settings = await api('GET /moderation/community', {});
  await save({ [list]: change(settings[list]) }, session);
}

export function useAddToList(
  list: SettingList,
  form: FormOptions<string[], void>,
): Write<string[], void> {
  return useWrite({
    ...form,
    key: [list],
    send: (added: string[], session) => changeList(list, (items) => [...items, ...added], session),
  });
}

export function useRemoveFromList(list: SettingList): Write<string, void> {
  return useWrite({
    key: [list],
    overlaps: true,
    send: (removed: string, session) =>
      changeList(list, (items) => items.filter((item) => item !== removed), session),
  });
}
