import {
  fieldMessages,
  type InputOf,
  type Page,
  type Topic,
  type User,
} from '@live-topic-voting/contract';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { DAY, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { topics } from '~/lib/db/schema';
import { cutPage, keyset, pageProbe } from '~/lib/paging';
import { Refusal } from '~/lib/refusal';
import { requireOffered } from '../categories/list-categories';
import { isOpen } from '../topics/closing';
import { wordingOf } from '../topics/new-topic-row';
import { available, presentAvailablePage, presentOne } from '../topics/present-topic';
import { publishTopic } from '../topics/publish-topic';
import { loadTopicRow, topicColumns } from '../topics/topic-row';

const soonestFirst = keyset('asc', [topics.opensAt, topics.id]);

/**
 * Being open lets the Pulse index skip past questions. One that has ballots was published, though
 * the clock may have stepped back since.
 */
function stillToCome(now: Date): SQL | undefined {
  return and(
    sql`${topics.isPulse}`,
    gt(topics.opensAt, now),
    isOpen(now),
    eq(topics.participantCount, 0),
  );
}

/** A time already past means now, so a question is always open for its whole duration. */
function openingTime({ clock }: Context, pulseAt: string | null | undefined): Date {
  const now = clock.now();
  const asked = pulseAt ? new Date(pulseAt) : now;
  if (asked > shifted(now, 366 * DAY))
    throw new Refusal('invalid', { fields: { pulseAt: fieldMessages.pulseAt } });
  return asked > now ? asked : now;
}

async function refuseChange(context: Context, id: string): Promise<never> {
  throw new Refusal((await loadTopicRow(context, id))?.isPulse ? 'pulse_published' : 'not_found');
}

/** Writes one row however many members there are: each one's notification is planned as they sync. */
export async function publishPulse(
  context: Context,
  moderator: User,
  { pulseAt, ...draft }: InputOf<'POST /moderation/pulse'>,
  idempotencyKey?: string,
): Promise<Topic> {
  const topic = await publishTopic(context, moderator, draft, {
    idempotencyKey,
    pulseAt: openingTime(context, pulseAt),
  });
  context.bus.publish('pulse', topic.id);
  return available(topic);
}

export async function listScheduledPulse(
  context: Context,
  moderator: User,
  cursor?: string,
): Promise<Page<Topic>> {
  const rows = await context.db
    .select(topicColumns)
    .from(topics)
    .where(and(stillToCome(context.clock.now()), soonestFirst.after(cursor)))
    .orderBy(...soonestFirst.orderBy)
    .limit(pageProbe);
  return presentAvailablePage(
    context,
    cutPage(rows, (row) => [row.opensAt, row.id]),
    moderator,
  );
}

async function changeScheduled(
  context: Context,
  moderator: User,
  id: string,
  change: PgUpdateSetSource<typeof topics>,
): Promise<Topic> {
  const [changed] = await context.db
    .update(topics)
    .set(change)
    .where(and(eq(topics.id, id), stillToCome(context.clock.now())))
    .returning(topicColumns);
  if (!changed) return refuseChange(context, id);
  context.bus.publish('pulse', id);
  return presentOne(context, changed, moderator);
}

export function movePulse(
  context: Context,
  moderator: User,
  id: string,
  pulseAt: string,
): Promise<Topic> {
  const opensAt = openingTime(context, pulseAt);
  const closesAt = sql`${opensAt}::timestamptz + (${topics.closesAt} - ${topics.opensAt})`;
  return changeScheduled(context, moderator, id, { opensAt, closesAt });
}

/** A question may keep a category that has since been retired. */
export async function rewordPulse(
  context: Context,
  moderator: User,
  { id, ...draft }: InputOf<'PUT /moderation/pulse/:id/question'>,
): Promise<Topic> {
  if ((await loadTopicRow(context, id))?.categoryId !== draft.categoryId)
    await requireOffered(context.db, draft.categoryId);
  const closesAt = sql`${topics.opensAt} + make_interval(mins => ${draft.durationMinutes})`;
  return changeScheduled(context, moderator, id, { ...wordingOf(draft), closesAt });
}

export async function withdrawPulse(context: Context, id: string): Promise<void> {
  const { rowCount } = await context.db
    .delete(topics)
    .where(and(eq(topics.id, id), stillToCome(context.clock.now())));
  if (!rowCount) return refuseChange(context, id);
  context.bus.publish('pulse', id);
}
