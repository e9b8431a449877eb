import { limits } from '@live-topic-voting/contract';
import pLimit from 'p-limit';
import { SECOND } from '~/lib/clock';
import { perServer, type Context } from '~/lib/context';
import type { Tx } from '~/lib/db/database';
import { Refusal } from '~/lib/refusal';

/**
 * A quarter of the connections, or the only one. A crowd waits here and not in the pool, where
 * every vote would queue behind all of it.
 */
const queueOf = perServer(({ db }) => pLimit(Math.ceil(db.$client.options.max / 4)));

/** One transaction. A refusal that `work` throws rolls it back; one that it returns is committed. */
export async function signInStep<Result>(
  context: Context,
  work: (tx: Tx) => Promise<Result | Refusal>,
): Promise<Result> {
  const queue = queueOf(context);
  if (queue.pendingCount >= limits.signInsWaiting)
    throw new Refusal('unavailable', { retryAfterMs: 10 * SECOND });
  const outcome = await queue(() => context.db.transaction(work));
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
