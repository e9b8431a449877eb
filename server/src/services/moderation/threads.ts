import type { NearbyComment, QueueItem } from '@live-topic-voting/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '~/lib/context';

const repliesEachSide = 2;

type NearbyRow = NearbyComment & { aroundId: string; side: keyof QueueItem['thread'] };

/** Reads what surrounds each of these comments, and returns a look-up by comment id. */
export async function readThreads(
  { db }: Context,
  commentIds: string[],
): Promise<(commentId: string) => QueueItem['thread']> {
  const { rows } = await db.execute<NearbyRow>(sql`
    select shown.id as "aroundId", side, near.id, near.body, users.handle as "authorHandle"
    from comments as shown, lateral (
      (select 'before' as side, * from comments where id = shown.parent_id)
      union all
      (select 'before', * from comments
        where parent_id = shown.parent_id and (created_at, id) < (shown.created_at, shown.id)
        order by created_at desc, id desc limit ${repliesEachSide})
      union all
      (select 'after', * from comments
        where parent_id = coalesce(shown.parent_id, shown.id)
          and (created_at, id) > (shown.created_at, shown.id)
        order by created_at, id limit ${repliesEachSide})
    ) as near
    left join users on users.id = near.author_id and near.body is not null
    where shown.id = any(${sql.param(commentIds)}::uuid[])
    order by near.created_at, near.id`);

  return (commentId) => {
    const thread: QueueItem['thread'] = { before: [], after: [] };
    for (const { aroundId, side, ...comment } of rows)
      if (aroundId === commentId) thread[side].push(comment);
    return thread;
  };
}
