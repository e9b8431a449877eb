import type { TargetRef } from '@live-topic-voting/contract';
import type { Context } from '~/lib/context';
import { reports } from '~/lib/db/schema';
import { announceTarget, lockTarget, openReportsOn, setHiddenBy } from './target';

/** Each decision resolves the target's open reports. Dismissing never lifts a moderator's hide. */
export async function decide(
  context: Context,
  target: TargetRef,
  decision: 'hide' | 'unhide' | 'dismiss',
): Promise<void> {
  await context.db.transaction(async (tx) => {
    const before = await lockTarget(tx, target);
    const hidden = decision === 'dismiss' ? before === 'moderator' : decision === 'hide';
    const after = hidden ? 'moderator' : null;
    if (after !== before) await setHiddenBy(tx, target, after, context.clock.now());
    await tx
      .update(reports)
      .set({ status: decision === 'hide' ? 'actioned' : 'dismissed' })
      .where(openReportsOn(target.targetId));
  });
  announceTarget(context, target);
}
