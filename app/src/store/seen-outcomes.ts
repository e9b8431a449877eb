// Which closed topics the member has looked at on this device, so that the others can be marked.
import type { Topic } from '@live-topic-voting/contract';
import { z } from 'zod';
import { persistedStore } from '~/lib/persisted-store';

type Outcome = Pick<Topic, 'id' | 'closesAt'>;

const outcomesKept = 500;

export const useSeenOutcomes = persistedStore(
  'seen-outcomes',
  z.object({
    /** Whatever closed up to this time counts as seen. In epoch ms. */
    since: z.number().nullable(),
    /** Closing times by topic id. */
    seen: z.record(z.string(), z.number()),
  }),
  { since: null, seen: {} },
);

/** On a new device, a long history is not all news. */
export function startWatchingOutcomes(now: number): void {
  if (useSeenOutcomes.getState().since === null) useSeenOutcomes.setState({ since: now });
}

export function markOutcomesSeen(outcomes: Outcome[]): void {
  const { since, seen } = useSeenOutcomes.getState();
  const fresh = outcomes.filter(({ id }) => !(id in seen));
  if (since === null || fresh.length === 0) return;
  const latestFirst = [
    ...Object.entries(seen),
    ...fresh.map(({ id, closesAt }) => [id, Date.parse(closesAt)] as const),
  ].sort((a, b) => b[1] - a[1]);
  // `since` moves up past what is forgotten, or its marks would come back.
  const forgottenUpTo = latestFirst[outcomesKept]?.[1] ?? since;
  useSeenOutcomes.setState({
    since: Math.max(since, forgottenUpTo),
    seen: Object.fromEntries(latestFirst.slice(0, outcomesKept)),
  });
}

/** For a topic that has closed. */
export function useOutcomeIsNew({ id, closesAt }: Outcome): boolean {
  return useSeenOutcomes(
    ({ since, seen }) => since !== null && Date.parse(closesAt) > since && !(id in seen),
  );
}
