import type { Subject } from '~/hooks/session';
import { holdLive, onLiveResumed } from '~/lib/live';
import { onPulseAnnounced } from './announcements';
import { answeredList, queueQuery } from './queries';

export const pulseSubject: Subject = {
  cached: [queueQuery, answeredList],
  memberEffects(session) {
    const { events } = session;
    const reloadQueue = (): void => void queueQuery.reload(session);
    return [
      holdLive(),
      onPulseAnnounced(() => events.emit('pulseChanged')),
      onLiveResumed(reloadQueue),
      events.on('pulseChanged', reloadQueue),
      events.on('mutesChanged', reloadQueue),
      events.on('voted', ({ isPulse }) => isPulse && void answeredList.reload(session)),
    ];
  },
};
