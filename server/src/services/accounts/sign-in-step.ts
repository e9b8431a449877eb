import { limits } from '@live-topic-voting/contract';
import pLimit from 'p-limit';
import { SECOND } from '~/lib/clock';
import { perServer, type Context } from '~/lib/context';
import type { Tx } from '~/lib/db/database';
import { Refusal } from '~/lib/refusal';
import { restAfter } from '~/lib/rest-after';

/** Small, because on the embedded database a vote may have to wait for one batch. */
const batchSize = 50;
const signInLock = 0x17_70_02;

/** Reads what a batch needs, decides its requests in order, and writes. One outcome for each. */
type Decide<Request, Result> = (
  context: Context,
  tx: Tx,
  requests: Request[],
) => Promise<(Result | Refusal)[]>;

interface Waiting<Request, Result> {
  request: Request;
  resolve: (result: Result) => void;
  reject: (reason: unknown) => void;
}

/** Steps take turns at one connection, so a crowd never queues in the pool ahead of the votes. */
const turnOf = perServer(() => pLimit(1));

/**
 * A step of signing in. Requests that arrive during one batch share the next, so a crowd costs
 * little more than one caller. Batches run one at a time across all processes, so counts are exact.
 */
export function signInStep<Request, Result>(
  decide: Decide<Request, Result>,
): (context: Context, request: Request) => Promise<Result> {
  const waitingOf = perServer((): Waiting<Request, Result>[] => []);

  async function runBatch(context: Context): Promise<void> {
    const [turn, waiting, began] = [turnOf(context), waitingOf(context), performance.now()];
    const batch = waiting.splice(0, batchSize);
    if (waiting.length > 0) void turn(runBatch, context);
    try {
      const outcomes = await context.db.transaction(async (tx) => {
        await tx.execute(`select pg_advisory_xact_lock(${signInLock})`);
        const requests = batch.map(({ request }) => request);
        return decide(context, tx, requests);
      });
      outcomes.forEach((outcome, index) =>
        outcome instanceof Refusal ? batch[index]?.reject(outcome) : batch[index]?.resolve(outcome),
      );
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    if (turn.pendingCount > 0 && context.signInPolicy.throttled) await restAfter(began, 3);
  }

  return (context, request) =>
    new Promise((resolve, reject) => {
      const waiting = waitingOf(context);
      if (waiting.length >= limits.signInsWaiting)
        throw new Refusal('unavailable', { retryAfterMs: 10 * SECOND });
      waiting.push({ request, resolve, reject });
      if (waiting.length === 1) void turnOf(context)(runBatch, context);
    });
}
