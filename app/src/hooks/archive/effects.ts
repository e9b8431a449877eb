import { archiveSegments } from '@live-topic-voting/contract';
import { onlineManager } from '@tanstack/react-query';
import { onQueryLoaded, restartReads } from '~/hooks/cache/query-client';
import type { Session, Subject } from '~/hooks/session';
import { serverNow } from '~/lib/clock';
import { onReconnect } from '~/lib/connectivity';
import { startWatchingOutcomes } from '~/store/seen-outcomes';
import { placeInArchive } from './lists';
import { archiveList, segmentKey, summaryQuery } from './queries';
import { showUnsettledSaves } from './saving';
import { wholeSegment } from './view';

/** Loads what the device lacks of a member's archive, so that it reads offline unvisited. */
async function fillArchive(session: Session): Promise<void> {
  if (!onlineManager.isOnline()) return;
  const { queryClient } = session;
  // If these fail, the Archive tab asks again. If not, their replies have corrected the clock.
  await Promise.allSettled([
    queryClient.ensureQueryData(summaryQuery.options({})),
    ...archiveSegments.map((segment) =>
      queryClient.ensureInfiniteQueryData(archiveList.options(wholeSegment(segment))),
    ),
  ]);
  if (!session.ended) startWatchingOutcomes(serverNow());
}

export const archiveSubject: Subject = {
  cached: [archiveList, summaryQuery],
  effects: (session) => [
    onQueryLoaded(session.queryClient, () => showUnsettledSaves(session)),
    session.events.on('voted', (topic) => {
      if (topic.isPulse) return;
      placeInArchive(session, 'joined', topic);
      void restartReads(session.queryClient, { queryKey: segmentKey('joined') });
      void summaryQuery.reload(session);
    }),
    session.events.on('topicClosed', ({ isPulse, myOptionIds }) => {
      if (!isPulse && myOptionIds) void summaryQuery.reload(session);
    }),
  ],
  memberEffects(session) {
    void fillArchive(session);
    return [onReconnect(() => void fillArchive(session))];
  },
};
