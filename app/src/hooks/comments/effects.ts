import type { Subject } from '~/hooks/session';
import { commentList } from './queries';

export const commentsSubject: Subject = {
  effects: (session) => [
    session.events.on('targetModerated', ({ targetType }) => {
      if (targetType === 'comment') void commentList.reload(session);
    }),
  ],
};
