import { deletedCommentBody, type Target, type User } from '@live-topic-voting/contract';
import { inArray } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { users } from '~/lib/db/schema';
import { presentUser, userColumns } from '../accounts/member';
import { loadTopicRows, statusOf, type TopicRow } from '../topics/topic-row';
import type { Post, PostText } from './posts';

/** By id. */
export async function findMembers(
  context: Context,
  ids: (string | null)[],
): Promise<Map<string | null, User>> {
  const known = [...new Set(ids)].filter((id) => id !== null);
  const rows = await context.db.select(userColumns).from(users).where(inArray(users.id, known));
  return new Map(rows.map((row) => [row.id, presentUser(context, row)]));
}

function statusOfPost(post: Post, topic: TopicRow, now: Date): Target['status'] {
  if (!post.text) return 'deleted';
  if (post.targetType === 'topic') return statusOf(topic, now);
  return post.hiddenBy ? 'hidden' : 'visible';
}

/** In the order given. `keptTexts`, by target id, stand in for text that has been deleted. */
export async function describePosts(
  context: Context,
  posts: Post[],
  keptTexts = new Map<string, PostText>(),
): Promise<Target[]> {
  const topics = await loadTopicRows(
    context,
    posts.map(({ topicId }) => topicId),
  );
  const authors = await findMembers(
    context,
    posts.map(({ authorId }) => authorId),
  );
  const now = context.clock.now();
  return posts.flatMap((post) => {
    const { text: ownText, createdAt, ...shown } = post;
    const topic = topics.find(({ id }) => id === post.topicId);
    if (!topic) return [];
    const text = ownText ?? keptTexts.get(post.targetId);
    return {
      ...shown,
      id: post.targetId,
      title: text?.title ?? topic.title,
      body: text ? text.body : deletedCommentBody,
      optionLabels: text?.optionLabels ?? [],
      status: statusOfPost(post, topic, now),
      author: authors.get(post.authorId) ?? null,
      createdAt: createdAt.toISOString(),
    };
  });
}
