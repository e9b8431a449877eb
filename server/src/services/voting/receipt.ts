import type { ListedTopic } from '@live-topic-voting/contract';
import { oncePer } from '~/lib/once-per';
import { presentTopic } from '../topics/present-topic';
import type { Ballot, CountedTopic } from './record-ballots';

const receiptsOf = oncePer<CountedTopic, Map<string, ListedTopic>>(() => new Map());

/** The topic as its voter now sees it. Those of one batch who see the same share one reply. */
export function receiptFor(
  { topic, userId, picks }: Ballot,
  counted: CountedTopic,
  now: Date,
): ListedTopic {
  const savedAt = counted.voters[userId];
  const receipts = receiptsOf(counted);
  const likeness = `${picks.join()} ${savedAt}`;
  const shared = receipts.get(likeness);
  if (shared) return shared;

  const { voters, ballotsBefore, votedAt, ...changed } = counted;
  const receipt = presentTopic(
    { ...topic, ...changed },
    { ballot: { picks, ballotsBefore, votedAt }, savedAt: savedAt ? new Date(savedAt) : null },
    now,
  );
  receipts.set(likeness, Object.freeze(receipt));
  return receipt;
}
