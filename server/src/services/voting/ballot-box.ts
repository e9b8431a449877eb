import { setImmediate as nextTurn } from 'node:timers/promises';
import { perServer } from '~/lib/context';
import { Refusal } from '~/lib/refusal';
import type { TopicRow } from '../topics/topic-row';
import { recordBallots, type Ballot, type CountedTopic } from './record-ballots';

export const maxQueuedBallots = 10_000;
const maxBatch = 1000;
const maxGatheringTurns = 4;

interface Waiting {
  ballot: Ballot;
  resolve: (counted: CountedTopic | undefined) => void;
  reject: (error: unknown) => void;
}

/** Group commit: the ballots that arrive during one write share the next, and are answered after it. */
export const ballotBox = perServer((context) => {
  const queue: Waiting[] = [];
  let writing = false;
  const lastCounted = new Map<string, TopicRow>();

  async function writeBatch(batch: Waiting[]): Promise<void> {
    try {
      const outcomes = await recordBallots(
        context,
        batch.map(({ ballot }) => ballot),
      );
      lastCounted.clear();
      batch.forEach(({ ballot: { topic }, resolve }, index) => {
        if (outcomes[index]) lastCounted.set(topic.id, topic);
        resolve(outcomes[index]);
      });
    } catch (error) {
      // The rest would wait out the same outage, a batch at a time.
      for (const { reject } of [...batch, ...queue.splice(0)]) reject(error);
    }
  }

  /** Waits while each turn of the event loop brings more ballots. A lone ballot waits one turn. */
  async function gather(): Promise<void> {
    for (let turns = 0, seen = 0; turns < maxGatheringTurns && queue.length > seen; turns += 1) {
      seen = queue.length;
      await nextTurn();
    }
  }

  async function drain(): Promise<void> {
    writing = true;
    while (queue.length > 0) {
      await gather();
      await writeBatch(queue.splice(0, maxBatch));
    }
    writing = false;
  }

  return {
    /** A topic of the last batch. It may have closed or been hidden since, which the write checks. */
    justCounted: (topicId: string): TopicRow | undefined => lastCounted.get(topicId),
    /** Resolves to nothing if the ballot was not stored. */
    cast: (ballot: Ballot): Promise<CountedTopic | undefined> =>
      new Promise((resolve, reject) => {
        if (queue.length >= maxQueuedBallots) throw new Refusal('unavailable');
        queue.push({ ballot, resolve, reject });
        if (!writing) void drain();
      }),
  };
});
