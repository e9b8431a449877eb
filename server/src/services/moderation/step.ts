import { eq } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import type { Tx } from '~/lib/db/database';
import { users } from '~/lib/db/schema';
import { announceActivity, recordActivity, type ActivityEntry } from '../activity/record-activity';

/** One short transaction of moderation. */
export interface Step {
  tx: Tx;
  now: Date;
  /** Adds to members' Activity. */
  notify: (entries: ActivityEntry[]) => Promise<void>;
  /** Tells sockets of a change, after the commit. */
  announce: (kind: 'topic' | 'pulse' | 'sessions', id: string) => void;
}

/** Runs a step in a transaction that `begin` opens, and then tells everyone whom it concerns. */
export async function runStepIn<Result>(
  context: Context,
  begin: (work: (tx: Tx) => Promise<Result>) => Promise<Result>,
  work: (step: Step) => Promise<Result>,
): Promise<Result> {
  const activityIds: string[] = [];
  const changes = new Map<string, Parameters<Step['announce']>>();
  const result = await begin((tx) => {
    const now = context.clock.now();
    return work({
      tx,
      now,
      notify: async (entries) => {
        activityIds.push(...(await recordActivity(tx, entries, now)));
      },
      announce: (kind, id) => changes.set(kind + id, [kind, id]),
    });
  });
  for (const change of changes.values()) context.bus.publish(...change);
  announceActivity(context, activityIds);
  announceToModerators(context);
  return result;
}

/**
 * Holds the row of the member whom the step concerns. So decisions about one member, the slices of
 * a sweep and that member's own writes take turns, in every process. Votes do not wait for it.
 */
export function runStep<Result>(
  context: Context,
  memberId: string | null,
  work: (step: Step) => Promise<Result>,
): Promise<Result> {
  return runStepIn(
    context,
    (locked) =>
      context.db.transaction(async (tx) => {
        if (memberId)
          await tx.select({}).from(users).where(eq(users.id, memberId)).for('no key update');
        return locked(tx);
      }),
    work,
  );
}

export function announceToModerators({ bus }: Context): void {
  bus.publish('moderation', '');
}
