import { setImmediate as nextTurn } from 'node:timers/promises';
import { perServer } from '~/lib/context';
import { Refusal } from '~/lib/refusal';
import type { TopicRow } from '../topics/topic-row';
import { recordBallots, type Ballot, type Receipt } from './record-ballots';

export const maxQueuedBallots = 10_000;
const maxBatch = 1000;
const minSplitBatch = 16;
const maxGatheringTurns = 4;

interface Waiting {
  ballot: Ballot;
  resolve: (receipt: Receipt | null) => void;
  reject: (error: unknown) => void;
}

/** Group commit: the ballots that arrive during one write share the next, and are answered after it. */
export const ballotBox = perServer((context) => {
  const queue: Waiting[] = [];
  const databaseWorksApart = context.db.$client.options.max > 1;
  let writing = false;
  let lastBatchSize = 0;
  const lastCounted = new Map<string, TopicRow>();

  /**
   * On PostgreSQL a crowd is taken in halves, so one is answered while the other is written.
   * Taken whole, its members move in step, and the server and the database wait for each other.
   */
  function nextBatch(): Waiting[] {
    const half = Math.max(minSplitBatch, Math.ceil((queue.length + lastBatchSize) / 2));
    const batch = queue.splice(0, databaseWorksApart ? Math.min(half, maxBatch) : maxBatch);
    lastBatchSize = batch.length;
    return batch;
  }

  async function writeBatch(batch: Waiting[]): Promise<void> {
    try {
      const receipts = await recordBallots(
        context,
        batch.map(({ ballot }) => ballot),
      );
      lastCounted.clear();
      for (const receipt of receipts) if (receipt) lastCounted.set(receipt.topic.id, receipt.topic);
      batch.forEach(({ resolve }, index) => resolve(receipts[index] ?? null));
    } catch (error) {
      // The rest would wait out the same outage, a batch at a time.
      for (const { reject } of [...batch, ...queue.splice(0)]) reject(error);
    }
  }

  /**
   * Waits while each turn of the event loop brings more ballots. The embedded database answers
   * without yielding, so this is its only chance to fill a batch. A lone ballot waits one turn.
   */
  async function gather(): Promise<void> {
    for (let turns = 0, seen = 0; turns < maxGatheringTurns && queue.length > seen; turns += 1) {
      seen = queue.length;
      await nextTurn();
    }
  }

  async function drain(): Promise<void> {
    writing = true;
    await gather();
    while (queue.length > 0) await writeBatch(nextBatch());
    writing = false;
  }

  return {
    /** A topic of the last batch. It may have closed or been hidden since, which the write checks. */
    justCounted: (topicId: string): TopicRow | undefined => lastCounted.get(topicId),
    cast: (ballot: Ballot): Promise<Receipt | null> =>
      new Promise((resolve, reject) => {
        if (queue.length >= maxQueuedBallots) throw new Refusal('unavailable');
        queue.push({ ballot, resolve, reject });
        if (!writing) void drain();
      }),
  };
});
