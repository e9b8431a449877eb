import type { Topic } from '@live-topic-voting/contract';
import { useIsFocused } from '@react-navigation/native';
import { hashKey, notifyManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useSession } from '~/hooks/session';
import { itemsOf } from '~/lib/http/paging';
import { feedList, type FeedInput } from './queries';

const betweenRedrawsMs = 50;

const waiting = new Set<() => void>();
let pause: ReturnType<typeof setTimeout> | undefined;

function redrawNext(): void {
  const [redraw] = waiting;
  pause = redraw && setTimeout(redrawNext, betweenRedrawsMs);
  if (!redraw) return;
  waiting.delete(redraw);
  notifyManager.schedule(redraw);
}

/** One card at a time, since a screenful in one go would hold up a touch on a slow phone. */
function redrawInTurn(redraw: () => void): void {
  waiting.add(redraw);
  if (pause === undefined) redrawNext();
}

/** One topic of a list. Each card follows its own, so that a tally redraws neither the list nor the others. */
export function useCardTopic(input: FeedInput, id: string): Topic | undefined {
  const { queryClient } = useSession();
  const focused = useIsFocused();
  const read = useCallback(
    () =>
      itemsOf<Topic>(queryClient.getQueryData(feedList.key(input))).find(
        (topic) => topic.id === id,
      ),
    [queryClient, input, id],
  );
  const subscribe = useCallback(
    (redraw: () => void) => {
      if (!focused) return () => undefined;
      const hash = hashKey(feedList.key(input));
      let last = read();
      return queryClient.getQueryCache().subscribe(({ type, query }) => {
        if (type !== 'updated' || query.queryHash !== hash) return;
        const before = last;
        last = read();
        if (last?.voteCount !== before?.voteCount) redrawInTurn(redraw);
        else if (last !== before) notifyManager.schedule(redraw);
      });
    },
    [queryClient, input, read, focused],
  );
  return useSyncExternalStore(subscribe, read);
}
