import { limits, type User } from '@live-topic-voting/contract';
import { and, eq, ne, sql } from 'drizzle-orm';
import { DAY } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { comments, likes } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { withMemberLock } from '../accounts/member';
import { enforceRate, type RateLimit } from '../accounts/rate-limit';
import { refuseIfBlocked } from '../filters/blocks';
import { changeComments } from './change-comments';
import { commentStatus, reachableComment } from './comment-row';

const likeRate: RateLimit = {
  table: likes,
  most: limits.likesPerDay,
  windowMs: DAY,
  refusal: 'too_many_likes',
};

/** Sets a state, so it is safe to repeat. */
export async function setLiked(
  context: Context,
  member: User,
  commentId: string,
  liked: boolean,
): Promise<void> {
  const comment = await reachableComment(context, commentId, member);
  if (liked) {
    if (commentStatus(comment) !== 'visible') throw new Refusal('comment_unavailable');
    await refuseIfBlocked(context.db, member, [comment.authorId]);
  }

  await withMemberLock(context, member, async (tx) => {
    const mine = eq(likes.userId, member.id);
    const now = context.clock.now();
    const { rowCount } = await (liked
      ? tx
          .insert(likes)
          .values({ userId: member.id, commentId, createdAt: now })
          .onConflictDoNothing()
      : tx.delete(likes).where(and(mine, eq(likes.commentId, commentId))));
    if (!rowCount) return;
    if (liked) await enforceRate(tx, likeRate, and(mine, ne(likes.commentId, commentId)), now);
    const likeCount = sql`${comments.likeCount} + ${liked ? 1 : -1}`;
    await changeComments(tx, eq(comments.id, commentId), { likeCount });
  });
}
