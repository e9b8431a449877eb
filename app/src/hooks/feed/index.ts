import type { Topic } from '@live-topic-voting/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useList, type PagedQuery } from '~/hooks/cache/use-list';
import type { TopicList } from '~/hooks/next-question';
import { useSession } from '~/hooks/session';
import type { Pages } from '~/lib/http/paging';
import { feedList, isNarrowed, type FeedInput } from './queries';
import { loadPage, startAgainFrom } from './refresh';
import { watchTop } from './watch-top';

export { isNarrowed, type FeedInput };

interface Feed {
  list: TopicList;
  /** Of topic ids, so that no tally changes it. `useCardTopic` has the rest. */
  query: PagedQuery<string>;
  /** The view has topics that this list lacks. */
  hasNewer: boolean;
  /** Replaces the list with the view's first page. */
  refresh: () => Promise<void>;
  noteScrolled: (scrolled: boolean) => void;
}

function idsOnly({ pages, pageParams }: Pages<Topic>): Pages<string> {
  return {
    pageParams,
    pages: pages.map((page) => ({ ...page, items: page.items.map(({ id }) => id) })),
  };
}

/** A list that keeps its order while it is being read. `input` must keep its identity. */
export function useFeed(input: FeedInput): Feed {
  const session = useSession();
  // Static, because reloading each page would move the cards. Kept while a topic covers it.
  const list = useMemo(
    () => ({ ...feedList.options(input), staleTime: 'static' as const, gcTime: Infinity }),
    [input],
  );
  const query = useList({ ...list, select: idsOnly });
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
      await startAgainFrom(session, input, await loadPage(session, input));
      setHasNewer(false);
    },
    noteScrolled: (now) => void (scrolled.current = now),
  };
}

export function useTopicPublished(listener: () => void): void {
  const { events } = useSession();
  const onPublished = useEffectEvent(listener);
  useEffect(() => events.on('topicPublished', () => onPublished()), [events]);
}
