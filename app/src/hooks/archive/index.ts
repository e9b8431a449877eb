import type { ListedTopic, ReplyOf } from '@live-topic-voting/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useList, type PagedQuery } from '~/hooks/cache/use-list';
import type { TopicList } from '~/hooks/next-question';
import { useSession } from '~/hooks/session';
import { serverNow } from '~/lib/clock';
import { useOnline } from '~/lib/connectivity';
import { itemsOf } from '~/lib/http/paging';
import { narrow } from './listing';
import { archiveList, summaryQuery } from './queries';
import { rowsByDay, type ArchiveRow } from './rows';
import { isNarrowed, wholeSegment, type ArchiveView } from './view';

const freshMsPerPage = 30_000;

function useArchiveList(view: ArchiveView): PagedQuery<ListedTopic> {
  return useList({
    ...archiveList.options(view),
    // Reloading takes a request for each page, so a long list does it less often.
    staleTime: ({ state }) => freshMsPerPage * (state.data?.pages.length ?? 1),
  });
}

interface ArchiveListing {
  list: TopicList;
  query: PagedQuery<ListedTopic>;
  rows: ArchiveRow[];
  /** The segment has nothing in it, whatever the filters. */
  segmentIsEmpty: boolean;
}

/** Until the server answers a search or filter, and offline, the stored segment answers it. */
export function useArchive(view: ArchiveView): ArchiveListing {
  const online = useOnline();
  const session = useSession();
  const asked = useArchiveList(view);
  const whole = useArchiveList(wholeSegment(view.segment));

  // The summary sits on top of Joined, so pulling the list down refreshes it too.
  const reloadingJoined = view.segment === 'joined' && whole.isRefetching;
  useEffect(() => {
    if (reloadingJoined) void summaryQuery.reload(session);
  }, [session, reloadingJoined]);

  const failed = online && asked.isError;
  const fromDevice = isNarrowed(view) && !asked.data && !failed;
  const source = fromDevice ? whole.data : asked.data;
  const rows = useMemo(() => {
    const topics = itemsOf(source);
    return rowsByDay(fromDevice ? narrow(topics, view, serverNow()) : topics, view);
  }, [source, fromDevice, view]);

  const list = useMemo(() => archiveList.options(view), [view]);

  return {
    list,
    query: fromDevice && !online ? whole : asked,
    rows,
    segmentIsEmpty: !!whole.data && itemsOf(whole.data).length === 0,
  };
}

export function useArchiveSummary(): ReplyOf<'GET /archive/summary'> | undefined {
  return useQuery({ ...summaryQuery.options({}), subscribed: useIsFocused() }).data;
}
