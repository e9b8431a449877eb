// Writes my own changes into the cached threads. Reloading would reorder them under my thumb.
import type { Comment, CommentSort } from '@live-topic-voting/contract';
import { mapPages, type Pages } from '~/lib/http/paging';
import { queryClient } from '~/lib/query-client';
import { withReplies } from './threads';

export const commentKeys = {
  all: ['comments'] as const,
  ofTopic: (topicId: string) => ['comments', topicId] as const,
  sorted: (topicId: string, sort: CommentSort) => ['comments', topicId, sort] as const,
};

function changePages(topicId: string, change: (threads: Comment[], at: number) => Comment[]): void {
  const queryKey = commentKeys.ofTopic(topicId);
  queryClient.setQueriesData<Pages<Comment>>(
    { queryKey },
    (list) => list && mapPages(list, change),
  );
  // A read that began before the change would undo it.
  void queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
}

/** Changes a thread's first comment or a reply, in both orders. */
export function changeComment(
  { id, topicId }: Pick<Comment, 'id' | 'topicId'>,
  change: (comment: Comment) => Comment,
): void {
  const changeThread = (thread: Comment): Comment => {
    if (thread.id === id) return change(thread);
    const replies = thread.replies.map((reply) =>
      reply.id === id ? { ...change(reply), replies: reply.replies } : reply,
    );
    return { ...thread, replies };
  };
  changePages(topicId, (threads) => threads.map(changeThread));
}

export function addComment(comment: Comment): void {
  const { topicId, parentId } = comment;
  if (!parentId)
    return changePages(topicId, (threads, at) => (at === 0 ? [comment, ...threads] : threads));
  changeComment({ id: parentId, topicId }, (thread) =>
    withReplies(thread, { items: [{ ...comment, replies: [] }], nextCursor: thread.repliesCursor }),
  );
}
