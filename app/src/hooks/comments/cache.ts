// Writes my own changes into the cached threads. Reloading would reorder them under my thumb.
import type { Comment } from '@live-topic-voting/contract';
import type { Session } from '~/hooks/session';
import { mapPages, type Pages } from '~/lib/http/paging';
import { commentList } from './queries';
import { withReplies } from './threads';

function changePages(
  { queryClient }: Session,
  topicId: string,
  change: (threads: Comment[], at: number) => Comment[],
): void {
  const queryKey = [...commentList.prefix, topicId];
  queryClient.setQueriesData<Pages<Comment>>(
    { queryKey },
    (list) => list && mapPages(list, change),
  );
  // A read that began before the change would undo it.
  void queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
}

/** Changes a thread's first comment or a reply, in both orders. */
export function changeComment(
  session: Session,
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
  changePages(session, topicId, (threads) => threads.map(changeThread));
}

export function addComment(session: Session, comment: Comment): void {
  const { topicId, parentId } = comment;
  if (!parentId)
    return changePages(session, topicId, (threads, at) =>
      at === 0 ? [comment, ...threads] : threads,
    );
  changeComment(session, { id: parentId, topicId }, (thread) =>
    withReplies(thread, { items: [{ ...comment, replies: [] }], nextCursor: thread.repliesCursor }),
  );
}
