import { limits } from '@live-topic-voting/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { asQueryError, sqlText } from '~/lib/db/database';
import { shownAuthor } from '../topics/topic-author';
import { isOpen } from '../topics/closing';
import type { TopicRow } from '../topics/topic-row';
import { visibleToMembers } from '../topics/visibility';

export interface Ballot {
  /** As it was read when the ballot was judged valid. */
  topic: TopicRow;
  userId: string;
  picks: number[];
}

/** What a reply shows of a topic that can change while it is open. */
type Changing = Pick<
  TopicRow,
  'authorId' | 'author' | 'commentCount' | 'optionCounts' | 'participantCount'
>;

/** A topic just after a batch. */
export interface CountedTopic extends Changing {
  id: string;
  ballotsBefore: number;
  votedAt: Date;
  /** For each voter whose ballot was stored, when they saved the topic. */
  voters: Record<string, string | null>;
}

/** One statement, so one round trip and one commit hold a batch's ballots and all their counters. */
const statement = `
  with ballot as (
    select * from json_to_recordset($1) as ballot(topic_id uuid, user_id uuid, picks smallint[])
  ),
  -- Locked in id order, so processes cannot deadlock. A topic that was hidden or closed after its
  -- ballots were judged drops out here.
  open_topic as materialized (
    select id, is_pulse, participant_count, greatest(last_vote_at, $3) as voted_at
    from topics
    where id = any($2::uuid[]) and ${sqlText(visibleToMembers(sql.raw('$3')))}
      and ${sqlText(isOpen(sql.raw('$3')))}
    order by id
    for no key update
  ),
  stored as (
    insert into votes (topic_id, user_id, picks, is_pulse, ballots_before, created_at)
    select topic_id, user_id, picks, is_pulse, participant_count, voted_at
    from ballot join open_topic on open_topic.id = ballot.topic_id
    on conflict do nothing
    returning topic_id, user_id, picks, created_at
  ),
  added as (
    select topic_id, count(*)::int as ballots, max(created_at) as voted_at,
      json_object_agg(user_id, (
        select created_at from saves where saves.user_id = stored.user_id and saves.topic_id = stored.topic_id
      )) as voters
    from stored group by topic_id
  ),
  added_set as (
    select topic_id, array(select unnest(picks) order by 1) as picks, ballots
    from (select topic_id, picks, count(*)::int as ballots from stored group by 1, 2) as alike
  ),
  counted as (
    update topics set
      participant_count = participant_count + added.ballots,
      option_counts = array(
        select so_far + (
          select coalesce(sum(ballots), 0)::int from added_set
          where added_set.topic_id = topics.id and place - 1 = any(added_set.picks)
        )
        from unnest(option_counts) with ordinality as option(so_far, place) order by place
      ),
      last_vote_at = added.voted_at,
      revision = revision + 1
    from added where topics.id = added.topic_id and topics.id = any($2::uuid[])
    returning id, type, author_id, ${shownAuthor} as author,
      comment_count, option_counts, participant_count,
      participant_count - added.ballots as ballots_before, added.voted_at, added.voters
  ),
  snapshot as (
    insert into tally_snapshots (topic_id, participant_count, option_counts, taken_at)
    select id, participant_count, option_counts, voted_at from counted
    where participant_count / ${limits.ballotsPerInsight} > ballots_before / ${limits.ballotsPerInsight}
  ),
  pick_set as (
    insert into pick_sets (topic_id, picks, ballots)
    select topic_id, picks, sum(ballots) from added_set join counted on counted.id = added_set.topic_id
    where type = 'multi' group by 1, 2
    on conflict (topic_id, picks) do update set ballots = pick_sets.ballots + excluded.ballots
  )
  select id, author_id as "authorId", author, comment_count as "commentCount",
    option_counts as "optionCounts", participant_count as "participantCount",
    ballots_before as "ballotsBefore", voted_at as "votedAt", voters
  from counted`;

const voterKey = ({ topic, userId }: Ballot): string => topic.id + userId;

/**
 * Commits a batch, and gives each stored ballot its topic's new counters. A ballot that was not
 * stored gets none, and does not fail the others.
 */
export async function recordBallots(
  { db, clock, bus }: Context,
  ballots: Ballot[],
): Promise<(CountedTopic | undefined)[]> {
  const firstOfVoter = new Map<string, Ballot>();
  const topicIds = new Set<string>();
  for (const ballot of ballots) {
    if (!firstOfVoter.has(voterKey(ballot))) firstOfVoter.set(voterKey(ballot), ballot);
    topicIds.add(ballot.topic.id);
  }
  const distinct = new Set(firstOfVoter.values());
  const records = [...distinct].map(({ topic, userId, picks }) => ({
    topic_id: topic.id,
    user_id: userId,
    picks,
  }));
  const values = [JSON.stringify(records), [...topicIds], clock.now()];

  const { rows } = await db.$client
    .query<CountedTopic>({ name: 'record_ballots', text: statement, values })
    .catch(asQueryError);

  const counted = new Map(rows.map((row) => [row.id, row]));
  for (const id of counted.keys()) bus.publish('topic', id);
  return ballots.map((ballot) => {
    const topic = counted.get(ballot.topic.id);
    return topic && distinct.has(ballot) && ballot.userId in topic.voters ? topic : undefined;
  });
}
