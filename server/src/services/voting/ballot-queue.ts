import { setImmediate as nextTurn } from 'node:timers/promises';
import { perServer } from '~/lib/context';
import { Refusal } from '~/lib/refusal';
import type { TopicRow } from '../topics/topic-row';
import { recordBallots, type Ballot, type CountedTopic } from './record-ballots';

export const maxQueuedBallots = 10_000;
const maxBatch = 1000;
const minSplitBatch = 16;

interface Waiting {
  ballot: Ballot;
  resolve: (counted: CountedTopic | undefined) => void;
  reject: (error: unknown) => void;
}

/** Group commit: the ballots that arrive during one write share the next, and are answered after it. */
export const ballotQueue = perServer((context) => {
  const queue: Waiting[] = [];
  let writing = false;
  let lastBatchSize = 0;
  const lastCounted = new Map<string, TopicRow>();

  /** Write half the waiting ballots at a time, so that replies overlap the next write. */
  function nextBatch(): Waiting[] {
    const half = Math.max(minSplitBatch, Math.ceil((queue.length + lastBatchSize) / 2));
    const batch = queue.splice(0, Math.min(half, maxBatch));
    lastBatchSize = batch.length;
    return batch;
  }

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
      // Fail the queued ballots too, or each batch would wait for the same outage to time out.
      for (const { reject } of [...batch, ...queue.splice(0)]) reject(error);
    }
  }

  async function drain(): Promise<void> {
    writing = true;
    // The other ballots of this turn of the event loop join the first batch.
    await nextTurn();
    while (queue.length > 0) await writeBatch(nextBatch());
    writing = false;
  }

  return {
    /** A topic of the last batch. It may have closed or been hidden since, which the write checks. */
    fromLastBatch: (topicId: string): TopicRow | undefined => lastCounted.get(topicId),
    /** Resolves to nothing if the ballot was not stored. */
    cast: (ballot: Ballot): Promise<CountedTopic | undefined> =>
      new Promise((resolve, reject) => {
        if (queue.length >= maxQueuedBallots) throw new Refusal('unavailable');
        queue.push({ ballot, resolve, reject });
        if (!writing) void drain();
      }),
  };
});
