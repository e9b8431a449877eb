import type { Key } from '~/lib/paging';

/** What the rows of Activity are ordered and paged by, whichever table they come from. */
export interface Entry {
  id: string;
  createdAt: Date;
}

export const keyOf = ({ createdAt, id }: Entry): Key => [createdAt, id];

/** The order that the database gives, for joining rows that were read from two tables. */
export function byNewest(a: Entry, b: Entry): number {
  return b.createdAt.getTime() - a.createdAt.getTime() || (a.id < b.id ? 1 : -1);
}
