// Topics and comments in one shape, so that each rule of moderation is written once for both.
import type { HideCause, ModerationEvent, TargetRef } from '@live-topic-voting/contract';
import { desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Db, Tx } from '~/lib/db/database';
import { comments, topics } from '~/lib/db/schema';
import { found } from '~/lib/refusal';
import type { ActivityEntry } from '../activity/record-activity';
import { changeComments } from '../comments/change-comments';
import type { CommentRow } from '../comments/comment-row';
import { topicColumns, type TopicRow } from '../topics/topic-row';
import type { Step } from './step';

export type TargetType = TargetRef['targetType'];

export interface PostText {
  /** Null for a comment. */
  title: string | null;
  body: string | null;
  optionLabels: string[];
}

export interface Post extends TargetRef {
  topicId: string;
  authorId: string | null;
  isPulse: boolean;
  hiddenBy: HideCause | null;
  createdAt: Date;
  /** Null once its author has deleted it. */
  text: PostText | null;
}

export const postTables = { topic: topics, comment: comments };

export function topicPost(topic: TopicRow): Post {
  const { id, authorId, isPulse, hiddenBy, createdAt, title, description, options } = topic;
  const text = topic.deletedAt
    ? null
    : { title, body: description, optionLabels: options.map(({ label }) => label) };
  const ref = { targetType: 'topic', targetId: id } as const;
  return { ...ref, topicId: id, authorId, isPulse, hiddenBy, createdAt, text };
}

export function commentPost({
  id,
  topicId,
  authorId,
  hiddenBy,
  createdAt,
  body,
}: CommentRow): Post {
  const text = body === null ? null : { title: null, body, optionLabels: [] };
  const ref = { targetType: 'comment', targetId: id } as const;
  return { ...ref, topicId, authorId, isPulse: false, hiddenBy, createdAt, text };
}

/** Leaves out any that do not exist. */
export async function findPosts(db: Db | Tx, refs: TargetRef[]): Promise<Post[]> {
  const isAmongRefs = (type: TargetType): SQL =>
    inArray(
      postTables[type].id,
      refs.filter(({ targetType }) => targetType === type).map(({ targetId }) => targetId),
    );
  const topicRows = await db.select(topicColumns).from(topics).where(isAmongRefs('topic'));
  const commentRows = await db.select().from(comments).where(isAmongRefs('comment'));
  return [...topicRows.map(topicPost), ...commentRows.map(commentPost)];
}

/** Comments come newest first. Topics come in id order, as ballots lock them, against deadlock. */
export async function lockPosts(
  tx: Tx,
  type: TargetType,
  which: SQL | undefined,
  limit: number,
): Promise<Post[]> {
  if (type === 'topic') {
    const rows = tx.select(topicColumns).from(topics).where(which).orderBy(topics.id);
    return (await rows.limit(limit).for('no key update')).map(topicPost);
  }
  const rows = tx.select().from(comments).where(which).orderBy(desc(comments.createdAt));
  return (await rows.limit(limit).for('no key update')).map(commentPost);
}

/** Makes reports and decisions on one target run one at a time. */
export async function lockPost(tx: Tx, { targetType, targetId }: TargetRef): Promise<Post> {
  const [post] = await lockPosts(tx, targetType, eq(postTables[targetType].id, targetId), 1);
  return found(post);
}

/** For locked posts of one type. Call it last in a step, since it holds up their topics' ballots. */
export async function setHiddenBy(
  { tx, now, announce }: Step,
  posts: Post[],
  hiddenBy: HideCause | null,
): Promise<void> {
  const ids = posts.map(({ targetId }) => targetId);
  const change = { hiddenBy, hiddenAt: hiddenBy && now };
  if (posts[0]?.targetType === 'comment')
    await changeComments(tx, inArray(comments.id, ids), change);
  else await tx.update(topics).set(change).where(inArray(topics.id, ids));
  for (const { topicId, isPulse } of posts) {
    announce('topic', topicId);
    if (isPulse) announce('pulse', topicId);
  }
}

export function noticeAbout(
  { targetType, targetId, topicId }: TargetRef & { topicId: string },
  userId: string | null,
  event: ModerationEvent,
): ActivityEntry {
  const commentId = targetType === 'comment' ? targetId : undefined;
  return { userId, kind: 'moderation', event, topicId, commentId };
}

function eventOf(hiddenBy: HideCause | null): ModerationEvent {
  if (hiddenBy === null) return 'restored';
  return hiddenBy === 'held' ? 'held' : 'hidden';
}

/** Hides or shows one locked post, and tells its author if that is news to them. */
export async function changeHiding(
  step: Step,
  post: Post,
  hiddenBy: HideCause | null,
): Promise<void> {
  if (hiddenBy === post.hiddenBy) return;
  if (post.text && eventOf(hiddenBy) !== eventOf(post.hiddenBy))
    await step.notify([noticeAbout(post, post.authorId, eventOf(hiddenBy))]);
  await setHiddenBy(step, [post], hiddenBy);
}
