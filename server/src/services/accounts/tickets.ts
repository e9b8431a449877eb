import { and, gt, inArray } from 'drizzle-orm';
import { MINUTE, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import type { Tx } from '~/lib/db/database';
import { tickets } from '~/lib/db/schema';
import { digest } from '~/lib/secrets';

/** What is stored of a single-use secret. `purpose` keeps it from being redeemed for anything else. */
export const ticketOf = (purpose: string, secret: string): string => digest(`${purpose} ${secret}`);

export async function issueTickets(
  { clock }: Context,
  tx: Tx,
  digests: string[],
  minutes: number,
): Promise<void> {
  const expiresAt = shifted(clock.now(), minutes * MINUTE);
  if (digests.length > 0)
    await tx.insert(tickets).values(digests.map((digest) => ({ digest, expiresAt })));
}

/** Those of these tickets that are still good. */
export async function goodTickets(
  { clock }: Context,
  tx: Tx,
  digests: string[],
): Promise<Set<string>> {
  const rows = await tx
    .select({ digest: tickets.digest })
    .from(tickets)
    .where(and(inArray(tickets.digest, digests), gt(tickets.expiresAt, clock.now())));
  return new Set(rows.map((row) => row.digest));
}

export async function endTickets(tx: Tx, digests: string[]): Promise<void> {
  if (digests.length > 0) await tx.delete(tickets).where(inArray(tickets.digest, digests));
}
