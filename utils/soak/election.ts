import { ApiClient, RefusedCall } from '../client/api-client';
import { concurrently } from '../client/concurrently';
import type { Community } from './community';
import { openStorage, type Storage } from './storage';

/** An HTTP status, or no reply at all. */
export type Answer = number | 'none';

export interface Audit {
  /** Acknowledged ballots that are not stored as they were cast. */
  lost: number;
  /** Topics whose counters differ from their ballots. */
  miscounted: number;
}

const lostBallots = `
  select count(*)::int from json_to_recordset($1) as sent(topic uuid, member uuid, picks smallint[])
  where not exists (
    select from votes where topic_id = topic and user_id = member and votes.picks = sent.picks)`;

const miscountedTopics = `
  select count(*)::int from topics
  where participant_count <> (select count(*) from votes where topic_id = topics.id)
    or option_counts <> array(
      select (select count(*)::int from votes where topic_id = topics.id and place - 1 = any(picks))
      from generate_subscripts(option_counts, 1) as place order by place)`;

/** Every member votes on every topic, in a fixed order, and what the server promised is kept. */
export class Election {
  readonly acknowledged: { topic: string; member: string; picks: number[] }[] = [];
  private cast = 0;

  constructor(private readonly community: Community) {}

  async castNext(url: string): Promise<Answer> {
    const { members, topics } = this.community;
    const turn = Math.floor(this.cast / topics.length);
    const [member, topic] = [members[turn], topics[this.cast % topics.length]];
    if (!member || !topic) throw new Error('Everyone has voted on everything');
    this.cast += 1;

    const chosen = topic.options.filter(
      ({ position }) => position === turn % 4 || (topic.type === 'multi' && position === turn % 3),
    );
    try {
      const optionIds = chosen.map(({ id }) => id);
      await new ApiClient(url, member.token).call('POST /topics/:id/votes', {
        id: topic.id,
        optionIds,
      });
    } catch (error) {
      return error instanceof RefusedCall ? error.status : 'none';
    }
    const picks = chosen.map(({ position }) => position);
    this.acknowledged.push({ topic: topic.id, member: member.id, picks });
    return 201;
  }

  /** Casts `count` ballots over 32 connections. `onAnswer` can strike while the rest are under way. */
  castMany(url: string, count: number, onAnswer?: (answered: number) => void): Promise<Answer[]> {
    let answered = 0;
    return concurrently(Array.from({ length: count }), 32, () =>
      this.castNext(url).finally(() => onAnswer?.(++answered)),
    );
  }

  /** Reads the database itself, so a server on an embedded one must have stopped. */
  async audit(storage: Storage): Promise<Audit> {
    const { db, close } = await openStorage(storage);
    const count = async (text: string, ...values: string[]): Promise<number> =>
      Number((await db.$client.query<{ count: number }>(text, values)).rows[0]?.count);
    try {
      return {
        lost: await count(lostBallots, JSON.stringify(this.acknowledged)),
        miscounted: await count(miscountedTopics),
      };
    } finally {
      await close();
    }
  }
}
