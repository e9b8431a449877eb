import type { MuteFilter, Topic } from '@live-topic-voting/contract';
import type { Session, Subject } from '~/hooks/session';
import { mapPages, type Pages } from '~/lib/http/paging';
import { feedList } from './queries';

/** Muted cards go at once, even if the connection then drops. Only a reload brings any back. */
function filterFeeds(session: Session, { hidesTopic }: MuteFilter): void {
  session.queryClient.setQueriesData<Pages<Topic>>(
    { queryKey: feedList.prefix },
    (feed) => feed && mapPages(feed, (topics) => topics.filter((topic) => !hidesTopic(topic))),
  );
  void feedList.reload(session);
}

export const feedSubject: Subject = {
  cached: [feedList],
  effects: (session) => [
    session.events.on('mutesChanged', (filter) => filterFeeds(session, filter)),
    session.events.on('topicPublished', () => void feedList.reload(session)),
    session.events.on('targetModerated', ({ targetType }) => {
      if (targetType === 'topic') void feedList.reload(session);
    }),
  ],
};
