// The part of Activity that has rows: replies, comments and moderators' decisions.
import type { CommentActivity, ModerationActivity } from '@live-topic-voting/contract';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { activity, comments, topics, users } from '~/lib/db/schema';
import { keyset } from '~/lib/paging';
import { roleColumns, roleOf } from '../accounts/role';
import type { ViewerFilter } from '../filters/viewer-filter';
import type { Author } from '../topics/topic-author';
import { isRemoved } from '../topics/visibility';
import { filteredColumns, type FilteredRow } from './entry';
import { ownContent, type OwnComment, type OwnTopic } from './own-content';

export const latestActivity = keyset('desc', [activity.createdAt, activity.id]);

export type Recorded = typeof activity.$inferSelect & {
  topic: (FilteredRow & OwnTopic & { isPulse: boolean }) | null;
  comment: (OwnComment & { authorId: string | null }) | null;
  author: Author | null;
};

export function findRecorded(
  { db }: Context,
  where: SQL | undefined,
  limit: number,
): Promise<Recorded[]> {
  const { id, authorId, body, hiddenBy } = comments;
  return db
    .select({
      ...getTableColumns(activity),
      topic: {
        ...filteredColumns,
        isPulse: topics.isPulse,
        hiddenBy: topics.hiddenBy,
        deletedAt: topics.deletedAt,
        participantCount: topics.participantCount,
        options: sql<
          OwnTopic['options']
        >`case ${activity.kind} when 'moderation' then ${topics.options} else '[]' end`,
      },
      comment: { id, authorId, body, hiddenBy },
      author: { handle: users.handle, ...roleColumns },
    })
    .from(activity)
    .leftJoin(topics, eq(topics.id, activity.topicId))
    .leftJoin(comments, eq(comments.id, activity.commentId))
    .leftJoin(users, eq(users.id, comments.authorId))
    .where(where)
    .orderBy(...latestActivity.orderBy)
    .limit(limit);
}

/**
 * What its recipient is shown of a row, if anything. Activity, the unread count and notifications
 * all ask this on reading, so a hide, a mute or a block holds at once, and so does lifting it.
 */
export function presentRecorded(
  context: Context,
  { id, kind, event, topicId, commentId, topic, comment, author, ...row }: Recorded,
  filter: ViewerFilter,
): CommentActivity | ModerationActivity | undefined {
  const entry = { id, createdAt: row.createdAt.toISOString(), read: row.readAt !== null };

  if (kind === 'moderation') {
    const content = topic && event !== 'report_actioned' ? ownContent(topic, comment) : null;
    if (!event || content === undefined) return undefined;
    return { ...entry, kind, event, topicId, commentId, content };
  }

  if (!topic || topic.isPulse || isRemoved(topic) || filter.hidesTopic(topic)) return undefined;
  if (!comment?.body || comment.hiddenBy || !author || filter.hidesComment(comment))
    return undefined;
  return {
    ...entry,
    kind,
    topicId: topic.id,
    commentId: comment.id,
    title: topic.title,
    authorHandle: author.handle,
    authorIsModerator: roleOf(context, author) === 'moderator',
    body: comment.body,
  };
}
