import type { FeedView } from '@live-topic-voting/contract';
import { useMemo } from 'react';
import { useSettings } from '~/store/settings';
import type { FeedInput } from './queries';

/** One category or my interests, never both. */
export interface FeedFilters {
  categoryId?: string;
  interests?: boolean;
  unvoted?: boolean;
}

export function useFeedInput(view: FeedView, filters: FeedFilters, q?: string): FeedInput {
  const myInterests = useSettings(({ interests }) => interests.join());
  const category = filters.interests ? myInterests : filters.categoryId;
  const unvoted = filters.unvoted ? 'true' : undefined;
  return useMemo(() => ({ view, q, category, unvoted }), [view, q, category, unvoted]);
}
