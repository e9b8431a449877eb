import {
  pulseNotificationGapMs,
  type MemberNotification,
  type User,
} from '@live-topic-voting/contract';
import { desc, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Context } from '~/lib/context';
import { notifications } from '~/lib/db/schema';
import { withMemberLock } from '../accounts/member';
import { waitingQuestions, type WaitingQuestion } from '../pulse/read-pulse';

interface Notice {
  id: string;
  dueAt: Date;
}

/** The first moment, a day or more after the last notice, when a question newer than it is waiting. */
function nextNoticeTime(
  questions: WaitingQuestion[],
  last: Notice | undefined,
  now: Date,
): Date | undefined {
  const lastAt = last?.dueAt.getTime() ?? -Infinity;
  for (const { opensAt, closesAt } of questions) {
    const at = Math.max(opensAt.getTime(), lastAt + pulseNotificationGapMs, now.getTime());
    if (opensAt.getTime() > lastAt && at < closesAt.getTime()) return new Date(at);
  }
  return undefined;
}

/** The latest notice that has fallen due, and the next one, which keeps its id when it moves. */
function plan(stored: Notice[], questions: WaitingQuestion[], now: Date): Notice[] {
  let last = stored.find(({ dueAt }) => dueAt <= now);
  let id = stored.find(({ dueAt }) => dueAt > now)?.id ?? randomUUID();
  let dueAt = nextNoticeTime(questions, last, now);
  if (dueAt && dueAt <= now) {
    last = { id, dueAt };
    id = randomUUID();
    dueAt = nextNoticeTime(questions, last, now);
  }
  return [dueAt && { id, dueAt }, last].filter((notice) => notice !== undefined);
}

/** Planned under the member's lock and stored, so restarts and other processes agree on the ids. */
export async function pulseNotices(
  context: Context,
  member: User,
  enabled: boolean,
): Promise<MemberNotification[]> {
  const questions = enabled ? await waitingQuestions(context, member, context.clock.now()) : [];
  const mine = eq(notifications.userId, member.id);

  return withMemberLock(context, member, async (tx) => {
    const now = context.clock.now();
    const stored = await tx
      .select({ id: notifications.id, dueAt: notifications.dueAt })
      .from(notifications)
      .where(mine)
      .orderBy(desc(notifications.dueAt));
    const planned = plan(stored, questions, now);
    if (JSON.stringify(planned) !== JSON.stringify(stored)) {
      await tx.delete(notifications).where(mine);
      for (const notice of planned)
        await tx.insert(notifications).values({ ...notice, userId: member.id });
    }
    return planned
      .filter(({ dueAt }) => questions.some(({ opensAt }) => opensAt <= dueAt))
      .map(({ id, dueAt }) => ({ id, kind: 'pulse', dueAt: dueAt.toISOString(), topic: null }));
  });
}
