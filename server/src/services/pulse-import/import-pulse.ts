import {
  foldOption,
  limits,
  sheetMessages,
  type ImportedQuestion,
  type InputOf,
  type User,
} from '@live-topic-voting/contract';
import { and, sql } from 'drizzle-orm';
import { DAY, MINUTE, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import type { Db, Tx } from '~/lib/db/database';
import { topics } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { digest } from '~/lib/secrets';
import { withMemberLock } from '../accounts/member';
import { listCategories } from '../categories/list-categories';
import { isAvailable, presentForViewer } from '../topics/present-topic';
import { newTopicRow } from '../topics/new-topic-row';
import { topicColumns, type TopicRow } from '../topics/topic-row';
import { readSheet } from './read-sheet';
import type { Problem } from './sheet/sheet-problem';
import type { ReadSheet, SheetQuestion } from './sheet/sheet-thread';

/** Stored with an imported question, so that its row is still known after a move or a rewording. */
function importKey(pulseAt: Date, title: string): string {
  return `import ${digest(`${pulseAt.toISOString()} ${foldOption(title)}`)}`;
}

/** Whoever scheduled them, from a file or in the composer. */
async function scheduledByKey(
  db: Db | Tx,
  questions: (SheetQuestion & { key: string })[],
): Promise<Map<string | null, TopicRow>> {
  const keys = sql.param(questions.map(({ key }) => key));
  const times = sql.param(questions.map(({ pulseAt }) => pulseAt));
  const rows = await db
    .select({ ...topicColumns, key: topics.idempotencyKey })
    .from(topics)
    .where(
      and(
        topics.isPulse.getSQL(),
        sql`(${topics.idempotencyKey} = any(${keys}) or ${topics.opensAt} = any(${times}))`,
      ),
    );
  return new Map(
    rows.flatMap((row) => [
      [importKey(row.opensAt, row.title), row],
      [row.key, row],
    ]),
  );
}

/** A question that would be open by now goes out at once. One that would have closed is a mistake. */
function timingProblem({ pulseAt, draft }: SheetQuestion, now: Date): string | undefined {
  if (shifted(pulseAt, draft.durationMinutes * MINUTE) <= now) return sheetMessages.passed;
  if (pulseAt > shifted(now, limits.sheet.yearsAhead * 366 * DAY)) return sheetMessages.tooFarAhead;
  return undefined;
}

/** A row's causes are the lines of its field. */
function refusalOf(problems: Problem[]): Refusal {
  const causes = new Map<Problem['row'], Set<string>>();
  for (const { row, message } of problems)
    causes.set(row, (causes.get(row) ?? new Set()).add(message));
  const fields = [...causes].map(([row, lines]) => [row, [...lines].join('\n')] as const);
  return new Refusal('invalid', { fields: Object.fromEntries(fields) });
}

interface Planned {
  row: number;
  key: string;
  topic: TopicRow;
  alreadyScheduled: boolean;
}

/** What each row would become. Throws unless every row is sound. */
async function plan(db: Db | Tx, sheet: ReadSheet, moderator: User, now: Date): Promise<Planned[]> {
  const questions = sheet.questions.map((question) => ({
    ...question,
    key: importKey(question.pulseAt, question.draft.title),
  }));
  const scheduled = await scheduledByKey(db, questions);
  const problems = [...sheet.problems];
  const planned = new Map<string, Planned>();

  for (const question of questions) {
    const { row, key, draft, pulseAt } = question;
    const earlier = scheduled.get(key);
    const message = planned.has(key)
      ? sheetMessages.repeatedRow
      : !earlier && timingProblem(question, now);
    if (message) problems.push({ row, message });
    const topic = earlier ?? {
      ...newTopicRow(draft, moderator, now, pulseAt > now ? pulseAt : now),
      author: null,
    };
    planned.set(key, { row, key, topic, alreadyScheduled: !!earlier });
  }
  if (problems.length > 0) throw refusalOf(problems);
  return [...planned.values()];
}

async function schedule(context: Context, sheet: ReadSheet, moderator: User): Promise<Planned[]> {
  const planned = await withMemberLock(context, moderator, async (tx) => {
    // Two moderators may send the same file at once.
    await tx.execute("select pg_advisory_xact_lock(hashtext('pulse import'))");
    const all = await plan(tx, sheet, moderator, context.clock.now());
    const added = all.filter(({ alreadyScheduled }) => !alreadyScheduled);
    if (added.length > 0)
      await tx
        .insert(topics)
        .values(added.map(({ topic, key }) => ({ ...topic, idempotencyKey: key })));
    return all;
  });
  const first = planned.find(({ alreadyScheduled }) => !alreadyScheduled);
  if (first) context.bus.publish('pulse', first.topic.id);
  return planned;
}

export async function importPulse(
  context: Context,
  moderator: User,
  { file, timeZone, dateOrder, dryRun }: InputOf<'POST /moderation/pulse/import'>,
): Promise<ImportedQuestion[]> {
  const categories = await listCategories(context);
  const now = context.clock.now();
  const sheet = await readSheet({ file, timeZone, dateOrder, categories, now });
  const planned = await (dryRun
    ? plan(context.db, sheet, moderator, now)
    : schedule(context, sheet, moderator));

  const rows = planned.map(({ topic }) => topic);
  const shown = await presentForViewer(context, rows, moderator);
  return planned.flatMap(({ row, alreadyScheduled }, index) => {
    const topic = shown[index];
    return topic && isAvailable(topic) ? [{ ...topic, row, alreadyScheduled }] : [];
  });
}
