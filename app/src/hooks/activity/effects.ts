import type { Subject } from '~/hooks/session';
import { onForeground } from '~/lib/app-state';
import { onReconnect } from '~/lib/connectivity';
import { holdLive, onLiveMessage, onLiveResumed } from '~/lib/live';
import { activityList, hiddenPostList, unreadQuery } from './queries';

/** After a drop, which may be the server's own: so in 5 to 20 seconds, not on every phone at once. */
const catchUpDelayMs = (): number => 5_000 + 15_000 * Math.random();

/** Each query is read again only while its screen is in front, and otherwise when it next is. */
export const activitySubject: Subject = {
  cached: [activityList],
  memberEffects(session) {
    const { events } = session;
    const reload = (): void => {
      for (const kind of [unreadQuery, activityList, hiddenPostList]) void kind.reload(session);
    };
    let catchingUp: ReturnType<typeof setTimeout> | undefined;
    const catchUp = (): void => {
      clearTimeout(catchingUp);
      catchingUp = setTimeout(reload, catchUpDelayMs());
    };
    return [
      holdLive(),
      onLiveMessage('activity', reload),
      onLiveMessage('notification', reload),
      onLiveResumed(catchUp),
      onReconnect(catchUp),
      () => clearTimeout(catchingUp),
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
