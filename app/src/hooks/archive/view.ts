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
