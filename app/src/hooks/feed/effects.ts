import type { Topic } from '@live-topic-voting/contract';
import { hasBlockedAuthor } from '~/hooks/blocks';
import type { Session, Subject } from '~/hooks/session';
import { mapPages } from '~/lib/http/paging';
import { feedList } from './queries';
import { dropCards } from './refresh';
import { lastVote } from './watch-top';

/** So that its author sees it without waiting for the server. */
function putFirstInNew({ queryClient }: Session, topic: Topic): void {
  queryClient.setQueryData(
    feedList.key({ view: 'new' }),
    (feed) =>
      feed &&
      mapPages(feed, (topics, page) => {
        const others = topics.filter(({ id }) => id !== topic.id);
        return page === 0 ? [topic, ...others] : others;
      }),
  );
}

/** Nothing here reloads a list. One that is on screen checks its own top. */
export const feedSubject: Subject = {
  cached: [feedList],
  effects: (session) => [
    session.events.on('mutesChanged', ({ hidesTopic }) => dropCards(session, hidesTopic)),
    session.events.on('blocksChanged', () =>
      dropCards(session, (topic) => hasBlockedAuthor(session, topic)),
    ),
    session.events.on('authorHidden', (userId) =>
      dropCards(session, ({ authorId }) => authorId === userId),
    ),
    session.events.on('topicPublished', (topic) => putFirstInNew(session, topic)),
    session.events.on('voted', () => (lastVote(session).at = performance.now())),
  ],
};
