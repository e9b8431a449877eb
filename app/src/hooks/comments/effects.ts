import type { Session, Subject } from '~/hooks/session';
import { commentList, linkedThread, topComments } from './queries';

function reloadAll(session: Session): void {
  for (const kind of [commentList, linkedThread, topComments]) void kind.reload(session);
}

export const commentsSubject: Subject = {
  effects: (session) => [
    session.events.on('targetModerated', ({ targetType }) => {
      if (targetType === 'comment') reloadAll(session);
    }),
    session.events.on('authorHidden', () => reloadAll(session)),
    session.events.on('postsRestored', () => reloadAll(session)),
    session.events.on('mutesChanged', () => void topComments.reload(session)),
    session.events.on('blocksChanged', () => void topComments.reload(session)),
  ],
};
