import { defaultSettings, type Settings } from '@live-topic-voting/contract';
import { eq, sql } from 'drizzle-orm';
import { only, type Db, type Tx } from '~/lib/db/database';
import { users } from '~/lib/db/schema';
import { requireKnown } from '../categories/list-categories';

const withDefaults = (rows: { chosen: Partial<Settings> }[]): Settings => ({
  ...defaultSettings,
  ...only(rows).chosen,
});

export async function settingsOf(db: Db | Tx, userId: string): Promise<Settings> {
  return withDefaults(
    await db.select({ chosen: users.settings }).from(users).where(eq(users.id, userId)),
  );
}

/** Merged in the database, so that two devices changing different settings both win. */
export async function changeSettings(
  db: Db,
  userId: string,
  changes: Partial<Settings>,
): Promise<Settings> {
  if (changes.interests) await requireKnown(db, 'interests', changes.interests);
  return withDefaults(
    await db
      .update(users)
      .set({ settings: sql`${users.settings} || ${JSON.stringify(changes)}::jsonb` })
      .where(eq(users.id, userId))
      .returning({ chosen: users.settings }),
  );
}
