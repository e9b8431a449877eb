import {
  rangeStart,
  searchWords,
  type InputOf,
  type ListedTopic,
  type Page,
  type ReplyOf,
  type User,
} from '@live-topic-voting/contract';
import { and, count, eq, gte, sql, type SQL } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import { saves, topics, votes } from '~/lib/db/schema';
import { cutPage, keyset, mapPage, pageProbe } from '~/lib/paging';
import type { Viewer } from '../accounts/member';
import { meetsCriteria } from '../search/criteria';
import { searchList, type Listed } from '../search/search-list';
import { isClosed } from '../topics/closing';
import { presentPage } from '../topics/present-topic';
import { loadTopicRows, openAndUnvoted } from '../topics/topic-row';
import { visibleToGuests } from '../topics/visibility';

/** What ties a member to a topic. */
type Links = typeof votes | typeof saves;

interface Listing {
  links: Links;
  where: SQL | undefined;
  closingSoonest?: boolean;
  /** From `searchWords`. */
  words?: string[];
  cursor: string | undefined;
}

function linkedKeys(
  context: Context,
  { links, where, closingSoonest, words = [], cursor }: Listing,
): Promise<Listed[]> {
  const id = links.topicId;
  const time = closingSoonest ? topics.closesAt : links.createdAt;
  const order = keyset(closingSoonest ? 'asc' : 'desc', [time, id]);
  const rest = and(where, order.after(cursor));
  if (words.length > 0 && !closingSoonest)
    return searchList(context, { table: links, id, time, where: rest }, { words }, pageProbe);

  const linked = context.db.select({ time, id }).from(links);
  return (closingSoonest ? linked.innerJoin(topics, eq(topics.id, id)) : linked)
    .where(and(rest, words.length > 0 ? meetsCriteria(id, { words }) : undefined))
    .orderBy(...order.orderBy)
    .limit(pageProbe);
}

/** Pages through topics by way of a member's votes or saves: the latest first, by default. */
export async function listLinkedTopics(
  context: Context,
  viewer: Viewer,
  listing: Listing,
): Promise<Page<ListedTopic>> {
  const { items: ids, nextCursor } = mapPage(
    cutPage(await linkedKeys(context, listing), (key) => [key.time, key.id]),
    ({ id }) => id,
  );
  return presentPage(context, { items: await loadTopicRows(context, ids), nextCursor }, viewer);
}

export function votesOf(member: User, kind: 'pulse' | 'topics'): SQL | undefined {
  return and(eq(votes.userId, member.id), eq(votes.isPulse, kind === 'pulse'));
}

export function readArchive(
  context: Context,
  member: User,
  { segment, range, q = '', filter, cursor }: InputOf<'GET /archive'>,
): Promise<Page<ListedTopic>> {
  const now = context.clock.now();
  const links = segment === 'joined' ? votes : saves;
  const closingSoonest = filter === 'unvoted';
  const where = and(
    segment === 'joined' ? votesOf(member, 'topics') : eq(saves.userId, member.id),
    gte(links.createdAt, new Date(rangeStart(range, now.getTime()))),
    closingSoonest ? openAndUnvoted(member.id, now) : undefined,
  );
  return listLinkedTopics(context, member, {
    links,
    where,
    closingSoonest,
    words: searchWords(q),
    cursor,
  });
}

export async function summariseArchive(
  { db, clock }: Context,
  member: User,
): Promise<ReplyOf<'GET /archive/summary'>> {
  const closed = and(isClosed(clock.now()), visibleToGuests);
  const pickLeads = sql`exists (
    select from unnest(${votes.picks}) as pick where ${topics.optionCounts}[pick + 1] >= all(${topics.optionCounts}))`;
  return only(
    await db
      .select({
        joined: count(),
        closed: sql<number>`count(*) filter (where ${closed})::int`,
        withLeader: sql<number>`count(*) filter (where ${closed} and ${pickLeads})::int`,
      })
      .from(votes)
      .innerJoin(topics, eq(topics.id, votes.topicId))
      .where(votesOf(member, 'topics')),
  );
}
