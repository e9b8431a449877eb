import { and, eq, gt } from 'drizzle-orm';
import { shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import type { Tx } from '~/lib/db/database';
import { tickets } from '~/lib/db/schema';
import { digest } from '~/lib/secrets';

/** `purpose` keeps a secret from being redeemed for anything else. */
interface Ticket {
  purpose: string;
  secret: string;
}

const digestOf = ({ purpose, secret }: Ticket): string => digest(`${purpose} ${secret}`);

export async function issueTicket(
  { clock }: Context,
  tx: Tx,
  ticket: Ticket,
  validMs: number,
): Promise<void> {
  await tx
    .insert(tickets)
    .values({ digest: digestOf(ticket), expiresAt: shifted(clock.now(), validMs) });
}

/** True at most once for each ticket. */
export async function redeemTicket(tx: Tx, ticket: Ticket, now: Date): Promise<boolean> {
  const { rowCount } = await tx
    .delete(tickets)
    .where(and(eq(tickets.digest, digestOf(ticket)), gt(tickets.expiresAt, now)));
  return rowCount === 1;
}
