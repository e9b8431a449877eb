import type { Topic, User } from '@live-topic-voting/contract';
import type { Context } from '~/lib/context';
import { Refusal } from '~/lib/refusal';
import { ballotOn } from '../topics/viewer-state';
import { available } from '../topics/present-topic';
import { statusOf, visibleTopic, type TopicRow } from '../topics/topic-row';
import { ballotQueue } from './ballot-queue';
import { receiptFor } from './receipt';

/** The positions chosen, or null unless they are 1 to maxChoices distinct options of this topic. */
function picksOf({ options, maxChoices }: TopicRow, optionIds: string[]): number[] | null {
  if (optionIds.length === 0 || optionIds.length > maxChoices) return null;
  const picks = optionIds.map((chosen) =>
    options.findIndex(({ id }) => id === chosen.toLowerCase()),
  );
  return picks.includes(-1) || new Set(picks).size < picks.length ? null : picks;
}

export async function castVote(
  context: Context,
  voter: User,
  topicId: string,
  optionIds: string[],
): Promise<Topic> {
  const queue = ballotQueue(context);
  const topic = queue.fromLastBatch(topicId) ?? (await visibleTopic(context, topicId, voter));
  const picks = picksOf(topic, optionIds);
  const ballot = picks && { topic, userId: voter.id, picks };
  const counted = ballot && (await queue.cast(ballot));
  if (counted) return available(receiptFor(context, voter, ballot, counted));

  // Look for the reason only after a refusal: hidden, already voted, closed, then invalid.
  const current = await visibleTopic(context, topicId, voter);
  if (await ballotOn(context, topicId, voter)) throw new Refusal('already_voted');
  if (statusOf(current, context.clock.now()) === 'closed') throw new Refusal('topic_closed');
  throw new Refusal(picks ? 'unavailable' : 'invalid_ballot');
}
