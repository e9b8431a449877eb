import type { Me } from '@live-topic-voting/contract';
import { QueryObserver, useQuery } from '@tanstack/react-query';
import type { Session } from '~/hooks/session';
import { onClockCorrected, serverNow } from '~/lib/clock';
import { stopAll, type Stop } from '~/lib/listeners';
import { useUser } from '~/store/credentials';
import { meQuery } from './queries';
import { syncUser } from './sync';

const minWaitMs = 1000;
/** A timer that is set weeks ahead overflows, and fires at once. */
const maxWaitMs = 24 * 60 * 60 * 1000;

export function useIsSuspended(): boolean {
  return useUser()?.status === 'suspended';
}

/** Missing until the server has been reached in this launch. */
export function useSuspensionTerms(): Me['suspension'] {
  return useQuery({ ...meQuery.options({}), enabled: false }).data?.suspension;
}

/** The server announces a suspension that has run out only some seconds later. */
export function syncWhenSuspensionEnds(session: Session): Stop {
  const me = new QueryObserver(session.queryClient, { ...meQuery.options({}), enabled: false });
  let timer: ReturnType<typeof setTimeout> | undefined;
  const setTimer = (): void => {
    clearTimeout(timer);
    const endsAt = me.getCurrentResult().data?.suspension?.endsAt;
    if (!endsAt) return;
    const waitMs = Math.min(Math.max(Date.parse(endsAt) - serverNow(), minWaitMs), maxWaitMs);
    timer = setTimeout(() => syncUser(session), waitMs);
  };
  return stopAll([me.subscribe(setTimer), onClockCorrected(setTimer), () => clearTimeout(timer)]);
}
