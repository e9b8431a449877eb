import type { User } from '@live-topic-voting/contract';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import {
  activity,
  blocks,
  comments,
  likes,
  mutes,
  notifications,
  passkeys,
  reports,
  saves,
  sessions,
  topics,
  votes,
} from '~/lib/db/schema';
import { presentComment } from '../comments/present-comment';
import { pickedOptions, presentForViewer } from '../topics/present-topic';
import { loadTopicRow, loadTopicRows } from '../topics/topic-row';
import { isRemoved } from '../topics/visibility';
import { exportPart, type ExportPart } from './export-part';

async function presentTopics(
  context: Context,
  rows: { id: string }[],
  member: User,
): Promise<object[]> {
  const ids = rows.map(({ id }) => id);
  return presentForViewer(context, await loadTopicRows(context, ids), member);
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
  return rows.map((comment) =>
    presentComment({ ...comment, author: member, liked: liked.has(comment.id) }, member),
  );
}

/** The export's lists. They go through the usual presenters, so they hold no result that a screen would not. */
export const exportParts: Record<string, ExportPart> = {
  topics: exportPart(topics, 'authorId', ['createdAt', 'id'], presentTopics),
  votes: exportPart(votes, 'userId', ['isPulse', 'createdAt', 'topicId'], presentVotes),
  comments: exportPart(comments, 'authorId', ['createdAt', 'id'], presentComments),
  likes: exportPart(likes, 'userId', ['commentId']),
  saves: exportPart(saves, 'userId', ['topicId']),
  mutes: exportPart(mutes, 'userId', ['createdAt', 'id']),
  blocks: exportPart(blocks, 'userId', ['blockedId']),
  reports: exportPart(reports, 'reporterId', ['targetId']),
  activity: exportPart(activity, 'userId', ['createdAt', 'id']),
  notifications: exportPart(notifications, 'userId', ['dueAt', 'id']),
  passkeys: exportPart(passkeys, 'userId', ['createdAt', 'id']),
  sessions: exportPart(sessions, 'userId', ['createdAt', 'tokenDigest'], (_, rows) =>
    rows.map(({ createdAt, expiresAt }) => ({ createdAt, expiresAt })),
  ),
};
