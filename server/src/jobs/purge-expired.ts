import { lt } from 'drizzle-orm';
import { HOUR, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { allowanceUses, rankings, sessions, signInCodes, tickets } from '~/lib/db/schema';

/** How long a cursor into Live, Trend or Popular stays good. */
const rankingLifeMs = HOUR;

export async function purgeExpired({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  for (const table of [allowanceUses, sessions, signInCodes, tickets])
    await db.delete(table).where(lt(table.expiresAt, now));
  await db.delete(rankings).where(lt(rankings.rankedAt, shifted(now, -rankingLifeMs)));
}
