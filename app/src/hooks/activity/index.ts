import {
  unreadableIn,
  type Activity,
  type ModerationActivity,
  type ReplyOf,
} from '@live-topic-voting/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useList, type PagedQuery } from '~/hooks/cache/use-list';
import { useSession } from '~/hooks/session';
import { api } from '~/lib/http/api';
import { itemsOf } from '~/lib/http/paging';
import { activityList, hiddenPostList, unreadQuery } from './queries';

/** Finds what no message announces: a topic that has closed. */
const recountEveryMs = 5 * 60_000;

/** For a member. A vote does not ask for it again. */
export function useUnreadCount(): number {
  const { data } = useQuery({
    ...unreadQuery.options({}),
    subscribed: useIsFocused(),
    staleTime: recountEveryMs,
    refetchInterval: recountEveryMs,
    refetchOnReconnect: true,
  });
  return data?.unread ?? 0;
}

/** Not kept once its screen closes, since by the next visit it may hold what has been deleted. */
const alwaysFresh = { staleTime: 0, gcTime: 0 };

interface ActivityList {
  query: PagedQuery<Activity>;
  /** What was unread at any time during this visit, so that marking it read does not unmark it. */
  newIds: string[];
}

/** My activity. Showing it marks it as read, on all my devices. */
export function useActivity(): ActivityList {
  const session = useSession();
  const query = useList({ ...activityList.options({}), ...alwaysFresh });
  const items = itemsOf(query.data);

  const [newIds, setNewIds] = useState<string[]>([]);
  const arrived = items.filter(({ id, read }) => !read && !newIds.includes(id));
  if (arrived.length > 0) setNewIds([...newIds, ...arrived.map(({ id }) => id)]);

  const top = query.data?.pages[0] as ReplyOf<'GET /activity'> | undefined;
  const marks = useIsFocused() && !!top?.unread;
  // The newest may be of a kind that this app cannot show, and must not ring the bell for good.
  const upTo = top && unreadableIn(top) > 0 ? undefined : items[0]?.createdAt;
  useEffect(() => {
    if (!marks) return;
    // After a failure it stays unread, and the next visit tries again.
    api('POST /activity/read', { upTo }).then(
      () => unreadQuery.reload(session),
      () => undefined,
    );
  }, [session, marks, upTo]);

  return { query, newIds };
}

export function useHiddenPosts(): PagedQuery<ModerationActivity> {
  return useList({ ...hiddenPostList.options({}), ...alwaysFresh });
}
