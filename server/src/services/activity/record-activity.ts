import type { ModerationEvent } from '@live-topic-voting/contract';
import type { Context } from '~/lib/context';
import type { Tx } from '~/lib/db/database';
import { activity } from '~/lib/db/schema';

export type ActivityEntry = {
  /** Who is told. Null, for content whose member has gone, tells nobody. */
  userId: string | null;
} & (
  | { kind: 'reply' | 'comment'; topicId: string; commentId: string; notifies?: boolean }
  /** With neither id, it is about everything that the member has posted. */
  | { kind: 'moderation'; event: ModerationEvent; topicId?: string; commentId?: string }
);

/** Call it in the transaction that makes the change, and `announceActivity` after the commit. */
export async function recordActivity(
  tx: Tx,
  entries: ActivityEntry[],
  createdAt: Date,
): Promise<string[]> {
  const rows = entries.flatMap(({ userId, ...entry }) =>
    userId ? [{ ...entry, userId, createdAt }] : [],
  );
  if (rows.length === 0) return [];
  const stored = await tx.insert(activity).values(rows).returning({ id: activity.id });
  return stored.map(({ id }) => id);
}

export function announceActivity({ bus }: Context, ids: string[]): void {
  for (const id of ids) bus.publish('activity', id);
}
