import DataLoader from 'dataloader';
import { perServer, type Context } from './context';

type LoadAll<Key, Value> = (keys: Key[]) => Promise<ReadonlyMap<Key, Value>>;

/**
 * Merges the look-ups of one turn of the event loop into one query. Nothing is cached, so a caller
 * always gets a read that began after its call.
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
      // The default, the next tick, comes before the other ready sockets have been read.
      { cache: false, maxBatchSize: 1000, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
    );
  });
  return (context, key) => loaderOf(context).load(key);
}
