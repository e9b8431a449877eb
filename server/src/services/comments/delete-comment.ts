import type { User } from '@live-topic-voting/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { comments } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { findComment } from './comment-row';

/** The row stays, to hold its replies and to count toward the rate limit. */
export const erased = { body: null, stanceOptionId: null };

export async function deleteComment(context: Context, member: User, id: string): Promise<void> {
  const { authorId } = await findComment(context, id);
  if (authorId !== member.id) throw new Refusal('not_yours');
  await context.db.update(comments).set(erased).where(eq(comments.id, id));
}
