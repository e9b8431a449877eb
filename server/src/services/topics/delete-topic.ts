import type { User } from '@live-topic-voting/contract';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import type { Tx } from '~/lib/db/database';
import { topics, topicSearch } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { announceToModerators } from '../moderation/step';
import { knownTopic } from './topic-row';

/** The ids stay, because ballots and Debate tags refer to them. */
const unlabelledOptions = sql`(
  select jsonb_agg(option || '{"label": ""}' order by place)
  from jsonb_array_elements(${topics.options}) with ordinality as options(option, place))`;

/**
 * Erases the text, and returns the ids. The rows stay, to hold other members' ballots and comments
 * and to count toward the daily limit.
 */
export async function eraseTopics(tx: Tx, which: SQL | undefined, now: Date): Promise<string[]> {
  const erased = await tx
    .update(topics)
    .set({
      deletedAt: now,
      title: '',
      description: null,
      options: unlabelledOptions,
    })
    .where(and(which, isNull(topics.deletedAt)))
    .returning({ id: topics.id });
  const ids = erased.map(({ id }) => id);
  await tx.delete(topicSearch).where(sql`${topicSearch.topicId} = any(${sql.param(ids)})`);
  return ids;
}

/** A repeat changes nothing. */
export async function deleteTopic(context: Context, member: User, id: string): Promise<void> {
  const { db, clock, bus } = context;
  const { authorId, isPulse } = await knownTopic(context, id, member);
  if (authorId !== member.id) throw new Refusal('not_yours');
  await db.transaction((tx) => eraseTopics(tx, eq(topics.id, id), clock.now()));
  bus.publish('topic', id);
  if (isPulse) bus.publish('pulse', id);
  announceToModerators(context);
}
