import { archiveSegments, type ListedTopic, type ReplyOf } from '@live-topic-voting/contract';
import { useIsFocused } from '@react-navigation/native';
import {
  infiniteQueryOptions,
  partialMatchKey,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  type Query,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { archiveKeys, isNarrowed, wholeSegment, type ArchiveView } from '~/lib/archive/keys';
import { narrow } from '~/lib/archive/listing';
import { placeInArchive, restartReads } from '~/lib/archive/lists';
import { rowsByDay, type ArchiveRow } from '~/lib/archive/rows';
import { serverNow } from '~/lib/clock';
import { useOnline } from '~/lib/connectivity';
import { api } from '~/lib/http/api';
import { cursorPaging, itemsOf } from '~/lib/http/paging';
import { queryClient } from '~/lib/query-client';
import { ballotCounted } from '~/lib/topics/events';
import { topicKeys } from '~/lib/topics/keys';
import { markOutcomesSeen, startWatchingOutcomes } from '~/store/seen-outcomes';
import { useSession, useUser } from '~/store/session';
import type { PagedQuery } from './load-more';

const freshMsPerPage = 30_000;

// Its type is React Query's to infer: it ties the key to the data.
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type
function listQuery(view: ArchiveView) {
  return infiniteQueryOptions({
    ...cursorPaging,
    // Each search has a key of its own, so a slow reply cannot land on a later one.
    queryKey: archiveKeys.list(view),
    queryFn: ({ pageParam, signal }) =>
      api('GET /archive', { ...view, q: view.q || undefined, cursor: pageParam }, { signal }),
    // Reloading takes a request for each page, so a long list does it less often.
    staleTime: ({ state }) => freshMsPerPage * (state.data?.pages.length ?? 1),
  });
}

const summaryQuery = queryOptions({
  queryKey: archiveKeys.summary,
  queryFn: ({ signal }) => api('GET /archive/summary', {}, { signal }),
});

function reloadSummary(): void {
  void queryClient.invalidateQueries({ queryKey: archiveKeys.summary });
}

ballotCounted.add((topic) => {
  if (topic.isPulse) return;
  placeInArchive('joined', topic);
  void restartReads(archiveKeys.segment('joined'));
  reloadSummary();
});

// Opening a closed topic is looking at its outcome, whichever screen led there.
queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated' || event.action.type !== 'success') return;
  const query = event.query as Query<ListedTopic>;
  const topic = query.state.data;
  if (topic?.status !== 'closed' || !topic.myOptionIds) return;
  if (query.isActive() && partialMatchKey(query.queryKey, topicKeys.one(topic.id)))
    markOutcomesSeen([topic]);
});

interface ArchiveListing {
  query: PagedQuery<ListedTopic>;
  rows: ArchiveRow[];
  /** The segment has nothing in it, whatever the filters. */
  segmentIsEmpty: boolean;
}

/** Until the server answers a search or filter, and offline, the stored segment answers it. */
export function useArchive(view: ArchiveView): ArchiveListing {
  const online = useOnline();
  // A covered list need not draw the tallies of the topic above it. It catches up on return.
  const subscribed = useIsFocused();
  const asked = useInfiniteQuery({ ...listQuery(view), subscribed });
  const whole = useInfiniteQuery({ ...listQuery(wholeSegment(view.segment)), subscribed });

  // The summary sits on top of Joined, so pulling the list down refreshes it too.
  const reloadingJoined = view.segment === 'joined' && whole.isRefetching;
  useEffect(() => {
    if (reloadingJoined) reloadSummary();
  }, [reloadingJoined]);

  const failed = online && asked.isError;
  const fromDevice = isNarrowed(view) && !asked.data && !failed;
  const source = fromDevice ? whole.data : asked.data;
  const rows = useMemo(() => {
    const topics = itemsOf(source);
    return rowsByDay(fromDevice ? narrow(topics, view, serverNow()) : topics, view);
  }, [source, fromDevice, view]);

  return {
    query: fromDevice && !online ? whole : asked,
    rows,
    segmentIsEmpty: !!whole.data && itemsOf(whole.data).length === 0,
  };
}

export function useArchiveSummary(): ReplyOf<'GET /archive/summary'> | undefined {
  return useQuery({ ...summaryQuery, subscribed: useIsFocused() }).data;
}

/** Loads what the device lacks of a member's archive, so that it reads offline unvisited. */
export function useArchiveOnDevice(): void {
  const memberId = useUser()?.id;
  const online = useOnline();
  useEffect(() => {
    if (!memberId || !online) return;
    // If these fail, the Archive tab asks again. If not, their replies have corrected the clock.
    void Promise.allSettled([
      queryClient.ensureQueryData(summaryQuery),
      ...archiveSegments.map((segment) =>
        queryClient.ensureInfiniteQueryData(listQuery(wholeSegment(segment))),
      ),
    ]).then(() => {
      if (useSession.getState().user?.id === memberId) startWatchingOutcomes(serverNow());
    });
  }, [memberId, online]);
}
