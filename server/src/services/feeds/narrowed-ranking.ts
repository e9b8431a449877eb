import { countSchema, idSchema } from '@live-topic-voting/contract';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '~/lib/context';
import { topics } from '~/lib/db/schema';
import { decodeCursor, type Key } from '~/lib/paging';
import { allMatches, meetsCriteria, needsSearch } from '../search/criteria';
import { loadTopicRow } from '../topics/topic-row';
import { inView, notAmong, oldestInView, scoreAsOf, type RankedView } from './rank-topics';
import { rankingFor, rankingDepth, type Ranking } from './rankings';
import type { FeedEntry, FeedRequest, Narrowing } from './source';

/** A place in the stored ranking, and below that, the last topic's score and id. */
const narrowedCursor = z.union([
  z.tuple([idSchema, countSchema]),
  z.tuple([idSchema, countSchema, z.number(), idSchema]),
]);

interface Found {
  id: string;
  key: Key;
}

interface Search {
  ranking: Ranking;
  /** The part of the ranking that was stored at first. Other readers may have extended it since. */
  top: string[];
  narrowing: Narrowing;
  /** What a topic's own row must meet. */
  listed: SQL | undefined;
}

async function withinTop(
  { db }: Context,
  { ranking, top, narrowing, listed }: Search,
  start: number,
  limit: number,
): Promise<Found[]> {
  const id = sql`ranked.id`;
  const { rows } = await db.execute<{ id: string; place: number }>(sql`
    select id, place::int from (
      select * from unnest(${sql.param(top.slice(start))}::uuid[]) with ordinality as ranked(id, place)
      where ${needsSearch(narrowing) ? meetsCriteria(id, narrowing) : sql`true`}
      order by place offset 0
    ) as ranked
    where exists (select from ${topics} where ${and(eq(topics.id, id), listed)} offset 0)
    order by ranked.place limit ${limit}`);
  return rows.map((row) => ({ id: row.id, key: [ranking.id, start + row.place] }));
}

/** Scored as of the ranking's time, so the order holds still and nothing is stored for each search. */
async function belowTop(
  { db }: Context,
  { ranking, top, narrowing, listed }: Search,
  past: Key,
  limit: number,
): Promise<Found[]> {
  const { view, rankedAt } = ranking;
  const unranked = notAmong(top);
  const scores = (where: SQL | undefined): SQL =>
    sql`select ${topics.id}, ${scoreAsOf(view, rankedAt)} as score from ${topics} where ${where} offset 0`;
  const scored = needsSearch(narrowing)
    ? sql`
      (select * from (${allMatches(narrowing)} offset 0) as found
       where created_at > ${oldestInView(view, rankedAt)} offset 0) as found,
      lateral (${scores(and(eq(topics.id, sql`found.topic_id`), listed, unranked))}) as scored`
    : sql`(${scores(and(listed, unranked))}) as scored`;
  const { rows } = await db.execute<{ id: string; score: number }>(sql`
    select id, score from ${scored}
    where ${and(gt(sql`score`, 0), past.length > 0 ? sql`(score, id) < ${past}` : undefined)}
    order by score desc, id desc limit ${limit}`);
  return rows.map(({ id, score }) => ({ id, key: [ranking.id, top.length, score, id] }));
}

/**
 * A ranked view with a search or a filter. Past the top of the stored ranking it scores only the
 * topics that match, so a rare word never makes the server rank all the others.
 */
export async function narrowedRanking(
  context: Context,
  view: RankedView,
  { cursor, limit }: FeedRequest,
  narrowing: Narrowing,
): Promise<FeedEntry[]> {
  const [rankingId, start, ...past] = cursor
    ? decodeCursor(narrowedCursor, cursor)
    : ([undefined, 0] as const);
  const ranking = await rankingFor(context, view, rankingId);
  const search = {
    ranking,
    top: ranking.topicIds.slice(0, rankingDepth),
    narrowing,
    listed: and(inView(view, ranking.rankedAt, context.clock.now()), narrowing.unvoted),
  };

  const found = await withinTop(context, search, start, limit);
  if (found.length < limit && search.top.length === rankingDepth)
    found.push(...(await belowTop(context, search, past, limit - found.length)));
  const rows = await Promise.all(found.map(({ id }) => loadTopicRow(context, id)));
  return found.flatMap(({ key }, index) => (rows[index] ? [{ topic: rows[index], key }] : []));
}
