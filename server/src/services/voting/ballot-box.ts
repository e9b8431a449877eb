import { setImmediate as nextTurn } from 'node:timers/promises';
import { perServer } from '~/lib/context';
import { Refusal } from '~/lib/refusal';
import { recordBallots, type Ballot, type Receipt } from './record-ballots';

export const maxQueuedBallots = 10_000;
const maxBatch = 1000;

interface Waiting {
  ballot: Ballot;
  resolve: (receipt: Receipt | null) => void;
  reject: (error: unknown) => void;
}

/** Group commit: the ballots that arrive during one write share the next, and are answered after it. */
export const ballotBox = perServer((context) => {
  const queue: Waiting[] = [];
  let writing = false;

  async function writeBatch(batch: Waiting[]): Promise<void> {
    try {
      const receipts = await recordBallots(
        context,
        batch.map(({ ballot }) => ballot),
      );
      batch.forEach(({ resolve }, index) => resolve(receipts[index] ?? null));
    } catch (error) {
      // The rest would wait out the same outage, a batch at a time.
      for (const { reject } of [...batch, ...queue.splice(0)]) reject(error);
    }
  }

  async function drain(): Promise<void> {
    writing = true;
    // Lets the other ballots of this turn join. Later batches fill while the one before is written.
    await nextTurn();
    while (queue.length > 0) await writeBatch(queue.splice(0, maxBatch));
    writing = false;
  }

  return {
    cast: (ballot: Ballot): Promise<Receipt | null> =>
      new Promise((resolve, reject) => {
        if (queue.length >= maxQueuedBallots) throw new Refusal('unavailable');
        queue.push({ ballot, resolve, reject });
        if (!writing) void drain();
      }),
  };
});
