import { limits } from '@live-topic-voting/contract';
import type { Community } from '../community';
import { openStorage, type Storage } from '../storage';

export const exportedComments = 20_000;

/** Stores what no route would take today, or would take weeks to: stacked marks, and a long history. */
export async function storeHistory(
  storage: Storage,
  { topics, members: [veteran] }: Community,
): Promise<void> {
  const { db, close } = await openStorage(storage);
  const newest = topics.slice(-limits.topicsPerDay).map(({ id }) => id);
  try {
    // As long a description as release 1.0.0 took.
    await db.$client.query('update topics set description = $1 where id = any($2)', [
      `a${'\u0316\u0301'.repeat(7999)}`,
      newest,
    ]);
    await db.$client.query(
      `with written as (
         insert into comments (topic_id, author_id, body, created_at)
         select $1, $2, repeat('Tea, every time. ', 10), now() - interval '2 days' - n * interval '1 minute'
         from generate_series(1, $3) as n returning id, created_at)
       insert into likes (user_id, comment_id, created_at) select $2, id, created_at from written`,
      [topics[0]?.id, veteran?.id, exportedComments],
    );
    await db.$client.query('vacuum analyze');
  } finally {
    await close();
  }
}
