import { limits, type FeedView, type Page, type Topic } from '@live-topic-voting/contract';
import { batched } from '~/lib/batched';
import type { Context } from '~/lib/context';
import { cutPage, encodeCursor, mapPage, pageProbe } from '~/lib/paging';
import type { Viewer } from '../accounts/member';
import { viewerFilter, type ViewerFilter } from '../filters/viewer-filter';
import { presentAvailablePage } from '../topics/present-topic';
import { formatView, newView } from './dated-views';
import { rankedView } from './ranked-views';
import type { FeedEntry, FeedSource } from './source';

const sources: Record<FeedView, FeedSource> = {
  new: newView,
  live: rankedView('live'),
  trend: rankedView('trend'),
  popular: rankedView('popular'),
  debate: formatView('debate'),
  battle: formatView('battle'),
};

/** A page, and a few more in case some are muted. */
const firstRead = pageProbe + 9;
const laterRead = 200;
/** Mutes that hide nearly everything get a short page with a cursor, not a scan of every topic. */
const maxLaterReads = 25;

/** Nearly every request is for the top of a view, so those that arrive together share one read. */
const topOf = batched<FeedView, FeedEntry[]>(
  (context) => async (views) =>
    new Map(
      await Promise.all(
        views.map(
          async (view) => [view, await sources[view](context, undefined, firstRead)] as const,
        ),
      ),
    ),
);

async function filteredPage(
  context: Context,
  view: FeedView,
  first: FeedEntry[],
  filter: ViewerFilter,
): Promise<Page<FeedEntry>> {
  const kept: FeedEntry[] = [];
  let [entries, asked] = [first, firstRead];
  for (let reads = 0; ; reads += 1) {
    for (const entry of entries) {
      if (kept.length < pageProbe && !filter.hidesTopic(entry.topic)) kept.push(entry);
    }
    const last = entries[asked - 1];
    if (!last || kept.length > limits.pageSize) return cutPage(kept, ({ key }) => key);
    if (reads === maxLaterReads) return { items: kept, nextCursor: encodeCursor(last.key) };
    [entries, asked] = [await sources[view](context, encodeCursor(last.key), laterRead), laterRead];
  }
}

export async function readFeed(
  context: Context,
  viewer: Viewer,
  view: FeedView,
  cursor?: string,
): Promise<Page<Topic>> {
  const [first = [], filter] = await Promise.all([
    cursor ? sources[view](context, cursor, firstRead) : topOf(context, view),
    viewerFilter(context, viewer),
  ]);
  const page = await filteredPage(context, view, first, filter);
  return presentAvailablePage(
    context,
    mapPage(page, ({ topic }) => topic),
    viewer,
  );
}
