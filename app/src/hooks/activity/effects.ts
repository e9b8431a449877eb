import type { Subject } from '~/hooks/session';
import { onForeground } from '~/lib/app-state';
import { holdLive, onLiveMessage } from '~/lib/live';
import { activityList, hiddenPostList, unreadQuery } from './queries';

/** Each query is read again only while its screen is in front, and otherwise when it next is. */
export const activitySubject: Subject = {
  cached: [activityList],
  memberEffects(session) {
    const { events } = session;
    const reload = (): void => {
      for (const kind of [unreadQuery, activityList, hiddenPostList]) void kind.reload(session);
    };
    return [
      holdLive(),
      onLiveMessage('activity', reload),
      onLiveMessage('notification', reload),
      // The socket is closed in the background.
      onForeground(reload),
      events.on('topicClosed', () => void unreadQuery.reload(session)),
      events.on('mutesChanged', reload),
      events.on('blocksChanged', reload),
      events.on('commentDeleted', reload),
      events.on('topicDeleted', reload),
    ];
  },
};
