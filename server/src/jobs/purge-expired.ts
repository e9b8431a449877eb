import { lt } from 'drizzle-orm';
import { HOUR, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { rankings, sessions, signInCodes, throttles, tickets } from '~/lib/db/schema';

/** How long a cursor into Live, Trend or Popular stays good. */
const rankingLifeMs = HOUR;

export async function purgeExpired({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  for (const table of [sessions, signInCodes, tickets])
    await db.delete(table).where(lt(table.expiresAt, now));
  await db.delete(throttles).where(lt(throttles.expire, now.getTime()));
  await db.delete(rankings).where(lt(rankings.rankedAt, shifted(now, -rankingLifeMs)));
}
