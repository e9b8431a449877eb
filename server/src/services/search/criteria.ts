import type { Topic } from '@live-topic-voting/contract';
import { and, eq, inArray, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { asArray, indexedRuns, topics, topicSearch } from '~/lib/db/schema';
import { visibleToGuests } from '../topics/visibility';

/** What the search index can tell of a topic. A topic must meet all of it. */
export interface Criteria {
  /** From `searchWords`. */
  words: string[];
  /** Any of these. None means every category. */
  categoryIds?: string[];
  format?: Topic['format'];
}

/** Whether anything is asked that a view's own index does not answer. */
export const needsSearch = ({ words, categoryIds = [] }: Criteria): boolean =>
  words.length + categoryIds.length > 0;

function meeting({ words, categoryIds, format }: Criteria): SQL | undefined {
  return and(
    format && eq(topicSearch.format, format),
    categoryIds?.length ? inArray(topicSearch.categoryId, categoryIds) : undefined,
    ...words.map((word) => sql`strpos(${topicSearch.folded}, ${word}) > 0`),
  );
}

/** A hidden topic never matches, or searching would spell out its text. */
export function isVisible(topicId: AnyColumn | SQL): SQL {
  return sql`exists (select from ${topics} where ${topics.id} = ${topicId} and ${visibleToGuests} offset 0)`;
}

/** Tests one topic. OFFSET 0 keeps it a probe for each, never a scan of the community's. */
export function meetsCriteria(topicId: AnyColumn | SQL, criteria: Criteria): SQL {
  const test = and(
    eq(topicSearch.topicId, topicId),
    meeting(criteria),
    isVisible(topicSearch.topicId),
  );
  return sql`exists (select from ${topicSearch} where ${test} offset 0)`;
}

/** The index only proposes candidates, so it is asked a bounded question, however long the search. */
const maxWordsLookedUp = 6;
const maxCharactersLookedUp = 12;

function runsOf(words: string[]): SQL {
  const longest = words.toSorted((a, b) => b.length - a.length).slice(0, maxWordsLookedUp);
  const runs = longest.map(
    (word) =>
      sql`character_runs(left(${word}, ${maxCharactersLookedUp}), least(length(${word}), 3))`,
  );
  return sql.join(runs, sql` || `);
}

/** Asks the index for the `topic_id` and `created_at` of every match, hidden ones included. */
export function allMatches(criteria: Criteria): SQL {
  const { words, categoryIds, format } = criteria;
  const anyOf = (column: AnyColumn, values: string[]): SQL =>
    sql`${asArray(column)} && ${sql.param(values)}::text[]`;
  const indexed = and(
    words.length > 0 ? sql`${indexedRuns(topicSearch.folded)} @> (${runsOf(words)})` : undefined,
    categoryIds?.length ? anyOf(topicSearch.categoryId, categoryIds) : undefined,
    format && anyOf(topicSearch.format, [format]),
  );
  return sql`
    select ${topicSearch.topicId}, ${topicSearch.createdAt} from ${topicSearch}
    where ${and(indexed, meeting(criteria))}`;
}
