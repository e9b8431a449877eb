import {
  limits,
  type MemberRecord,
  type Page,
  type SuspendedMember,
} from '@live-topic-voting/contract';
import { and, desc, eq, getTableColumns, gt, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { comments, sweptPosts, topics, users } from '~/lib/db/schema';
import { cutPage, keyset, mapPage, pageProbe } from '~/lib/paging';
import { found } from '~/lib/refusal';
import { isSuspended, presentUser } from '../accounts/member';
import { presentSuspension } from '../accounts/read-me';
import { topicColumns } from '../topics/topic-row';
import { latestSweepId } from './decision-row';
import { describePosts } from './describe';
import { commentPost, topicPost } from './posts';

const memberColumns = {
  ...getTableColumns(users),
  restorableCount: sql<number>`(
    select count(*)::int from ${sweptPosts} where decision_id = ${latestSweepId})`,
};

const latestFirst = keyset('desc', [users.suspendedAt, users.id]);

export async function listSuspended(
  context: Context,
  cursor?: string,
): Promise<Page<SuspendedMember>> {
  const unexpired = or(isNull(users.suspendedUntil), gt(users.suspendedUntil, context.clock.now()));
  const rows = await context.db
    .select(memberColumns)
    .from(users)
    .where(and(isNotNull(users.suspendedAt), unexpired, latestFirst.after(cursor)))
    .orderBy(...latestFirst.orderBy)
    .limit(pageProbe);
  return mapPage(
    cutPage(rows, (row) => [row.suspendedAt, row.id]),
    (row) => ({
      ...presentUser(context, row),
      suspension: presentSuspension(row),
      restorableCount: row.restorableCount,
    }),
  );
}

export async function readMemberRecord(context: Context, userId: string): Promise<MemberRecord> {
  const { db, clock } = context;
  const member = found((await db.select(memberColumns).from(users).where(eq(users.id, userId)))[0]);
  // Listing a topic that was published without a handle would unmask its author.
  const theirTopics = and(
    eq(topics.authorId, userId),
    eq(topics.showsAuthor, true),
    isNull(topics.deletedAt),
  );
  const theirComments = and(eq(comments.authorId, userId), isNotNull(comments.body));
  const topicRows = await db
    .select(topicColumns)
    .from(topics)
    .where(theirTopics)
    .orderBy(desc(topics.createdAt))
    .limit(limits.pageSize);
  const commentRows = await db
    .select()
    .from(comments)
    .where(theirComments)
    .orderBy(desc(comments.createdAt))
    .limit(limits.pageSize);

  return {
    member: presentUser(context, member),
    joinedAt: member.createdAt.toISOString(),
    suspension: isSuspended(member, clock.now()) ? presentSuspension(member) : null,
    restorableCount: member.restorableCount,
    topicCount: await db.$count(topics, theirTopics),
    commentCount: await db.$count(comments, theirComments),
    topics: await describePosts(context, topicRows.map(topicPost)),
    comments: await describePosts(context, commentRows.map(commentPost)),
  };
}
