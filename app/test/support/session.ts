import '~/lib/runtime';
import { subjects } from '~/hooks/app/subjects';
import { createQueryClient } from '~/hooks/cache/query-client';
import { sessionsByClient } from '~/hooks/session';
import { TopicCache } from '~/hooks/topics/cache';
import { topicsSubject } from '~/hooks/topics/effects';
import { createEmitter } from '~/lib/listeners';
import './device';

/** A session that knows every kind of query, and calls no server. */
export function offlineSession() {
  const queryClient = createQueryClient(subjects.flatMap(({ cached = [] }) => cached));
  const events = createEmitter();
  const topics = new TopicCache(queryClient, events);
  const session = { queryClient, events, topics, ended: false };
  sessionsByClient.set(queryClient, session);
  topicsSubject.effects(session);
  return session;
}

export function listOf(...pages) {
  return {
    pages: pages.map((items, page) => ({
      items,
      nextCursor: page + 1 < pages.length ? `page ${page + 1}` : null,
    })),
    pageParams: pages.map((_, page) => (page === 0 ? undefined : `page ${page}`)),
  };
}
