import type { Category } from '@live-topic-voting/contract';
import { useEffect } from 'react';
import { useSession, type Session } from '~/hooks/session';
import { useCommunity } from '~/store/community';
import { communityQuery, reloadCommunity } from './queries';

/** Reads it again as a screen opens, since no socket may have been open to hear of a change. */
export function useFreshCommunity(wanted = true): void {
  const { queryClient } = useSession();
  useEffect(() => {
    if (wanted) void queryClient.prefetchQuery({ ...communityQuery.options({}), staleTime: 0 });
  }, [queryClient, wanted]);
}

/** After an owner's write, so that their own screens need not wait for the socket. */
export function communityChanged(session: Session): void {
  void reloadCommunity(session);
}

export function categoriesChanged(session: Session, change: (all: Category[]) => Category[]): void {
  const known = useCommunity.getState();
  const changed = { ...known, categories: change(known.categories) };
  session.queryClient.setQueryData(communityQuery.key({}), changed);
  communityChanged(session);
}
