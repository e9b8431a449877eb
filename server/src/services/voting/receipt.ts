import type { ListedTopic } from '@live-topic-voting/contract';
import { oncePer } from '~/lib/once-per';
import { presentTopic } from '../topics/present-topic';
import type { Ballot, CountedTopic } from './record-ballots';

const receiptsOf = oncePer<CountedTopic, Map<string, ListedTopic>>(() => new Map());

/** The topic as its voter now sees it. Voters in one batch with identical replies share one. */
export function receiptFor(
  { topic, userId, picks }: Ballot,
  counted: CountedTopic,
  now: Date,
): ListedTopic {
  const savedAt = counted.voters[userId];
  const receipts = receiptsOf(counted);
  const key = `${picks.join()} ${savedAt}`;
  const shared = receipts.get(key);
  if (shared) return shared;

  const { voters, ballotsBefore, votedAt, ...changed } = counted;
  const receipt = presentTopic(
    { ...topic, ...changed },
    { ballot: { picks, ballotsBefore, votedAt }, savedAt: savedAt ? new Date(savedAt) : null },
    now,
  );
  receipts.set(key, Object.freeze(receipt));
  return receipt;
}
