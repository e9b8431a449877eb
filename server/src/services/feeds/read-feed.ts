import {
  limits,
  searchWords,
  type FeedView,
  type InputOf,
  type Page,
  type Topic,
} from '@live-topic-voting/contract';
import { batched } from '~/lib/batched';
import type { Context } from '~/lib/context';
import { cutPage, encodeCursor, mapPage, pageProbe } from '~/lib/paging';
import type { Viewer } from '../accounts/member';
import { viewerFilter, type ViewerFilter } from '../filters/viewer-filter';
import { needsSearch } from '../search/criteria';
import { presentAvailablePage } from '../topics/present-topic';
import { formatView, newView } from './dated-views';
import { awaitsVoteOf } from './open-at';
import { rankedView } from './ranked-views';
import type { FeedEntry, FeedSource, Narrowing } from './source';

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
/** Later reads double up to this, since most only have to finish a page. */
const largestRead = 200;
/** Mutes that hide nearly everything get a short page with a cursor, not a scan of every topic. */
const maxLaterReads = 25;

/** Nearly every request is for the top of a view, so those that arrive together share one read. */
const topOf = batched<FeedView, FeedEntry[]>(
  (context) => async (views) =>
    new Map(
      await Promise.all(
        views.map(
          async (view) => [view, await sources[view](context, { limit: firstRead })] as const,
        ),
      ),
    ),
);

async function filteredPage(
  read: (cursor: string, limit: number) => Promise<FeedEntry[]>,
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
    asked = Math.min(firstRead * 2 ** reads, largestRead);
    entries = await read(encodeCursor(last.key), asked);
  }
}

function narrowingOf(
  { q = '', category = [], unvoted }: InputOf<'GET /topics'>,
  viewer: Viewer,
  now: Date,
): Narrowing | undefined {
  const criteria = { words: searchWords(q), categoryIds: category };
  if (!unvoted) return needsSearch(criteria) ? criteria : undefined;
  return { ...criteria, unvoted: awaitsVoteOf(viewer, now) };
}

export async function readFeed(
  context: Context,
  viewer: Viewer,
  input: InputOf<'GET /topics'>,
): Promise<Page<Topic>> {
  const { view, cursor } = input;
  const narrowing = narrowingOf(input, viewer, context.clock.now());
  const read = (after: string | undefined, limit: number): Promise<FeedEntry[]> =>
    sources[view](context, { cursor: after, limit, narrowing });
  const [first = [], filter] = await Promise.all([
    cursor || narrowing ? read(cursor, firstRead) : topOf(context, view),
    viewerFilter(context, viewer),
  ]);
  const page = await filteredPage(read, first, filter);
  return presentAvailablePage(
    context,
    mapPage(page, ({ topic }) => topic),
    viewer,
  );
}
