import { idSchema } from '@live-topic-voting/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '~/lib/context';
import { topics } from '~/lib/db/schema';
import { cursorTime, decodeCursor } from '~/lib/paging';
import { needsSearch } from '../search/criteria';
import { searchList } from '../search/search-list';
import { isClosed } from '../topics/closing';
import { newestFirst } from '../topics/read-topic';
import { loadTopicRows, topicColumns, type TopicRow } from '../topics/topic-row';
import { visibleToGuests } from '../topics/visibility';
import { openAt } from './open-at';
import type { FeedEntry, FeedSource, Narrowing } from './source';

async function newest(
  context: Context,
  limit: number,
  narrowing: Narrowing | undefined,
  ...conditions: (SQL | undefined)[]
): Promise<TopicRow[]> {
  const where = and(visibleToGuests, narrowing?.unvoted, ...conditions);
  if (narrowing && needsSearch(narrowing)) {
    const list = { table: topics, id: topics.id, time: topics.createdAt, where };
    const found = await searchList(context, list, narrowing, limit);
    return loadTopicRows(
      context,
      found.map(({ id }) => id),
    );
  }
  return context.db
    .select(topicColumns)
    .from(topics)
    .where(where)
    .orderBy(...newestFirst.orderBy)
    .limit(limit);
}

export const newView: FeedSource = async (context, { cursor, limit, narrowing }) => {
  const rows = await newest(context, limit, narrowing, newestFirst.after(cursor));
  return rows.map((topic) => ({ topic, key: [topic.createdAt, topic.id] }));
};

const formatCursor = z.tuple([cursorTime, z.enum(['open', 'closed']), cursorTime, idSchema]);

/**
 * Open topics, then closed ones, each newest first. Open means as of the first page, so a topic
 * that closes while someone is paging does not come round again.
 */
export function formatView(format: 'debate' | 'battle'): FeedSource {
  return async (context, { cursor, limit, narrowing }) => {
    const now = context.clock.now();
    const [asOf, startPart, ...key] = cursor
      ? decodeCursor(formatCursor, cursor)
      : ([now, 'open'] as const);
    const parts = { open: openAt(now, asOf), closed: isClosed(now, asOf) };
    const read = async (part: keyof typeof parts, count: number): Promise<FeedEntry[]> => {
      const past = cursor && part === startPart ? newestFirst.past(key) : undefined;
      const rows = await newest(
        context,
        count,
        narrowing && { ...narrowing, format },
        eq(topics.format, format),
        parts[part],
        past,
      );
      return rows.map((topic) => ({ topic, key: [asOf, part, topic.createdAt, topic.id] }));
    };

    const open = startPart === 'open' ? await read('open', limit) : [];
    if (open.length === limit || narrowing?.unvoted) return open;
    return [...open, ...(await read('closed', limit - open.length))];
  };
}
