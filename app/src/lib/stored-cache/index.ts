// Keeps the allow-listed queries on the device, for one account on one server.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, type Query, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { queryClient } from '~/lib/query-client';
import { serverUrl } from '~/lib/server-url';
import { useSession, whenUserChanges } from '~/store/session';
import { storedKindOf, storedKinds } from './allow-list';
import { deserialize, maxAgeMs, serialize } from './format';

/** Loads come in bursts, and share one write. */
const afterLoadMs = 1_000;
/** Tallies can come ten a second, and losing the last few costs nothing. */
const afterTallyMs = 30_000;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'query-cache',
  serialize,
  deserialize,
  // Writes are spaced out below, which also spares dehydrating the cache on every change.
  throttleTime: 0,
});

// A query that is collected from memory would be missing from the next write.
for (const { prefix } of storedKinds) queryClient.setQueryDefaults(prefix, { gcTime: Infinity });

function isStored({ queryKey }: Pick<Query, 'queryKey'>): boolean {
  return storedKindOf(queryKey) !== undefined;
}

/** A cache that was stored under another name is discarded unread. */
function ownerName(): string {
  return `${useSession.getState().user?.id ?? 'guest'} at ${serverUrl()}`;
}

/** Call once the session has been read. Storage that fails leaves the cache empty. */
export async function restoreCache(): Promise<void> {
  await persistQueryClientRestore({
    queryClient,
    persister,
    buster: ownerName(),
    maxAge: maxAgeMs,
  }).catch(() => undefined);
}

function writeDelayAfter(event: QueryCacheNotifyEvent): number | undefined {
  if (event.type !== 'updated' || !isStored(event.query as Query)) return undefined;
  if (event.action.type === 'success') return afterLoadMs;
  return event.action.type === 'setState' ? afterTallyMs : undefined;
}

/** Writes the cache as it changes, and wipes it when its member leaves, until the returned call. */
export function keepCacheStored(): () => void {
  let due: { at: number; timer: ReturnType<typeof setTimeout> } | undefined;

  const cancel = (): void => {
    clearTimeout(due?.timer);
    due = undefined;
  };
  const write = (): void => {
    cancel();
    void persistQueryClientSave({
      queryClient,
      persister,
      buster: ownerName(),
      dehydrateOptions: {
        shouldDehydrateQuery: (query) => isStored(query) && query.state.status !== 'pending',
        shouldDehydrateMutation: () => false,
      },
    });
  };
  const writeWithin = (delay: number | undefined): void => {
    if (delay === undefined || (due && due.at <= Date.now() + delay)) return;
    cancel();
    due = { at: Date.now() + delay, timer: setTimeout(write, delay) };
  };

  const stops = [
    queryClient.getQueryCache().subscribe((event) => writeWithin(writeDelayAfter(event))),
    // An app in the background can be ended without warning.
    focusManager.subscribe((focused) => {
      if (!focused && due) write();
    }),
    whenUserChanges((before) => {
      if (before) void persister.removeClient();
      // The query client has been emptied by now, so this also replaces a write that was waiting.
      write();
    }),
  ];
  return () => {
    stops.forEach((stop) => stop());
    cancel();
  };
}

/** When the stored data on screen was loaded, or failing that the last of any. In epoch ms. */
export function lastUpdatedAt(): number | undefined {
  const loaded = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => isStored(query) && query.state.dataUpdatedAt > 0 });
  const timesOf = (queries: Query[]): number[] => queries.map(({ state }) => state.dataUpdatedAt);
  const onScreen = loaded.filter((query) => query.isActive());
  if (onScreen.length > 0) return Math.min(...timesOf(onScreen));
  return loaded.length > 0 ? Math.max(...timesOf(loaded)) : undefined;
}
