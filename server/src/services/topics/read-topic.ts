import type { ListedTopic, Page, Topic, User } from '@live-topic-voting/contract';
import { and, eq, isNull, not } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { topics } from '~/lib/db/schema';
import { cutPage, keyset, pageProbe } from '~/lib/paging';
import type { Viewer } from '../accounts/member';
import { presentOne, presentPage } from './present-topic';
import { topicColumns, visibleTopic } from './topic-row';

export const newestFirst = keyset('desc', [topics.createdAt, topics.id]);

export async function readTopic(context: Context, id: string, viewer: Viewer): Promise<Topic> {
  return presentOne(context, await visibleTopic(context, id, viewer), viewer);
}

export async function listMyTopics(
  context: Context,
  member: User,
  cursor?: string,
): Promise<Page<ListedTopic>> {
  const rows = await context.db
    .select(topicColumns)
    .from(topics)
    .where(
      and(
        eq(topics.authorId, member.id),
        not(topics.isPulse),
        isNull(topics.deletedAt),
        newestFirst.after(cursor),
      ),
    )
    .orderBy(...newestFirst.orderBy)
    .limit(pageProbe);
  return presentPage(
    context,
    cutPage(rows, (row) => [row.createdAt, row.id]),
    member,
  );
}
