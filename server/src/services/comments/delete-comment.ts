import type { User } from '@live-topic-voting/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { comments } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { announceToModerators } from '../moderation/step';
import { changeComments } from './change-comments';
import { findComment } from './comment-row';

/** The row stays, to hold its replies and to count toward the rate limit. */
export const erased = { body: null, stanceOptionId: null };

export async function deleteComment(context: Context, member: User, id: string): Promise<void> {
  const { authorId, topicId, hiddenBy } = await findComment(context, id);
  if (authorId !== member.id) throw new Refusal('not_yours');
  await context.db.transaction((tx) => changeComments(tx, eq(comments.id, id), erased));
  context.bus.publish('topic', topicId);
  if (hiddenBy) announceToModerators(context);
}
