import DataLoader from 'dataloader';
import type pg from 'pg';
import { perServer, type Context } from './context';

type LoadAll<Key, Value> = (keys: Key[]) => Promise<ReadonlyMap<Key, Value>>;

/** Bounded, so that a frozen database is not waited for twice. */
const maxHoldMs = 20;

/** A query that would only queue for a connection may as well gather more keys meanwhile. */
function whenRunnable(pool: pg.Pool, dispatch: () => void): void {
  if (pool.idleCount > 0 || pool.totalCount < pool.options.max) return dispatch();
  const go = (): void => {
    clearTimeout(timer);
    pool.off('release', onRelease);
    dispatch();
  };
  const onRelease = (): void => {
    if (pool.waitingCount === 0) go();
  };
  const timer = setTimeout(go, maxHoldMs);
  pool.on('release', onRelease);
}

/**
 * Merges the look-ups of one turn of the event loop, or of one wait for a connection, into one
 * query. Nothing is cached, so a caller always gets a read that began after its call.
 */
export function batched<Key, Value>(
  prepare: (context: Context) => LoadAll<Key, Value>,
): (context: Context, key: Key) => Promise<Value | undefined> {
  const loaderOf = perServer((context) => {
    const loadAll = prepare(context);
    return new DataLoader<Key, Value | undefined>(
      async (keys) => {
        const values = await loadAll([...new Set(keys)]);
        return keys.map((key) => values.get(key));
      },
      {
        cache: false,
        maxBatchSize: 1000,
        // The default, the next tick, comes before the other ready sockets have been read.
        batchScheduleFn: (dispatch) => setImmediate(whenRunnable, context.db.$client, dispatch),
      },
    );
  });
  return (context, key) => loaderOf(context).load(key);
}
