import { QueryObserver } from '@tanstack/react-query';
import type { Subject } from '~/hooks/session';
import { onLiveMessage, onLiveResumed } from '~/lib/live';
import { useCommunity } from '~/store/community';
import { communityQuery, reloadCommunity } from './queries';

export const communitySubject: Subject = {
  effects(session) {
    const reload = (): void => void reloadCommunity(session);
    const observer = new QueryObserver(session.queryClient, {
      ...communityQuery.options({}),
      notifyOnChangeProps: ['data'],
    });
    return [
      observer.subscribe(({ data }) => data && useCommunity.setState(data)),
      onLiveMessage('community', reload),
      onLiveResumed(reload),
    ];
  },
};
