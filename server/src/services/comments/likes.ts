import type { User } from '@live-topic-voting/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { comments, likes } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { refuseIfBlocked } from '../filters/blocks';
import { changeComments } from './change-comments';
import { commentStatus, reachableComment } from './comment-row';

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

  await context.db.transaction(async (tx) => {
    const { rowCount } = await (liked
      ? tx
          .insert(likes)
          .values({ userId: member.id, commentId, createdAt: context.clock.now() })
          .onConflictDoNothing()
      : tx.delete(likes).where(and(eq(likes.userId, member.id), eq(likes.commentId, commentId))));
    if (!rowCount) return;
    const likeCount = sql`${comments.likeCount} + ${liked ? 1 : -1}`;
    await changeComments(tx, eq(comments.id, commentId), { likeCount });
  });
}
