// Writes changes into the cached threads. Reloading would reorder them under the reader's thumb.
import type { Comment } from '@live-topic-voting/contract';
import { restartReads } from '~/hooks/cache/query-client';
import type { Session } from '~/hooks/session';
import { mapPages, type Pages } from '~/lib/http/paging';
import { commentList, linkedThread, topComments } from './queries';
import { withNewReply, type HeldThread } from './threads';

function changePages(
  { queryClient }: Session,
  topicId: string,
  change: (threads: HeldThread[], pageIndex: number) => HeldThread[],
): void {
  const queryKey = [...commentList.prefix, topicId];
  queryClient.setQueriesData<Pages<HeldThread>>(
    { queryKey },
    (list) => list && mapPages(list, change),
  );
  // A read that began before the change would undo it.
  void queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
}

/** Changes every held copy of a topic's threads. */
export function changeThreads(
  session: Session,
  topicId: string,
  change: (thread: HeldThread) => HeldThread,
): void {
  const linked = { queryKey: [...linkedThread.prefix, topicId] };
  changePages(session, topicId, (threads) => threads.map(change));
  session.queryClient.setQueriesData<HeldThread>(linked, (thread) => thread && change(thread));
  void restartReads(session.queryClient, linked);
}

/** Changes a thread's first comment or a reply. */
export function changeComment(
  session: Session,
  { id, topicId }: Pick<Comment, 'id' | 'topicId'>,
  change: <Held extends Comment>(comment: Held) => Held,
): void {
  const ifSame = <Held extends Comment>(held: Held): Held => (held.id === id ? change(held) : held);
  changeThreads(session, topicId, (thread) => ({
    ...ifSame(thread),
    replies: thread.replies.map(ifSame),
    added: thread.added?.map(ifSame),
  }));
  void session.queryClient.invalidateQueries({ queryKey: topComments.key({ id: topicId }) });
}

/** A new thread goes first, whatever the order, and a new reply goes last in its thread. */
export function addComment(session: Session, comment: Comment): void {
  const { topicId, parentId } = comment;
  if (parentId) changeThreads(session, topicId, (thread) => withNewReply(thread, comment));
  else changePages(session, topicId, (threads, at) => (at === 0 ? [comment, ...threads] : threads));
}
