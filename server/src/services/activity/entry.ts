import { topics } from '~/lib/db/schema';
import type { Key } from '~/lib/paging';

const { id, authorId, showsAuthor, categoryId, title, description } = topics;

/** All that mutes and blocks need of a topic. The unread count reads a hundred, so it reads no more. */
export const filteredColumns = { id, authorId, showsAuthor, categoryId, title, description };
export type FilteredRow = Pick<typeof topics.$inferSelect, keyof typeof filteredColumns>;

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
