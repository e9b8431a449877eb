import { limits } from '@live-topic-voting/contract';
import { and, count, gt, inArray, min } from 'drizzle-orm';
import { MINUTE, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import type { Tx } from '~/lib/db/database';
import { allowanceUses } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { digest } from '~/lib/secrets';

/** One count against a rolling allowance. */
export interface Use {
  key: string;
  most: number;
  minutes: number;
  /** Lets it be refunded. */
  receipt?: string;
}

/** `whose` is a mailbox, a network or a member, or several of them for what they do together. */
export function useOf(name: keyof typeof limits.signIn, ...whose: string[]): Use {
  return { key: digest(JSON.stringify([name, ...whose])), ...limits.signIn[name] };
}

/** Some allowances, for the length of one sign-in batch. */
export interface Allowances {
  /** The 429 for these uses, unless all of them have room. */
  refusalOf: (uses: Use[]) => Refusal | undefined;
  record: (uses: Use[]) => void;
  /** Records the uses unless they are refused. */
  spend: (uses: Use[]) => Refusal | undefined;
  save: () => Promise<void>;
}

const unlimited: Allowances = {
  refusalOf: () => undefined,
  record: () => undefined,
  spend: () => undefined,
  save: () => Promise.resolve(),
};

export async function readAllowances(context: Context, tx: Tx, wanted: Use[]): Promise<Allowances> {
  if (!context.signInPolicy.throttled) return unlimited;
  const now = context.clock.now();
  const keys = wanted.map(({ key }) => key);
  const rows = await tx
    .select({ key: allowanceUses.key, used: count(), freesAt: min(allowanceUses.expiresAt) })
    .from(allowanceUses)
    .where(and(inArray(allowanceUses.key, keys), gt(allowanceUses.expiresAt, now)))
    .groupBy(allowanceUses.key);
  const tallies = new Map(rows.map(({ key, ...tally }) => [key, tally]));
  const recorded: (typeof allowanceUses.$inferInsert)[] = [];

  function waitMs({ key, most }: Use): number {
    const { used = 0, freesAt } = tallies.get(key) ?? {};
    return used >= most && freesAt ? freesAt.getTime() - now.getTime() : 0;
  }

  function refusalOf(uses: Use[]): Refusal | undefined {
    const retryAfterMs = Math.max(0, ...uses.map(waitMs));
    return retryAfterMs > 0 ? new Refusal('too_many_attempts', { retryAfterMs }) : undefined;
  }

  function record(uses: Use[]): void {
    for (const { key, receipt, minutes } of uses) {
      const expiresAt = shifted(now, minutes * MINUTE);
      const { used = 0, freesAt = expiresAt } = tallies.get(key) ?? {};
      tallies.set(key, { used: used + 1, freesAt });
      recorded.push({ key, receipt, expiresAt });
    }
  }

  return {
    refusalOf,
    record,
    spend: (uses) => {
      const refusal = refusalOf(uses);
      if (!refusal) record(uses);
      return refusal;
    },
    save: async () => {
      if (recorded.length > 0) await tx.insert(allowanceUses).values(recorded);
    },
  };
}

/** The receipts of everything that is counted in these allowances. */
export async function receiptsUnder(tx: Tx, uses: Use[]): Promise<string[]> {
  const keys = uses.map(({ key }) => key);
  const rows = await tx
    .selectDistinct({ receipt: allowanceUses.receipt })
    .from(allowanceUses)
    .where(inArray(allowanceUses.key, keys));
  return rows.flatMap(({ receipt }) => receipt ?? []);
}

export async function refund(tx: Tx, receipts: string[]): Promise<void> {
  if (receipts.length > 0)
    await tx.delete(allowanceUses).where(inArray(allowanceUses.receipt, receipts));
}
