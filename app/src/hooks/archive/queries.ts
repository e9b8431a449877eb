import { routes, type ArchiveSegment } from '@live-topic-voting/contract';
import type { QueryKey } from '@tanstack/react-query';
import { defineList, defineQuery, fromRoute, inItems } from '~/hooks/cache/define';
import { api } from '~/lib/http/api';
import { isNarrowed, wholeSegment, type ArchiveView } from './view';

export const archiveList = defineList({
  prefix: ['archive'],
  // Each search has a key of its own, so a slow reply cannot land on a later one.
  keyOf: (view: ArchiveView & { cursor?: string }) => [
    view.segment,
    isNarrowed(view) ? view : 'whole',
  ],
  source: {
    load: (view, { signal }) =>
      api('GET /archive', { ...view, q: view.q || undefined }, { signal }),
    schema: routes['GET /archive'].output,
  },
  topics: inItems,
  stored: { maxPages: 10, when: ([, view]) => view === 'whole' },
});

/** What the keys of a segment's lists begin with. */
export const segmentKey = (segment: ArchiveSegment): QueryKey => [...archiveList.prefix, segment];

/** The view that a key of `archiveList` stands for. */
export function viewOfKey(key: QueryKey): ArchiveView {
  const [, segment, view] = key as [string, ArchiveSegment, ArchiveView | 'whole'];
  return view === 'whole' ? wholeSegment(segment) : view;
}

export const summaryQuery = defineQuery({
  prefix: ['archive-summary'],
  source: fromRoute('GET /archive/summary'),
  stored: {},
});
