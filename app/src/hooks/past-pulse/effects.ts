import type { Subject } from '~/hooks/session';
import { pastList } from './queries';

export const pastPulseSubject: Subject = {
  cached: [pastList],
  effects: (session) => [session.events.on('pulseChanged', () => void pastList.reload(session))],
};
