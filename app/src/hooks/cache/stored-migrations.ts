import type { MapTopics } from './cached-kind';

export interface StoredEntry {
  key: unknown[];
  updatedAt: number;
  data: unknown;
}

/** `topicsOf` says where the query with a key holds topics, for a change to their shape. */
type Migration = (
  entry: StoredEntry,
  topicsOf: (key: unknown[]) => MapTopics<unknown> | undefined,
) => StoredEntry;

/** The nth turns an entry of version n into one of version n + 1. */
export const storedCacheMigrations: Migration[] = [
  (entry, topicsOf) => {
    const name = entry.key.join(' ');
    if (name === 'mutes') return { ...entry, data: { items: entry.data, nextCursor: null } };
    const key = name === 'pulse line' ? ['pulse', 'queue'] : entry.key;
    // Release 1.0.0 showed no author.
    const added = { authorHandle: null, authorIsModerator: false };
    const data = topicsOf(key)?.(entry.data, (topic) => ({ ...added, ...topic })) ?? entry.data;
    return { ...entry, key, data };
  },
];
