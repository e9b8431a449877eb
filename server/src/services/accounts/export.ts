import type { ReplyOf, User } from '@live-topic-voting/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import {
  activity,
  comments,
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
import { pickedOptions, presentForViewer } from '../topics/present-topic';
import { topicColumns } from '../topics/topic-row';
import { isRemoved } from '../topics/visibility';
import { settingsOf } from './settings';

async function exportVotes({ db }: Context, member: User): Promise<object[]> {
  const rows = await db
    .select({ topic: topicColumns, picks: votes.picks, createdAt: votes.createdAt })
    .from(votes)
    .innerJoin(topics, eq(topics.id, votes.topicId))
    .where(eq(votes.userId, member.id))
    .orderBy(votes.createdAt);
  return rows.map(({ topic, picks, createdAt }) => {
    const chosen = pickedOptions(topic, picks);
    const text = isRemoved(topic)
      ? {}
      : { title: topic.title, choices: chosen.map(({ label }) => label) };
    return { topicId: topic.id, optionIds: chosen.map(({ id }) => id), ...text, createdAt };
  });
}

/** Goes through the usual presenters, so it holds no result or hidden text that a screen would not. */
export async function exportMember(
  context: Context,
  member: User,
): Promise<ReplyOf<'GET /me/export'>> {
  const { db } = context;
  const { id } = member;
  const { email, birthYear, createdAt } = only(
    await db.select().from(users).where(eq(users.id, id)),
  );
  const myTopics = await db
    .select(topicColumns)
    .from(topics)
    .where(eq(topics.authorId, id))
    .orderBy(topics.createdAt);
  const myComments = await db
    .select()
    .from(comments)
    .where(eq(comments.authorId, id))
    .orderBy(comments.createdAt);
  const myLikes = await db.select().from(likes).where(eq(likes.userId, id));
  const liked = new Set(myLikes.map(({ commentId }) => commentId));

  return {
    exportedAt: context.clock.now().toISOString(),
    user: { ...member, email, birthYear, createdAt },
    settings: await settingsOf(db, id),
    topics: await presentForViewer(context, myTopics, member),
    votes: await exportVotes(context, member),
    comments: myComments.map((comment) =>
      presentComment(
        { ...comment, authorHandle: member.handle, liked: liked.has(comment.id) },
        member,
      ),
    ),
    likes: myLikes,
    saves: await db.select().from(saves).where(eq(saves.userId, id)),
    mutes: await db.select().from(mutes).where(eq(mutes.userId, id)),
    reports: await db.select().from(reports).where(eq(reports.reporterId, id)),
    activity: await db.select().from(activity).where(eq(activity.userId, id)),
    notifications: await db.select().from(notifications).where(eq(notifications.userId, id)),
    passkeys: await db.select().from(passkeys).where(eq(passkeys.userId, id)),
    sessions: await db
      .select({ createdAt: sessions.createdAt, expiresAt: sessions.expiresAt })
      .from(sessions)
      .where(eq(sessions.userId, id)),
  };
}
