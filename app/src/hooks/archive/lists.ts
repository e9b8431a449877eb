// Shows a vote or a save in the cached archive lists without waiting for them to load again.
import type { ArchiveSegment, Topic } from '@live-topic-voting/contract';
import type { Session } from '~/hooks/session';
import { serverNow } from '~/lib/clock';
import { withoutTopic, withTopic, type ArchivePages } from './listing';
import { segmentKey, viewOfKey } from './queries';
import type { ArchiveView } from './view';

function editLists(
  { queryClient }: Session,
  segment: ArchiveSegment,
  edit: (list: ArchivePages, view: ArchiveView) => ArchivePages,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey: segmentKey(segment) })) {
    queryClient.setQueryData<ArchivePages>(
      query.queryKey,
      (list) => list && edit(list, viewOfKey(query.queryKey)),
      { updatedAt: query.state.dataUpdatedAt },
    );
    // The server has the last word, when the list is next shown.
    query.invalidate();
  }
}

export function placeInArchive(session: Session, segment: ArchiveSegment, topic: Topic): void {
  editLists(session, segment, (list, view) => withTopic(list, view, topic, serverNow()));
}

export function dropFromSaved(session: Session, id: string): void {
  editLists(session, 'saved', (list) => withoutTopic(list, id));
}
