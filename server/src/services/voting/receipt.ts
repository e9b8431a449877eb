import type { ListedTopic, User } from '@live-topic-voting/contract';
import type { Context } from '~/lib/context';
import { oncePer } from '~/lib/once-per';
import { presentTopic } from '../topics/present-topic';
import { bylineFor } from '../topics/topic-author';
import type { Ballot, CountedTopic } from './record-ballots';

const receiptsOf = oncePer<CountedTopic, Map<string, ListedTopic>>(() => new Map());

/** The topic as its voter now sees it. Voters in one batch with identical replies share one. */
export function receiptFor(
  context: Context,
  voter: User,
  { topic, picks }: Ballot,
  counted: CountedTopic,
): ListedTopic {
  const savedAt = counted.voters[voter.id];
  const byline = bylineFor(context, counted, voter);
  const receipts = receiptsOf(counted);
  const key = `${picks.join()} ${savedAt} ${byline.authorId}`;
  const shared = receipts.get(key);
  if (shared) return shared;

  const { voters, ballotsBefore, votedAt, ...changed } = counted;
  const receipt = presentTopic(
    { ...topic, ...changed },
    { ballot: { picks, ballotsBefore, votedAt }, savedAt: savedAt ? new Date(savedAt) : null },
    byline,
    context.clock.now(),
  );
  receipts.set(key, Object.freeze(receipt));
  return receipt;
}
