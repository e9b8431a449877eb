import type { ModerationActivity } from '@live-topic-voting/contract';
import type { CommentRow } from '../comments/comment-row';
import type { TopicRow } from '../topics/topic-row';
import { isRemoved, type Removable } from '../topics/visibility';

export type OwnTopic = Removable &
  Pick<TopicRow, 'title' | 'description' | 'options' | 'participantCount'>;
export type OwnComment = Pick<CommentRow, 'id' | 'body' | 'hiddenBy'>;

/** A topic, or a comment on it, for its author alone: hidden text included. Undefined once deleted. */
export function ownContent(
  topic: OwnTopic,
  comment: OwnComment | null,
): NonNullable<ModerationActivity['content']> | undefined {
  if (comment) {
    if (comment.body === null) return undefined;
    const title = isRemoved(topic) ? null : topic.title;
    return { title, text: comment.body, hidden: !!comment.hiddenBy, participantCount: null };
  }
  if (topic.deletedAt) return undefined;
  const { title, description, options, hiddenBy, participantCount } = topic;
  const text = [description, ...options.map(({ label }) => label)].filter(Boolean).join('\n');
  return { title, text, hidden: !!hiddenBy, participantCount };
}
