import type { ModerationActivity, Page, User } from '@live-topic-voting/contract';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { comments, topics } from '~/lib/db/schema';
import { cutPage, keyset, mapPage, pageProbe } from '~/lib/paging';
import { newestFirst } from '../topics/read-topic';
import { topicColumns } from '../topics/topic-row';
import { byNewest, keyOf } from './entry';
import { ownContent } from './own-content';

const newestComments = keyset('desc', [comments.createdAt, comments.id]);

/** Also lists what has no row of its own in Activity, such as posts hidden with a suspension. */
export async function listHiddenPosts(
  { db }: Context,
  member: User,
  cursor?: string,
): Promise<Page<ModerationActivity>> {
  const myTopics = await db
    .select(topicColumns)
    .from(topics)
    .where(
      and(
        eq(topics.authorId, member.id),
        isNotNull(topics.hiddenBy),
        isNull(topics.deletedAt),
        newestFirst.after(cursor),
      ),
    )
    .orderBy(...newestFirst.orderBy)
    .limit(pageProbe);
  const myComments = await db
    .select({ topic: topicColumns, comment: comments })
    .from(comments)
    .innerJoin(topics, eq(topics.id, comments.topicId))
    .where(
      and(
        eq(comments.authorId, member.id),
        isNotNull(comments.hiddenBy),
        isNotNull(comments.body),
        newestComments.after(cursor),
      ),
    )
    .orderBy(...newestComments.orderBy)
    .limit(pageProbe);

  const posts = [...myTopics.map((topic) => ({ topic, comment: null })), ...myComments].map(
    (post) => {
      const { id, createdAt, hiddenBy } = post.comment ?? post.topic;
      return { ...post, id, createdAt, hiddenBy };
    },
  );
  return mapPage(
    cutPage(posts.sort(byNewest), keyOf),
    ({ id, createdAt, hiddenBy, topic, comment }) => ({
      id,
      kind: 'moderation',
      event: hiddenBy === 'held' ? 'held' : 'hidden',
      createdAt: createdAt.toISOString(),
      read: true,
      topicId: topic.id,
      commentId: comment?.id ?? null,
      content: ownContent(topic, comment) ?? null,
    }),
  );
}
