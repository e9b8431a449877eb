import type { Subject } from '~/hooks/session';
import { scheduleList } from './queries';

export const pulseScheduleSubject: Subject = {
  effects: (session) => [
    session.events.on('pulseChanged', () => void scheduleList.reload(session)),
  ],
};
