// The stored cache as text: cut to size on the way out, and checked on the way in.
import { hashKey, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import { storedKindOf } from './allow-list';

export const maxAgeMs = 14 * 24 * 60 * 60 * 1000;

/** Android cannot read back a stored value of 2 MB. */
const maxBytes = 1_500_000;

/** Entries that are not lists: above all, the topics opened. */
const maxSingles = 200;

const entrySchema = z.object({
  key: z.array(z.unknown()),
  updatedAt: z.number(),
  data: z.unknown(),
});
type Entry = z.infer<typeof entrySchema>;

const envelopeSchema = z.object({
  buster: z.string(),
  timestamp: z.number(),
  entries: z.array(entrySchema),
});

function isRecent({ updatedAt }: Entry): boolean {
  return Date.now() - updatedAt <= maxAgeMs;
}

/** As an array's element: in UTF-8, with its comma. */
function bytesOf(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length + 1;
}

/** Takes room for `value` if there is enough left. */
type Claim = (value: unknown) => boolean;

function roomOf(bytes: number): Claim {
  let left = bytes;
  return (value) => {
    const size = bytesOf(value);
    if (size > left) return false;
    left -= size;
    return true;
  };
}

interface Cut {
  entry: Entry;
  /** Adds the list's next page, and says whether there was one that fitted. */
  grow: (claim: Claim) => boolean;
}

function firstPageOf(entry: Entry, maxPages: number): Cut {
  const whole = entry.data as InfiniteData<unknown>;
  const data = { pages: whole.pages.slice(0, 1), pageParams: whole.pageParams.slice(0, 1) };
  const last = Math.min(whole.pages.length, maxPages);
  return {
    entry: { ...entry, data },
    grow(claim) {
      const next = data.pages.length;
      if (next >= last || !claim([whole.pages[next], whole.pageParams[next]])) return false;
      data.pages.push(whole.pages[next]);
      data.pageParams.push(whole.pageParams[next]);
      return true;
    },
  };
}

/**
 * Room goes to each list's first page, then to the topics opened last, then to the lists' further
 * pages in turn. A list is only ever cut at its end, so its cursor still leads on from there.
 */
function fit(entries: Entry[], claim: Claim): Entry[] {
  const lists: Cut[] = [];
  const singles: Entry[] = [];
  for (const entry of entries) {
    const kind = storedKindOf(entry.key);
    if (kind?.maxPages) lists.push(firstPageOf(entry, kind.maxPages));
    else if (kind) singles.push(entry);
  }

  const kept = lists.filter(({ entry }) => claim(entry));
  const keptSingles = singles.slice(0, maxSingles).filter(claim);
  let growing = kept;
  while (growing.length > 0) growing = growing.filter((list) => list.grow(claim));
  return [...kept.map(({ entry }) => entry), ...keptSingles];
}

export function serialize({ buster, timestamp, clientState }: PersistedClient): string {
  const entries = clientState.queries
    .map(({ queryKey, state }) => ({
      key: [...queryKey],
      updatedAt: state.dataUpdatedAt,
      data: state.data,
    }))
    .filter((entry) => entry.data !== undefined && isRecent(entry))
    .sort((a, b) => b.updatedAt - a.updatedAt);
  const envelope = { buster, timestamp, entries: [] };
  return JSON.stringify({
    ...envelope,
    entries: fit(entries, roomOf(maxBytes - bytesOf(envelope))),
  });
}

function toQueries({ key, updatedAt, data }: Entry): DehydratedState['queries'] {
  const checked = storedKindOf(key)?.schema.safeParse(data);
  if (!checked?.success) return [];
  return [
    {
      queryKey: key,
      queryHash: hashKey(key),
      dehydratedAt: updatedAt,
      state: {
        data: checked.data,
        dataUpdatedAt: updatedAt,
        dataUpdateCount: 1,
        status: 'success',
        fetchStatus: 'idle',
        // However recent, a copy from an earlier launch is loaded again when it is first shown.
        isInvalidated: true,
        error: null,
        errorUpdatedAt: 0,
        errorUpdateCount: 0,
        fetchFailureCount: 0,
        fetchFailureReason: null,
        fetchMeta: null,
      },
    },
  ];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** An entry that is old or fails its schema is left out. Unreadable text comes back as expired. */
export function deserialize(text: string): PersistedClient {
  const {
    buster = '',
    timestamp = 0,
    entries = [],
  } = envelopeSchema.safeParse(parseJson(text)).data ?? {};
  const queries = entries.filter(isRecent).flatMap(toQueries);
  return { buster, timestamp, clientState: { queries, mutations: [] } };
}
