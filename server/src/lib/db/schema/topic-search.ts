import { topicFormats } from '@live-topic-voting/contract';
import { sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { ofTopic } from './topics';

/**
 * Hashes of every run of one, two and three characters within a word. `character_runs` is defined in
 * this table's migration. Unlike pg_trgm, it needs no extension and serves the shortest words too.
 */
export const indexedRuns = (folded: AnyColumn): SQL =>
  sql`(character_runs(${folded}, 1) || character_runs(${folded}, 2) || character_runs(${folded}, 3))`;

/** A GIN index takes only arrays, so a plain column joins it as an array of one. */
export const asArray = (column: AnyColumn): SQL => sql`(array[${column}])`;

/**
 * What search and the category filter know of a topic, none of which ever changes. It is a table
 * apart, so that a vote's update of the topic never touches this index. Pulse questions have no row.
 */
export const topicSearch = pgTable(
  'topic_search',
  {
    topicId: uuid()
      .primaryKey()
      .references(...ofTopic),
    createdAt: instant().notNull(),
    categoryId: text().notNull(),
    format: text({ enum: topicFormats }).notNull(),
    /** The topic's `searchableText`. */
    folded: text().notNull(),
  },
  (table) => [
    index('topic_search_runs')
      .using('gin', indexedRuns(table.folded), asArray(table.categoryId), asArray(table.format))
      // In kB. Every search reads all the entries that are not yet merged into the index.
      .with({ gin_pending_list_limit: 256 }),
  ],
);
