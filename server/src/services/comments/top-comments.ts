import type { Reply } from '@live-topic-voting/contract';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { comments } from '~/lib/db/schema';
import type { Viewer } from '../accounts/member';
import { viewerFilter } from '../filters/viewer-filter';
import { discussedTopic, isVisibleComment } from './comment-row';
import { findComments } from './find-comments';
import { presentComment } from './present-comment';
import { bestFirst } from './top-order';

const shownCount = 2;
/** Of the topic and of each side, in case the best are muted or blocked. */
const candidateCount = 20;

/** The best two threads. In a Debate, each side's best comes first, and no side has two. */
export async function readTopComments(
  context: Context,
  viewer: Viewer,
  topicId: string,
): Promise<Reply[]> {
  const { format, options } = await discussedTopic(context, topicId, viewer);
  const bestIds = (among: SQL): SQL =>
    sql`${context.db
      .select({ id: comments.id })
      .from(comments)
      .where(and(among, isNull(comments.parentId), isVisibleComment))
      .orderBy(...bestFirst.orderBy)
      .limit(candidateCount)}`;
  const sides = format === 'debate' ? options : [];
  const groups = [
    bestIds(eq(comments.topicId, topicId)),
    ...sides.map(({ id }) => bestIds(eq(comments.stanceOptionId, id))),
  ];
  const among = sql`${comments.id} = any(array(${sql.join(groups, sql` union `)}))`;
  const [rows, filter] = await Promise.all([
    findComments(context, viewer, among, bestFirst, groups.length * candidateCount),
    viewerFilter(context, viewer),
  ]);

  const shown = rows.filter((comment) => !filter.hidesComment(comment));
  const bestOfSides = shown.filter(
    (comment) =>
      comment.stanceOptionId &&
      comment === shown.find(({ stanceOptionId }) => stanceOptionId === comment.stanceOptionId),
  );
  return [...bestOfSides, ...shown.filter(({ stanceOptionId }) => !stanceOptionId)]
    .slice(0, shownCount)
    .map((comment) => presentComment(comment, viewer));
}
