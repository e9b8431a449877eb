import {
  commentIdsAtOnce,
  type Comment,
  type CommentSort,
  type Topic,
} from '@live-topic-voting/contract';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useThrottledCallback } from 'use-debounce';
import type { PagedQuery } from '~/hooks/cache/use-list';
import { useMutes } from '~/hooks/mutes';
import { useSession, type Session } from '~/hooks/session';
import { useWrite, type Write } from '~/hooks/write';
import { api } from '~/lib/http/api';
import { itemsOf } from '~/lib/http/paging';
import { addComment, changeComment, changeThreads } from './cache';
import { commentList, linkedThread, newComments, topComments } from './queries';
import { threadRows, unlisted, withReplies, type MoreReplies, type ThreadRow } from './threads';

type Discussed = Pick<Topic, 'id' | 'commentCount'>;

export interface CommentView {
  sort: CommentSort;
  /** In a Debate, the id of the option whose comments are shown. */
  side?: string;
}

/** Read afresh when it is opened, and not while it is being read: that would move its rows. */
const keptStill = {
  staleTime: 0,
  refetchOnWindowFocus: false,
  refetchOnReconnect: ({ state }: { state: { data: unknown } }) => state.data === undefined,
};

const checkEveryMs = 3_000;

/** Calls `check` when a tally changes the number of comments: at once, and then every few seconds. */
function useCommentCountChange({ commentCount }: Discussed, check: (fell: boolean) => void): void {
  const checkedAt = useRef(commentCount);
  const throttled = useThrottledCallback((count: number) => {
    // It may be back where it was, with one comment gone and another come.
    check(count <= checkedAt.current);
    checkedAt.current = count;
  }, checkEveryMs);
  useEffect(() => {
    if (commentCount !== checkedAt.current || throttled.isPending()) throttled(commentCount);
  }, [commentCount, throttled]);
}

export interface Threads {
  query: PagedQuery<Comment>;
  rows: ThreadRow[];
  /** Whether the linked comment's thread has come, and so leads the rows. */
  linkLoaded: boolean;
  /** Why the linked comment could not be loaded. */
  linkError: Error | null;
}

/** A topic's threads. With `link`, that comment's thread comes first, wherever the order puts it. */
export function useThreads(
  topicId: string,
  view: CommentView,
  link: { commentId?: string },
): Threads {
  const { commentId = '' } = link;
  const linked = useQuery({
    ...linkedThread.options({ topicId, id: commentId }),
    ...keptStill,
    enabled: !!commentId,
  });
  // The same link may be followed again while its screen is open.
  const reloadLinked = useEffectEvent(() => void linked.refetch({ cancelRefetch: false }));
  useEffect(() => {
    if (link.commentId) reloadLinked();
  }, [link]);

  const query = useInfiniteQuery({
    ...commentList.options({ id: topicId, ...view }),
    ...keptStill,
    // Mutes come first, or a muted comment would show for a moment.
    enabled: !useMutes().isLoading,
  });
  const first = linked.data?.topicId === topicId ? linked.data : undefined;
  const rows = useMemo(
    () => threadRows([...(first ? [first] : []), ...itemsOf(query.data)]),
    [first, query.data],
  );
  return { query, rows, linkLoaded: !!first, linkError: linked.error };
}

async function blankRemoved(session: Session, topicId: string, ids: string[]): Promise<void> {
  for (let from = 0; from < ids.length; from += commentIdsAtOnce) {
    const among = ids.slice(from, from + commentIdsAtOnce).join();
    const { items } = await api('GET /topics/:id/comments/removed', { id: topicId, among });
    for (const { replies, repliesCursor, ...removed } of items)
      changeComment(session, removed, (held) => ({ ...held, ...removed }));
  }
}

/** Takes the text off the screen when a listed comment is deleted or hidden. Its row stays in place. */
export function useRemovals(topic: Discussed, rows: ThreadRow[]): void {
  const session = useSession();
  // A rise counts too, since new comments can outnumber those that went.
  useCommentCountChange(topic, () => {
    const ids = rows.flatMap((row) =>
      row.kind === 'comment' && row.comment.status === 'visible' ? row.key : [],
    );
    // After a failure, the next change asks again.
    blankRemoved(session, topic.id, ids).catch(() => undefined);
  });
}

export function useMoreReplies(topicId: string): Write<MoreReplies> {
  return useWrite({
    forGuests: true,
    async send(more: MoreReplies, session) {
      const { threadId: id, direction, cursor } = more;
      const page = await api('GET /comments/:id/replies', { id, direction, cursor });
      changeThreads(session, topicId, (thread) => withReplies(thread, more, page));
    },
  });
}

type FirstPage = InfiniteData<{ newCursor: string | null }>;

interface NewComments {
  count: number;
  /** There are too many to add to the list, so `show` loads it afresh. */
  overflows: boolean;
  /** Puts them in the list, and returns the ids of those that it added. */
  show: () => string[];
}

/** The comments that have come since the list was loaded. They wait until the reader asks. */
export function useNewComments(
  topic: Discussed,
  view: CommentView,
  { query, rows }: Threads,
): NewComments {
  const session = useSession();
  const queryKey = [...commentList.key({ id: topic.id, ...view })];
  const cursor = (query.data as FirstPage | undefined)?.pages[0]?.newCursor;
  const enabled = cursor !== undefined;
  const { data, refetch } = useQuery({
    ...newComments.options({ id: topic.id, cursor: cursor ?? undefined }),
    enabled,
    staleTime: 0,
  });
  const overflows = !!data?.nextCursor;
  useCommentCountChange(topic, () => enabled && !overflows && void refetch());
  const waiting = unlisted(data?.items ?? [], rows, view.side);

  const show = (): string[] => {
    if (overflows) {
      void session.queryClient.resetQueries({ queryKey });
      return [];
    }
    for (const comment of waiting) addComment(session, comment);
    const newCursor = data?.newCursor ?? null;
    session.queryClient.setQueryData<FirstPage>(
      queryKey,
      (list) => list && { ...list, pages: list.pages.map((page) => ({ ...page, newCursor })) },
    );
    return waiting.map(({ id }) => id);
  };
  return { count: waiting.length, overflows, show };
}

/** The best two, for Results. They change while shown only to fill a gap or to drop one that has gone. */
export function useTopComments(topic: Discussed): Comment[] {
  const enabled = topic.commentCount > 0;
  const { data, refetch } = useQuery({
    ...topComments.options({ id: topic.id }),
    enabled,
    subscribed: useIsFocused(),
  });
  const comments = data?.items ?? [];
  useCommentCountChange(topic, (fell) => (fell || comments.length < 2) && void refetch());
  return enabled ? comments : [];
}
