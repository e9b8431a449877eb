import { limits } from '@live-topic-voting/contract';
import { lt } from 'drizzle-orm';
import { DAY, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { activity } from '~/lib/db/schema';

export async function purgeActivity({ db, clock }: Context): Promise<void> {
  const oldest = shifted(clock.now(), -limits.activity.days * DAY);
  await db.delete(activity).where(lt(activity.createdAt, oldest));
}
