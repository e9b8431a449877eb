import { limits } from '@live-topic-voting/contract';
import { eq, sql } from 'drizzle-orm';
import { MINUTE, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import type { Tx } from '~/lib/db/database';
import { lockNames } from '~/lib/db/locks';
import { allowanceUses } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { digest } from '~/lib/secrets';

/** One count against a rolling allowance. */
export interface Use {
  key: string;
  most: number;
  minutes: number;
  receipt?: string;
}

type AllowanceName = keyof typeof limits.signIn;

/** `whose` is a mailbox, a network or a member, or several of them for what they do together. */
export function useOf(name: AllowanceName, ...whose: string[]): Use {
  return { key: digest(JSON.stringify([name, ...whose])), ...limits.signIn[name] };
}

/** How long until all these allowances have room, in milliseconds. 0 when they have it now. */
export async function waitFor(context: Context, tx: Tx, uses: Use[]): Promise<number> {
  if (!context.signInPolicy.throttled) return 0;
  const now = context.clock.now();
  const { rows } = await tx.execute<{ until: string | null }>(sql`
    select max(oldest.expires_at) as until
    from jsonb_to_recordset(${JSON.stringify(uses)}) as allowance(key text, most int),
      lateral (
        select expires_at from ${allowanceUses}
        where key = allowance.key and expires_at > ${now}
        order by expires_at desc offset allowance.most - 1 limit 1
      ) as oldest`);
  const until = rows[0]?.until;
  return until ? new Date(until).getTime() - now.getTime() : 0;
}

/** Refuses unless all have room, and keeps it for this transaction, across all processes. */
export async function reserve(context: Context, tx: Tx, uses: Use[]): Promise<void> {
  if (!context.signInPolicy.throttled) return;
  await lockNames(
    tx,
    uses.map(({ key }) => key),
  );
  const retryAfterMs = await waitFor(context, tx, uses);
  if (retryAfterMs > 0) throw new Refusal('too_many_attempts', { retryAfterMs });
}

export async function record(context: Context, tx: Tx, uses: Use[]): Promise<void> {
  if (!context.signInPolicy.throttled) return;
  const now = context.clock.now();
  await tx.insert(allowanceUses).values(
    uses.map(({ key, receipt, minutes }) => ({
      key,
      receipt,
      expiresAt: shifted(now, minutes * MINUTE),
    })),
  );
}

/** Counts against all the allowances or, refused, against none. */
export async function spend(context: Context, tx: Tx, uses: Use[]): Promise<void> {
  await reserve(context, tx, uses);
  await record(context, tx, uses);
}

export async function refund(tx: Tx, receipt: string): Promise<void> {
  await tx.delete(allowanceUses).where(eq(allowanceUses.receipt, receipt));
}
