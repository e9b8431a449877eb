import { idSchema, limits } from '@live-topic-voting/contract';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { MINUTE, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { topics } from '~/lib/db/schema';
import { cursorTime, decodeCursor } from '~/lib/paging';
import { newestFirst } from '../topics/read-topic';
import { topicColumns, type TopicRow } from '../topics/topic-row';
import { visibleToGuests } from '../topics/visibility';
import type { FeedEntry, FeedSource } from './source';

function newest(
  { db }: Context,
  limit: number,
  ...conditions: (SQL | undefined)[]
): Promise<TopicRow[]> {
  return db
    .select(topicColumns)
    .from(topics)
    .where(and(visibleToGuests, ...conditions))
    .orderBy(...newestFirst.orderBy)
    .limit(limit);
}

export const newView: FeedSource = async (context, cursor, limit) => {
  const rows = await newest(context, limit, newestFirst.after(cursor));
  return rows.map((topic) => ({ topic, key: [topic.createdAt, topic.id] }));
};

const formatCursor = z.tuple([cursorTime, z.enum(['open', 'closed']), cursorTime, idSchema]);

/**
 * Open topics, then closed ones, each newest first. Open means as of the first page, so a topic
 * that closes while someone is paging does not come round again.
 */
export function formatView(format: 'debate' | 'battle'): FeedSource {
  return async (context, cursor, limit) => {
    const [asOf, startPart, ...key] = cursor
      ? decodeCursor(formatCursor, cursor)
      : ([context.clock.now(), 'open'] as const);
    const parts = {
      // Nothing older can still be open, which ends the index scan there.
      open: and(
        gt(topics.closesAt, asOf),
        gt(topics.createdAt, shifted(asOf, -limits.durationMinutes.max * MINUTE)),
      ),
      closed: lte(topics.closesAt, asOf),
    };
    const read = async (part: keyof typeof parts, count: number): Promise<FeedEntry[]> => {
      const past = cursor && part === startPart ? newestFirst.past(key) : undefined;
      const rows = await newest(context, count, eq(topics.format, format), parts[part], past);
      return rows.map((topic) => ({ topic, key: [asOf, part, topic.createdAt, topic.id] }));
    };

    const open = startPart === 'open' ? await read('open', limit) : [];
    return open.length < limit ? [...open, ...(await read('closed', limit - open.length))] : open;
  };
}
