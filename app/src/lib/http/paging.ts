import type { Page } from '@live-topic-voting/contract';

/** Spread into `useInfiniteQuery` for any list of the API. `pageParam` is the cursor. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: ({ nextCursor }: Page<unknown>): string | null => nextCursor,
};
