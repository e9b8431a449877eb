import {
  deletedCommentBody,
  type Page,
  type QueueItem,
  type TargetRef,
} from '@live-topic-voting/contract';
import { eq, min, sql, type SQL } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { reports, topics, users } from '~/lib/db/schema';
import { cutPage, keyset, pageProbe } from '~/lib/paging';
import { found } from '~/lib/refusal';
import { presentUser, userColumns } from '../accounts/member';
import { commentStatus, findComment } from '../comments/comment-row';
import { loadTopicRow, statusOf } from '../topics/topic-row';
import { presentReport } from './file-report';
import { isOpenReport, openReportsOn, targetTables } from './target';

/** Enough to judge by. A pile-on would otherwise make the queue slow to open. */
const maxReportsShown = 100;

async function describeTarget(
  context: Context,
  { targetType, targetId }: TargetRef,
): Promise<QueueItem['target']> {
  const comment = targetType === 'comment' ? await findComment(context, targetId) : undefined;
  const topic = found(await loadTopicRow(context, comment?.topicId ?? targetId));
  const { authorId, hiddenBy } = comment ?? topic;
  const [author] = authorId
    ? await context.db.select(userColumns).from(users).where(eq(users.id, authorId))
    : [];
  return {
    id: targetId,
    topicId: topic.id,
    title: topic.title,
    body: comment ? (comment.body ?? deletedCommentBody) : topic.description,
    optionLabels: comment ? [] : topic.options.map(({ label }) => label),
    status: comment ? commentStatus(comment) : statusOf(topic, context.clock.now()),
    hiddenBy,
    authorId,
    author: author ? presentUser(context, author) : null,
  };
}

async function describePage(
  context: Context,
  rows: (TargetRef & { since: Date | null })[],
): Promise<Page<QueueItem>> {
  const { items, nextCursor } = cutPage(rows, ({ since, targetId }) => [since, targetId]);
  const describe = async ({ targetType, targetId }: TargetRef): Promise<QueueItem> => {
    const open = await context.db
      .select()
      .from(reports)
      .where(openReportsOn(targetId))
      .orderBy(reports.createdAt)
      .limit(maxReportsShown);
    const target = await describeTarget(context, { targetType, targetId });
    return { targetType, targetId, target, reports: open.map(presentReport) };
  };
  return { items: await Promise.all(items.map(describe)), nextCursor };
}

export async function readQueue(context: Context, cursor?: string): Promise<Page<QueueItem>> {
  const { targetType, targetId } = reports;
  const since = min(reports.createdAt);
  const longestWaiting = keyset('asc', [since, targetId]);
  const rows = await context.db
    .select({ targetType, targetId, since })
    .from(reports)
    .where(isOpenReport)
    .groupBy(targetType, targetId)
    .having(longestWaiting.after(cursor))
    .orderBy(...longestWaiting.orderBy)
    .limit(pageProbe);
  return describePage(context, rows);
}

export async function listHidden(context: Context, cursor?: string): Promise<Page<QueueItem>> {
  const hiddenOf = (targetType: TargetRef['targetType']): SQL => sql`
    select ${targetType}::text as target_type, id, hidden_at from ${targetTables[targetType]}
    where hidden_at is not null and hidden_by = 'moderator'`;
  const [since, targetId] = [sql`hidden_at`.mapWith(topics.hiddenAt), sql<string>`id`];
  const latestFirst = keyset('desc', [since, targetId]);
  const rows = await context.db
    .select({ targetType: sql<TargetRef['targetType']>`target_type`, targetId, since })
    .from(sql`(${hiddenOf('topic')} union all ${hiddenOf('comment')}) as hidden`)
    .where(latestFirst.after(cursor))
    .orderBy(...latestFirst.orderBy)
    .limit(pageProbe);
  return describePage(context, rows);
}
