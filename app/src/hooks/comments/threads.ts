import type { Comment, Page, Reply } from '@live-topic-voting/contract';

/** A thread as the app holds it, which may be a stretch from its middle. */
export interface HeldThread extends Comment {
  earlierCursor?: string | null;
  /** Replies that came after it was loaded. Unloaded ones may lie between `replies` and these. */
  added?: Reply[];
}

export type Direction = 'earlier' | 'later';

export interface MoreReplies {
  threadId: string;
  direction: Direction;
  cursor: string;
}

export type ThreadRow =
  | { kind: 'comment'; key: string; comment: Comment }
  | ({ kind: 'more'; key: string } & MoreReplies);

function distinctBy<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  const seen = new Set<string>();
  return items.filter((item) => !seen.has(keyOf(item)) && seen.add(keyOf(item)));
}

function rowsOf(thread: HeldThread): ThreadRow[] {
  const row = (comment: Comment): ThreadRow => ({ kind: 'comment', key: comment.id, comment });
  const more = (direction: Direction, cursor: string | null | undefined): ThreadRow[] =>
    cursor
      ? [{ kind: 'more', key: `${direction}:${thread.id}`, threadId: thread.id, direction, cursor }]
      : [];
  const rows = [
    row(thread),
    ...more('earlier', thread.earlierCursor),
    ...thread.replies.map(row),
    ...more('later', thread.repliesCursor),
    ...(thread.added ?? []).map(row),
  ];
  return distinctBy(rows, ({ key }) => key);
}

/** Lays threads out flat. One that is held twice is drawn once, at its first place. */
export function threadRows(threads: HeldThread[]): ThreadRow[] {
  return distinctBy(threads, ({ id }) => id).flatMap(rowsOf);
}

/** Joins a page of replies to the thread that it continues. Any other copy is left as it is. */
export function withReplies(
  thread: HeldThread,
  { threadId, direction, cursor }: MoreReplies,
  { items, nextCursor }: Page<Reply>,
): HeldThread {
  if (thread.id !== threadId) return thread;
  if (direction === 'later' && thread.repliesCursor === cursor)
    return { ...thread, replies: [...thread.replies, ...items], repliesCursor: nextCursor };
  if (direction === 'earlier' && thread.earlierCursor === cursor) {
    const replies = [...[...items].reverse(), ...thread.replies];
    return { ...thread, replies, earlierCursor: nextCursor };
  }
  return thread;
}

export function withNewReply(thread: HeldThread, reply: Comment): HeldThread {
  if (thread.id !== reply.parentId) return thread;
  const added = [...(thread.added ?? []), { ...reply, replies: [] as [] }].sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
  return { ...thread, added };
}

/** Those of the latest comments that a list of these rows would gain. */
export function unlisted(latest: Comment[], rows: ThreadRow[], side?: string): Comment[] {
  const listed = new Set(rows.map(({ key }) => key));
  return latest.filter(({ id, parentId, stanceOptionId }) => {
    const fits = parentId ? listed.has(parentId) : !side || stanceOptionId === side;
    return fits && !listed.has(id) && listed.add(id);
  });
}

export function withLike<Item extends Comment>(comment: Item, liked: boolean): Item {
  const likeCount = comment.likeCount + Number(liked) - Number(comment.liked);
  return { ...comment, liked, likeCount };
}

/** The comment with this id and, if it is a reply, the first of its thread: as far as they are listed. */
export function withThreadStart(rows: ThreadRow[], id: string | undefined): Comment[] {
  const listed = rows.flatMap((row) => (row.kind === 'comment' ? row.comment : []));
  const parentId = listed.find((comment) => comment.id === id)?.parentId;
  return listed.filter((comment) => comment.id === id || comment.id === parentId);
}
