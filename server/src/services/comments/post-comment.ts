import { limits, type Comment, type InputOf, type User } from '@live-topic-voting/contract';
import { and, eq } from 'drizzle-orm';
import { DAY, MINUTE } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import { comments } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { withMemberLock } from '../accounts/member';
import { enforceRate, type RateLimit } from '../accounts/rate-limit';
import { announceActivity } from '../activity/record-activity';
import { recordComment } from '../activity/record-comment';
import { ballotOn } from '../topics/viewer-state';
import { pickedOptions } from '../topics/present-topic';
import { visibleTopic, type TopicRow } from '../topics/topic-row';
import { addToCommentCounts } from './change-comments';
import { findComment } from './comment-row';
import { presentComment } from './present-comment';

const commentRates: RateLimit[] = [
  {
    table: comments,
    most: limits.commentsPerDay,
    windowMs: DAY,
    refusal: 'too_many_comments_today',
  },
  {
    table: comments,
    most: limits.commentsPerMinute,
    windowMs: MINUTE,
    refusal: 'too_many_comments',
  },
];

/** In a Debate, the commenter's choice as they write. */
async function stanceOf(
  context: Context,
  topic: TopicRow,
  author: User,
): Promise<string | undefined> {
  const ballot = topic.format === 'debate' ? await ballotOn(context, topic.id, author) : null;
  return pickedOptions(topic, ballot?.picks ?? [])[0]?.id;
}

export async function postComment(
  context: Context,
  author: User,
  { id: topicId, body, parentId }: InputOf<'POST /topics/:id/comments'>,
  idempotencyKey?: string,
): Promise<Comment> {
  const topic = await visibleTopic(context, topicId, author);
  const stanceOptionId = await stanceOf(context, topic, author);
  const parent = parentId ? await findComment(context, parentId) : undefined;
  if (parent && parent.topicId !== topicId) throw new Refusal('not_found');

  const { comment, activityIds = [] } = await withMemberLock(context, author, async (tx) => {
    const mine = eq(comments.authorId, author.id);
    if (idempotencyKey) {
      const [earlier] = await tx
        .select()
        .from(comments)
        .where(and(mine, eq(comments.idempotencyKey, idempotencyKey)));
      if (earlier) return { comment: earlier };
    }
    const createdAt = context.clock.now();
    for (const rate of commentRates) await enforceRate(tx, rate, mine, createdAt);

    // A reply to a reply joins the same thread.
    const threadId = parent?.parentId ?? parent?.id;
    const values = {
      topicId,
      parentId: threadId,
      authorId: author.id,
      idempotencyKey,
      body,
      stanceOptionId,
      createdAt,
    };
    const comment = only(await tx.insert(comments).values(values).returning());
    const repliedTo = parent?.body ? parent.authorId : null;
    const activityIds = await recordComment(tx, comment, { repliedTo, asker: topic.authorId });
    await addToCommentCounts(tx, new Map([[topicId, 1]]));
    return { comment, activityIds };
  });

  context.bus.publish('topic', topicId);
  announceActivity(context, activityIds);
  return presentComment({ ...comment, authorHandle: author.handle, liked: false }, author);
}
