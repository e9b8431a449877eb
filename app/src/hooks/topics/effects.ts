import { onQueryLoaded } from '~/hooks/cache/query-client';
import type { Subject } from '~/hooks/session';
import { onLiveMessage } from '~/lib/live';
import { reloadTopic, setTopic, topicQuery } from './queries';
import { applyTally } from './tallies';

export const topicsSubject: Subject = {
  cached: [topicQuery],
  effects: (session) => [
    onQueryLoaded(session.queryClient, (query) => session.topics.reconcile(query)),
    onLiveMessage('tally', (tally) => applyTally(session, tally)),
    onLiveMessage('error', ({ code, topicId }) => {
      if (topicId && code === 'not_found') reloadTopic(session, topicId);
    }),
    session.events.on('commentPosted', ({ topicId }) => reloadTopic(session, topicId)),
    session.events.on('topicDeleted', (id) => setTopic(session, { id, status: 'hidden' })),
    session.events.on('targetModerated', ({ targetType, targetId }) => {
      if (targetType === 'topic') reloadTopic(session, targetId);
    }),
  ],
};
