import type { Topic, User } from '@live-topic-voting/contract';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import { topics } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { presentOne } from './present-topic';
import { topicColumns, visibleTopic } from './topic-row';

/** Moves the deadline to now. A repeat changes nothing. */
export async function closeTopic(context: Context, member: User, id: string): Promise<Topic> {
  const { authorId } = await visibleTopic(context, id, member);
  if (authorId !== member.id) throw new Refusal('not_yours');

  const closed = await context.db
    .update(topics)
    .set({ closesAt: sql`least(${topics.closesAt}, ${context.clock.now()})` })
    .where(eq(topics.id, id))
    .returning(topicColumns);
  context.bus.publish('topic', id);
  return presentOne(context, only(closed), member);
}
