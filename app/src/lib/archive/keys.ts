import type { ArchiveRange, ArchiveSegment } from '@live-topic-voting/contract';

/** Which of the archive's topics to list. These are the query parameters of `GET /archive`. */
export interface ArchiveView {
  segment: ArchiveSegment;
  range: ArchiveRange;
  q: string;
  filter?: 'unvoted';
}

/** A segment with no filter and no search: the list that is stored for reading offline. */
export function wholeSegment(segment: ArchiveSegment): ArchiveView {
  return { segment, range: 'all', q: '' };
}

export function isNarrowed({ range, q, filter }: ArchiveView): boolean {
  return range !== 'all' || q !== '' || filter !== undefined;
}

export const archiveKeys = {
  summary: ['archive-summary'] as const,
  segment: (segment: ArchiveSegment) => ['archive', segment] as const,
  list: (view: ArchiveView) =>
    ['archive', view.segment, isNarrowed(view) ? view : 'whole'] as const,
};

/** The view that a key of `archiveKeys.list` stands for. */
export function viewOfKey(key: readonly unknown[]): ArchiveView {
  const [, segment, view] = key as ReturnType<typeof archiveKeys.list>;
  return view === 'whole' ? wholeSegment(segment) : view;
}
