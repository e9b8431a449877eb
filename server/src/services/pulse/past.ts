import type { Page, Topic, User } from '@live-topic-voting/contract';
import { and } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { topics } from '~/lib/db/schema';
import { cutPage, keyset, pageProbe } from '~/lib/paging';
import { presentAvailablePage } from '../topics/present-topic';
import { topicColumns } from '../topics/topic-row';
import { visibleToMembers } from '../topics/visibility';

const latestFirst = keyset('desc', [topics.opensAt, topics.id]);

/** Those still open too, with their turnout. Their results follow the same rule as for any member. */
export async function listPastPulse(
  context: Context,
  moderator: User,
  cursor?: string,
): Promise<Page<Topic>> {
  const goneOut = and(topics.isPulse.getSQL(), visibleToMembers(context.clock.now()));
  const rows = await context.db
    .select(topicColumns)
    .from(topics)
    .where(and(goneOut, latestFirst.after(cursor)))
    .orderBy(...latestFirst.orderBy)
    .limit(pageProbe);
  return presentAvailablePage(
    context,
    cutPage(rows, (row) => [row.opensAt, row.id]),
    moderator,
  );
}
