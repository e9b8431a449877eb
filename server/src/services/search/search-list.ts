import { and, eq, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '~/lib/context';
import { topics } from '~/lib/db/schema';
import { allMatches, isVisible, meetsCriteria, type Criteria } from './criteria';

/** The rows of a table that each stand for a topic, latest first, in the order of an index. */
export interface TopicList {
  table: PgTable;
  id: PgColumn;
  time: AnyColumn;
  where: SQL | undefined;
}

export interface Listed {
  id: string;
  time: Date;
}

/** The index is asked when fewer than one row in this many matches at the top of a list. */
const rarity = 33;

/**
 * The first `limit` topics of a list that meet the criteria. A common word fills a page from the top
 * of the list, where the index would have to read every match. A rare one is left to the index.
 */
export async function searchList(
  { db }: Context,
  { table, id, time, where }: TopicList,
  criteria: Criteria,
  limit: number,
): Promise<Listed[]> {
  const read = async (query: SQL): Promise<Listed[]> => {
    const { rows } = await db.execute<{ id: string; time: string }>(query);
    return rows.map((row) => ({ id: row.id, time: new Date(row.time) }));
  };
  const rowsWhere = (condition: SQL | undefined): SQL =>
    sql`select ${id} as id, ${time} as time from ${table} where ${condition}`;
  const list = sql`${rowsWhere(where)} order by time desc, id desc`;

  const rowsTestedFirst = limit * rarity;
  const nearTop = await read(sql`
    select * from (${list} limit ${rowsTestedFirst}) as listed
    where ${meetsCriteria(sql`listed.id`, criteria)}
    order by time desc, id desc limit ${limit}`);
  if (nearTop.length === limit) return nearTop;
  if ((await read(sql`${list} offset ${rowsTestedFirst} limit 1`)).length === 0) return nearTop;

  // The index knows when a topic was created, so in that order only a page's rows are looked up.
  const order =
    time === topics.createdAt
      ? sql`found.created_at desc, found.topic_id desc`
      : sql`listed.time desc, listed.id desc`;
  const inList = and(eq(id, sql`found.topic_id`), where);
  return read(sql`
    select listed.*
    from (${allMatches(criteria)} order by created_at desc, topic_id desc offset 0) as found,
      lateral (${rowsWhere(inList)} offset 0) as listed
    where ${isVisible(sql`listed.id`)}
    order by ${order} limit ${limit}`);
}
