import type { Topic, User } from '@live-topic-voting/contract';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import { topics } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { isOpen } from './closing';
import { presentOne } from './present-topic';
import { topicColumns, visibleTopic } from './topic-row';

/** Moves the deadline to now, for good. A repeat changes nothing. */
export async function closeTopic(context: Context, member: User, id: string): Promise<Topic> {
  const { authorId } = await visibleTopic(context, id, member);
  if (authorId !== member.id) throw new Refusal('not_yours');

  const now = context.clock.now();
  const closed = await context.db
    .update(topics)
    .set({
      closedEarly: true,
      closesAt: sql`case when ${isOpen(now)} then ${now} else ${topics.closesAt} end`,
    })
    .where(eq(topics.id, id))
    .returning(topicColumns);
  context.bus.publish('topic', id);
  return presentOne(context, only(closed), member);
}
