import type { Topic } from '@live-topic-voting/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useList, type PagedQuery } from '~/hooks/cache/use-list';
import type { TopicList } from '~/hooks/next-question';
import { useSession } from '~/hooks/session';
import { feedList, isNarrowed, type FeedInput } from './queries';
import { loadTop, startAgainFrom } from './top';
import { watchTop } from './watch-top';

export { isNarrowed, type FeedInput };

interface Feed {
  list: TopicList;
  query: PagedQuery<Topic>;
  /** The view has topics that this list lacks. */
  hasNewer: boolean;
  /** Replaces the list with the view's first page. */
  refresh: () => Promise<void>;
  noteScrolled: (scrolled: boolean) => void;
}

/** A list that keeps its order while it is being read. `input` must keep its identity. */
export function useFeed(input: FeedInput): Feed {
  const session = useSession();
  // Static, because reloading each page would move the cards. Kept while a topic covers it.
  const list = useMemo(
    () => ({ ...feedList.options(input), staleTime: 'static' as const, gcTime: Infinity }),
    [input],
  );
  const query = useList(list);
  const [hasNewer, setHasNewer] = useState(false);
  const scrolled = useRef(false);

  useFocusEffect(
    useCallback(
      () =>
        watchTop(session, {
          input,
          list,
          isScrolled: () => scrolled.current,
          onChecked: setHasNewer,
        }),
      [session, input, list],
    ),
  );
  useEffect(() => {
    if (isNarrowed(input))
      return () => session.queryClient.removeQueries({ queryKey: list.queryKey });
  }, [session, input, list]);

  return {
    list,
    query,
    hasNewer,
    async refresh() {
      await startAgainFrom(session, input, await loadTop(session, input));
      setHasNewer(false);
    },
    noteScrolled: (now) => void (scrolled.current = now),
  };
}

export function useTopicPublished(listener: () => void): void {
  const { events } = useSession();
  useEffect(() => events.on('topicPublished', listener), [events, listener]);
}
