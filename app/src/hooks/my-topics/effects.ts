import type { Subject } from '~/hooks/session';
import { myTopicsList } from './queries';

export const myTopicsSubject: Subject = {
  cached: [myTopicsList],
  effects: (session) => [
    session.events.on('topicPublished', () => void myTopicsList.reload(session)),
  ],
};
