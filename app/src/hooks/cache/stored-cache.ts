// Keeps the queries that are defined as `stored` on the device, for one account on one server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryCacheNotifyEvent, QueryClient } from '@tanstack/react-query';
import type { Session } from '~/hooks/session';
import { onBackground } from '~/lib/app-state';
import { stopAll, type Stop } from '~/lib/listeners';
import { serverUrl } from '~/lib/server-url';
import { useCredentials } from '~/store/credentials';
import { kindOf } from './cached-kind';
import { deserialize, serialize } from './stored-format';

const storageKey = 'query-cache';

/** Loads come in bursts, and share one write. */
const afterLoadMs = 1_000;
/** Tallies can come ten a second, and losing the last few costs nothing. */
const afterTallyMs = 30_000;

function isStored({ queryKey, meta }: Query): boolean {
  return meta?.kind?.stored?.keeps(queryKey) ?? false;
}

function storedQueries(queryClient: QueryClient): Query[] {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => isStored(query) && query.state.dataUpdatedAt > 0 });
}

/** A cache that was stored under another name is discarded unread. */
function ownerName(): string {
  return `${useCredentials.getState().user?.id ?? 'guest'} at ${serverUrl()}`;
}

/** The app works without its stored cache, so storage that fails is let be. */
const ignore = (): null => null;

const wipe = (): Promise<unknown> => AsyncStorage.removeItem(storageKey).catch(ignore);

/** Call once the credentials have been read. */
export async function restoreCache(queryClient: QueryClient): Promise<void> {
  const text = await AsyncStorage.getItem(storageKey).catch(ignore);
  if (text === null) return;
  const entries = deserialize(text, ownerName(), (key) => kindOf(queryClient, key));
  if (entries.length === 0) await wipe();
  for (const { key: queryKey, data, updatedAt } of entries) {
    const options = queryClient.defaultQueryOptions({ queryKey, gcTime: Infinity });
    const query = queryClient.getQueryCache().build(queryClient, options);
    query.setData(data, { updatedAt, manual: true });
    // However recent, a copy from an earlier launch is loaded again when it is first shown.
    query.invalidate();
  }
}

function writeDelayAfter(event: QueryCacheNotifyEvent): number | undefined {
  if (event.type !== 'updated' || !isStored(event.query as Query)) return undefined;
  if (event.action.type === 'success') return afterLoadMs;
  return event.action.type === 'setState' ? afterTallyMs : undefined;
}

/** Writes the cache as it changes, and wipes it when its member leaves. */
export function keepCacheStored({ queryClient, events }: Session): Stop {
  let due: { at: number; timer: ReturnType<typeof setTimeout> } | undefined;

  const cancel = (): void => {
    clearTimeout(due?.timer);
    due = undefined;
  };
  const write = (): void => {
    cancel();
    const entries = storedQueries(queryClient).map(({ queryKey, state }) => ({
      key: [...queryKey],
      updatedAt: state.dataUpdatedAt,
      data: state.data,
    }));
    const text = serialize(entries, ownerName(), (key) => kindOf(queryClient, key));
    AsyncStorage.setItem(storageKey, text).catch(ignore);
  };
  const writeWithin = (delay: number | undefined): void => {
    if (delay === undefined || (due && due.at <= Date.now() + delay)) return;
    cancel();
    due = { at: Date.now() + delay, timer: setTimeout(write, delay) };
  };

  return stopAll([
    queryClient.getQueryCache().subscribe((event) => writeWithin(writeDelayAfter(event))),
    // An app in the background can be ended without warning.
    onBackground(() => due && write()),
    events.on('memberLeft', () => void wipe()),
    cancel,
  ]);
}

/** When the stored data on screen was loaded, or failing that the last of any. In epoch ms. */
export function lastUpdatedAt(queryClient: QueryClient): number | undefined {
  const loaded = storedQueries(queryClient);
  const timesOf = (queries: Query[]): number[] => queries.map(({ state }) => state.dataUpdatedAt);
  const onScreen = loaded.filter((query) => query.isActive());
  if (onScreen.length > 0) return Math.min(...timesOf(onScreen));
  return loaded.length > 0 ? Math.max(...timesOf(loaded)) : undefined;
}
