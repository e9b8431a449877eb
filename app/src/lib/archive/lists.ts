// Shows a vote or a save in the cached archive lists without waiting for them to load again.
import type { ArchiveSegment, Topic } from '@live-topic-voting/contract';
import type { Query, QueryKey } from '@tanstack/react-query';
import { serverNow } from '~/lib/clock';
import { queryClient } from '~/lib/query-client';
import { archiveKeys, viewOfKey, type ArchiveView } from './keys';
import { withoutTopic, withTopic, type ArchivePages } from './listing';

function editLists(
  segment: ArchiveSegment,
  edit: (list: ArchivePages, view: ArchiveView) => ArchivePages,
): void {
  const lists = queryClient.getQueryCache().findAll({ queryKey: archiveKeys.segment(segment) });
  for (const query of lists) {
    queryClient.setQueryData<ArchivePages>(
      query.queryKey,
      (list) => list && edit(list, viewOfKey(query.queryKey)),
      { updatedAt: query.state.dataUpdatedAt },
    );
    // The server has the last word, when the list is next shown.
    query.invalidate();
  }
}

export function placeInArchive(segment: ArchiveSegment, topic: Topic): void {
  editLists(segment, (list, view) => withTopic(list, view, topic, serverNow()));
}

export function dropFromSaved(id: string): void {
  editLists('saved', (list) => withoutTopic(list, id));
}

/** Starts again the reads that are on their way, since their replies may predate a write. */
export async function restartReads(
  queryKey: QueryKey,
  concerns: (query: Query) => boolean = () => true,
): Promise<void> {
  const overtaken = queryClient.getQueryCache().findAll({
    queryKey,
    fetchStatus: 'fetching',
    // Starting a list again would lose the page that it is adding.
    predicate: (query) => !query.state.fetchMeta?.fetchMore && concerns(query),
  });
  const filters = { predicate: (query: Query) => overtaken.includes(query) };
  await queryClient.cancelQueries(filters);
  await queryClient.refetchQueries(filters);
}
