import type { Topic } from '@live-topic-voting/contract';
import { hasBlockedAuthor } from '~/hooks/blocks';
import type { Session, Subject } from '~/hooks/session';
import { mapPages, type Pages } from '~/lib/http/paging';
import { feedList } from './queries';
import { lastVote } from './watch-top';

/** The cards go at once, even if the connection then drops. Only a fresh list brings any back. */
function dropCards({ queryClient }: Session, drops: (topic: Topic) => boolean): void {
  queryClient.setQueriesData<Pages<Topic>>(
    { queryKey: feedList.prefix },
    (feed) => feed && mapPages(feed, (topics) => topics.filter((topic) => !drops(topic))),
  );
}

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

/** Only a moderator's Undo reloads a list. One that comes into focus checks its own top. */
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
    session.events.on('postsRestored', () => void feedList.reload(session)),
    session.events.on('topicPublished', (topic) => putFirstInNew(session, topic)),
    session.events.on('voted', () => (lastVote(session).at = performance.now())),
  ],
};
