import type { User } from '@live-topic-voting/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import {
  activity,
  blocks,
  comments,
  decisions,
  likes,
  mutes,
  notifications,
  passkeys,
  reports,
  saves,
  sessions,
  topics,
  users,
  votes,
} from '~/lib/db/schema';
import { presentComment } from '../comments/present-comment';
import { presentReport } from '../moderation/reports';
import { pickedOptions, presentForViewer } from '../topics/present-topic';
import { loadTopicRow, loadTopicRows, type TopicRow } from '../topics/topic-row';
import { isRemoved } from '../topics/visibility';
import { exportPart, type ExportPart } from './export-part';

/** An author keeps the text of their hidden topic, but not its results. */
function presentRemovedTopic(topic: TopicRow): object {
  const { id, createdAt, categoryId, title, description, options } = topic;
  return topic.deletedAt
    ? { id, status: 'deleted', createdAt }
    : { id, status: 'hidden', createdAt, categoryId, title, description, options };
}

async function presentTopics(
  context: Context,
  rows: { id: string }[],
  member: User,
): Promise<object[]> {
  const ids = rows.map(({ id }) => id);
  const mine = await loadTopicRows(context, ids);
  const shown = await presentForViewer(context, mine, member);
  return mine.map((topic, index) =>
    isRemoved(topic) ? presentRemovedTopic(topic) : { ...shown[index] },
  );
}

async function presentVotes(
  context: Context,
  rows: (typeof votes.$inferSelect)[],
): Promise<object[]> {
  return Promise.all(
    rows.map(async ({ topicId, picks, createdAt }) => {
      const topic = await loadTopicRow(context, topicId);
      const chosen = topic ? pickedOptions(topic, picks) : [];
      const text =
        topic && !isRemoved(topic)
          ? { title: topic.title, choices: chosen.map(({ label }) => label) }
          : {};
      return { topicId, optionIds: chosen.map(({ id }) => id), ...text, createdAt };
    }),
  );
}

async function presentComments(
  { db }: Context,
  rows: (typeof comments.$inferSelect)[],
  member: User,
): Promise<object[]> {
  const ids = rows.map(({ id }) => id);
  const ownLikes = await db
    .select()
    .from(likes)
    .where(and(eq(likes.userId, member.id), inArray(likes.commentId, ids)));
  const liked = new Set(ownLikes.map(({ commentId }) => commentId));
  return rows.map((comment) => {
    const shown = presentComment(
      { ...comment, author: member, liked: liked.has(comment.id) },
      member,
    );
    // Its author keeps the text of a hidden comment.
    return { ...shown, body: comment.body ?? shown.body };
  });
}

async function presentBlocks(
  { db }: Context,
  rows: (typeof blocks.$inferSelect)[],
): Promise<object[]> {
  const ids = rows.map(({ blockedId }) => blockedId);
  const blocked = await db
    .select({ id: users.id, handle: users.handle })
    .from(users)
    .where(inArray(users.id, ids));
  const handles = new Map(blocked.map(({ id, handle }) => [id, handle]));
  return rows.map(({ blockedId, createdAt }) => ({
    userId: blockedId,
    handle: handles.get(blockedId),
    createdAt,
  }));
}

/** Without the moderator's name. Only a suspension's reason is written for the member to read. */
function presentDecision(decision: typeof decisions.$inferSelect): object {
  const { action, targetType, targetId, hours, reason, createdAt, undoneAt } = decision;
  return {
    action,
    targetType,
    targetId,
    hours,
    reason: action === 'suspend' ? reason : null,
    createdAt,
    undoneAt,
  };
}

/** The export's lists. They go through the usual presenters, so they hold no result that a screen would not. */
export const exportParts: Record<string, ExportPart> = {
  topics: exportPart(topics, 'authorId', ['createdAt', 'id'], presentTopics),
  votes: exportPart(votes, 'userId', ['isPulse', 'createdAt', 'topicId'], presentVotes),
  comments: exportPart(comments, 'authorId', ['createdAt', 'id'], presentComments),
  likes: exportPart(likes, 'userId', ['commentId']),
  saves: exportPart(saves, 'userId', ['topicId']),
  mutes: exportPart(mutes, 'userId', ['createdAt', 'id']),
  blocks: exportPart(blocks, 'userId', ['blockedId'], presentBlocks),
  reports: exportPart(reports, 'reporterId', ['targetId'], (_, rows) =>
    rows.map((report) => ({ ...presentReport(report), reporterId: report.reporterId })),
  ),
  activity: exportPart(activity, 'userId', ['createdAt', 'id']),
  decisions: exportPart(decisions, 'memberId', ['sequence'], (_, rows) =>
    rows.map(presentDecision),
  ),
  notifications: exportPart(notifications, 'userId', ['dueAt', 'id']),
  passkeys: exportPart(passkeys, 'userId', ['createdAt', 'id']),
  sessions: exportPart(sessions, 'userId', ['createdAt', 'tokenDigest'], (_, rows) =>
    rows.map(({ createdAt, expiresAt }) => ({ createdAt, expiresAt })),
  ),
};
