import type { Comment } from '@live-topic-voting/contract';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { comments } from '~/lib/db/schema';
import { found, Refusal } from '~/lib/refusal';
import type { Viewer } from '../accounts/member';
import { visibleTopic, type TopicRow } from '../topics/topic-row';

export type CommentRow = typeof comments.$inferSelect;

export function commentStatus({ body, hiddenBy }: CommentRow): Comment['status'] {
  if (body === null) return 'deleted';
  return hiddenBy ? 'hidden' : 'visible';
}

export const isVisibleComment = sql`${comments.score} >= 0`;

/** A topic whose comments this viewer may read. A Pulse question has none. */
export async function discussedTopic(
  context: Context,
  id: string,
  viewer: Viewer,
): Promise<TopicRow> {
  const topic = await visibleTopic(context, id, viewer);
  if (topic.isPulse) throw new Refusal('not_found');
  return topic;
}

export async function findComment({ db }: Context, id: string): Promise<CommentRow> {
  const [comment] = await db.select().from(comments).where(eq(comments.id, id));
  return found(comment);
}

/** A comment, in any state, on a topic that this viewer may see. */
export async function reachableComment(
  context: Context,
  id: string,
  viewer: Viewer,
): Promise<CommentRow> {
  const comment = await findComment(context, id);
  await discussedTopic(context, comment.topicId, viewer);
  return comment;
}
