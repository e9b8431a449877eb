import type { Subject } from '~/hooks/session';
import { dropAbandonedTime } from '.';
import { scheduleList } from './queries';

export const pulseScheduleSubject: Subject = {
  effects(session) {
    // The app may have been ended with the composer open.
    dropAbandonedTime();
    return [session.events.on('pulseChanged', () => void scheduleList.reload(session))];
  },
};
