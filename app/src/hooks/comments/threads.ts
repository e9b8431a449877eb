import type { Comment, Page, Reply } from '@live-topic-voting/contract';

export type ThreadRow =
  | { kind: 'comment'; key: string; comment: Comment }
  | { kind: 'more'; key: string; threadId: string; cursor: string };

/** Keeps each comment at its first place. */
function distinct<Item extends Comment>(comments: Item[]): Item[] {
  return [...new Map(comments.map((comment) => [comment.id, comment])).values()];
}

/** Lays threads out flat. One that changed rank between two pages is drawn once. */
export function threadRows(threads: Comment[]): ThreadRow[] {
  return distinct(threads).flatMap((thread) => {
    const { id, replies, repliesCursor: cursor } = thread;
    const rows = [thread, ...replies].map((comment): ThreadRow => ({
      kind: 'comment',
      key: comment.id,
      comment,
    }));
    return cursor ? [...rows, { kind: 'more', key: `more:${id}`, threadId: id, cursor }] : rows;
  });
}

/** My own reply joins its thread at once, so a later page may repeat it or come before it. */
export function withReplies(thread: Comment, { items, nextCursor }: Page<Reply>): Comment {
  const replies = distinct([...thread.replies, ...items]).sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
  return { ...thread, replies, repliesCursor: nextCursor };
}

export function withLike<Item extends Comment>(comment: Item, liked: boolean): Item {
  const likeCount = comment.likeCount + Number(liked) - Number(comment.liked);
  return { ...comment, liked, likeCount };
}
