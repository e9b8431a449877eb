import {
  debateTag,
  limits,
  type Comment,
  type InputOf,
  type User,
} from '@live-topic-voting/contract';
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
import { refuseIfBlocked } from '../filters/blocks';
import { pickedOptions } from '../topics/present-topic';
import type { TopicRow } from '../topics/topic-row';
import { announceHeld, recordHeld, screenPost } from '../moderation/held-words';
import { commentPost } from '../moderation/posts';
import { ballotOn } from '../topics/viewer-state';
import { addToCommentCounts } from './change-comments';
import { commentStatus, discussedTopic, findComment, type CommentRow } from './comment-row';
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
  const ballot = await ballotOn(context, topic.id, author);
  const chosenIds = pickedOptions(topic, ballot?.picks ?? []).map(({ id }) => id);
  return debateTag(topic, chosenIds)?.id;
}

/** Who a reply to this comment reaches. A deleted comment no longer names anyone. */
const writerOf = (comment: CommentRow | undefined): string | null =>
  comment?.body ? comment.authorId : null;

export async function postComment(
  context: Context,
  author: User,
  { id: topicId, body, parentId }: InputOf<'POST /topics/:id/comments'>,
  idempotencyKey?: string,
): Promise<Comment> {
  const topic = await discussedTopic(context, topicId, author);
  const stanceOptionId = await stanceOf(context, topic, author);
  const parent = parentId ? await findComment(context, parentId) : undefined;
  if (parent && parent.topicId !== topicId) throw new Refusal('not_found');
  // A reply to a reply joins the same thread.
  const thread = parent?.parentId ? await findComment(context, parent.parentId) : parent;
  // A refusal would give away the author of a topic that shows none.
  const namedAsker = topic.showsAuthor ? topic.authorId : null;
  await refuseIfBlocked(context.db, author, [namedAsker, writerOf(parent), writerOf(thread)]);

  const {
    comment,
    activityIds = [],
    heldIds = [],
  } = await withMemberLock(context, author, async (tx) => {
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

    const values = {
      topicId,
      parentId: thread?.id,
      authorId: author.id,
      idempotencyKey,
      body,
      stanceOptionId,
      createdAt,
      ...(await screenPost(tx, author, [body], createdAt)),
    };
    const comment = only(await tx.insert(comments).values(values).returning());
    const activityIds = await recordComment(tx, comment, {
      repliedTo: writerOf(parent),
      asker: topic.authorId,
    });
    const heldIds = await recordHeld(tx, commentPost(comment));
    if (commentStatus(comment) === 'visible') await addToCommentCounts(tx, new Map([[topicId, 1]]));
    return { comment, activityIds, heldIds };
  });

  context.bus.publish('topic', topicId);
  announceActivity(context, activityIds);
  announceHeld(context, heldIds);
  return presentComment({ ...comment, author, liked: false }, author);
}
