import { foldForSearch } from '@live-topic-voting/contract';
import { z } from 'zod';
import { persistedStore } from '~/lib/persisted-store';

const searchesKept = 8;

/** Latest first. They never leave the device. */
export const useRecentSearches = persistedStore(
  'recent-searches',
  z.object({ searches: z.array(z.string()) }),
  { searches: [] },
);

function otherThan(search: string): string[] {
  const folded = foldForSearch(search);
  return useRecentSearches.getState().searches.filter((other) => foldForSearch(other) !== folded);
}

export function rememberSearch(search: string): void {
  useRecentSearches.setState({ searches: [search, ...otherThan(search)].slice(0, searchesKept) });
}

export function forgetSearch(search: string): void {
  useRecentSearches.setState({ searches: otherThan(search) });
}

export function forgetSearches(): void {
  useRecentSearches.setState({ searches: [] });
}
