import type { Subject } from '~/hooks/session';
import { commentList, linkedThread, topComments } from './queries';

export const commentsSubject: Subject = {
  effects: (session) => [
    session.events.on('targetModerated', ({ targetType }) => {
      if (targetType !== 'comment') return;
      for (const kind of [commentList, linkedThread, topComments]) void kind.reload(session);
    }),
    session.events.on('mutesChanged', () => void topComments.reload(session)),
    session.events.on('blocksChanged', () => void topComments.reload(session)),
  ],
};
