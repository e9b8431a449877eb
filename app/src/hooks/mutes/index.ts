import { muteFilter, type Mute, type MuteFilter, type Page } from '@live-topic-voting/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { changeWholeList } from '~/hooks/cache/whole-list';
import type { Session } from '~/hooks/session';
import { useWrite, type FormOptions, type Write } from '~/hooks/write';
import { checkedCall } from '~/hooks/write/checked-call';
import { api } from '~/lib/http/api';
import { hasCode } from '~/lib/http/api-error';
import { useUser } from '~/store/credentials';
import { mutesQuery } from './queries';

type NewMute = Omit<Mute, 'id'>;

const itemsIn = ({ items }: Page<Mute>): Mute[] => items;

export function useMutes(): UseQueryResult<Mute[]> {
  return useQuery({ ...mutesQuery.options({}), select: itemsIn, enabled: useUser() !== null });
}

export function useMuteFilter(): MuteFilter {
  const { data } = useMutes();
  return useMemo(() => muteFilter(data ?? []), [data]);
}

/** For an effect. It asks the server only if the mutes have never been loaded. */
export async function loadMuteFilter({ queryClient }: Session): Promise<MuteFilter> {
  return muteFilter((await queryClient.ensureQueryData(mutesQuery.options({}))).items);
}

function changeMutes(session: Session, change: (mutes: Mute[]) => Mute[]): void {
  const items = changeWholeList(session, mutesQuery, change);
  session.events.emit('mutesChanged', muteFilter(items));
}

async function addMute(rule: NewMute, session: Session): Promise<void> {
  const mute = await checkedCall('POST /mutes', rule);
  changeMutes(session, (all) => (all.some(({ id }) => id === mute.id) ? all : [...all, mute]));
}

async function removeMute(id: string, session: Session): Promise<void> {
  await api('DELETE /mutes/:id', { id }).catch((error: unknown) => {
    // Another device has removed it already.
    if (!hasCode(error, 'not_found')) throw error;
  });
  changeMutes(session, (all) => all.filter((mute) => mute.id !== id));
}

export function useAddMute(form: FormOptions<NewMute, void>): Write<NewMute, void> {
  return useWrite({ ...form, send: addMute });
}

/** For one chip: removes the mute that it stands for, or with none, adds `rule`. */
export function useToggleMute(rule: NewMute, mute: Mute | undefined): Write {
  return useWrite({
    send: (_, session) => (mute ? removeMute(mute.id, session) : addMute(rule, session)),
  });
}
