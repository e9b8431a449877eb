// The stored cache as text: cut to size on the way out, and checked on the way in.
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import type { CachedKind } from './cached-kind';
import { storedCacheMigrations, type StoredEntry as Entry } from './stored-migrations';

type KindOf = (key: QueryKey) => CachedKind | undefined;

const maxAgeMs = 14 * 24 * 60 * 60 * 1000;

/** Android cannot read back a stored value of 2 MB. */
const maxBytes = 1_500_000;

/** Entries that are not lists: above all, the topics opened. */
const maxSingles = 200;

const envelopeSchema = z.object({
  /** The account and server that it belongs to. */
  buster: z.string(),
  version: z.int().nonnegative().default(0),
  entries: z.array(
    z.object({ key: z.array(z.unknown()), updatedAt: z.number(), data: z.unknown() }),
  ),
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
function fit(entries: Entry[], claim: Claim, kindOf: KindOf): Entry[] {
  const lists: Cut[] = [];
  const singles: Entry[] = [];
  for (const entry of entries) {
    const maxPages = kindOf(entry.key)?.stored?.maxPages;
    if (maxPages) lists.push(firstPageOf(entry, maxPages));
    else singles.push(entry);
  }

  const kept = lists.filter(({ entry }) => claim(entry));
  const keptSingles = singles.slice(0, maxSingles).filter(claim);
  let growing = kept;
  while (growing.length > 0) growing = growing.filter((list) => list.grow(claim));
  return [...kept.map(({ entry }) => entry), ...keptSingles];
}

export function serialize(entries: Entry[], owner: string, kindOf: KindOf): string {
  const latestFirst = entries.filter(isRecent).sort((a, b) => b.updatedAt - a.updatedAt);
  const envelope = { buster: owner, version: storedCacheMigrations.length, entries: [] };
  return JSON.stringify({
    ...envelope,
    entries: fit(latestFirst, roomOf(maxBytes - bytesOf(envelope)), kindOf),
  });
}

/** Stored text can be cut short, and a migration can meet data of the wrong shape. */
function orNothing<Value>(read: () => Value[]): Value[] {
  try {
    return read();
  } catch {
    return [];
  }
}

function migrateAndCheck(stored: Entry, version: number, kindOf: KindOf): Entry[] {
  const entry = storedCacheMigrations
    .slice(version)
    .reduce((older, migrate) => migrate(older, (key) => kindOf(key)?.mapTopics), stored);
  const data = kindOf(entry.key)?.stored?.read(entry.data);
  return data === undefined ? [] : [{ ...entry, data }];
}

/** Leaves out an entry that is old or fails its schema, and all of them for another owner. */
export function deserialize(text: string, owner: string, kindOf: KindOf): Entry[] {
  return orNothing(() => {
    const { buster, version, entries } = envelopeSchema.parse(JSON.parse(text));
    if (buster !== owner) return [];
    return entries
      .filter(isRecent)
      .flatMap((entry) => orNothing(() => migrateAndCheck(entry, version, kindOf)));
  });
}
