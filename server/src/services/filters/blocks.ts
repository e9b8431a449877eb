import { limits, type Block, type User } from '@live-topic-voting/contract';
import {
  and,
  desc,
  eq,
  exists,
  inArray,
  isNotNull,
  isNull,
  or,
  sql,
  type AnyColumn,
  type SQL,
} from 'drizzle-orm';
import type { Context } from '~/lib/context';
import type { Db, Tx } from '~/lib/db/database';
import { blocks, comments, topics, users } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { changeFilter } from './viewer-filter';

/** The rows whose `author` the member has not blocked. A row with no author passes. */
export function notBlockedBy(memberId: string | AnyColumn, author: AnyColumn): SQL {
  return sql`not exists (
    select from ${blocks} where ${blocks.userId} = ${memberId} and ${blocks.blockedId} = ${author})`;
}

/** Refuses contact with any of these authors if either side has blocked the other. */
export async function refuseIfBlocked(
  db: Db | Tx,
  member: User,
  authorIds: (string | null | undefined)[],
): Promise<void> {
  const others = authorIds.filter((id) => typeof id === 'string');
  const eitherWay = or(
    and(eq(blocks.userId, member.id), inArray(blocks.blockedId, others)),
    and(inArray(blocks.userId, others), eq(blocks.blockedId, member.id)),
  );
  if (await db.$count(blocks, eitherWay)) throw new Refusal('blocked');
}

export function listBlocks({ db }: Context, member: User): Promise<Block[]> {
  return db
    .select({ userId: users.id, handle: users.handle })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.userId, member.id))
    .orderBy(desc(blocks.createdAt), blocks.blockedId);
}

/**
 * Otherwise the list would put a handle to an author who never showed one. Hidden posts count,
 * since the report that offers the block may be the one that hides its target.
 */
async function showsHandle(tx: Tx, userId: string): Promise<boolean> {
  const onTopic = tx
    .select({ id: topics.id })
    .from(topics)
    .where(
      and(eq(topics.authorId, userId), eq(topics.showsAuthor, true), isNull(topics.deletedAt)),
    );
  const onComment = tx
    .select({ id: comments.id })
    .from(comments)
    .where(and(eq(comments.authorId, userId), isNotNull(comments.body)));
  const shown = and(
    eq(users.id, userId),
    isNull(users.deletionRequestedAt),
    or(exists(onTopic), exists(onComment)),
  );
  return (await tx.$count(users, shown)) > 0;
}

function blockOf(member: User, blockedId: string): SQL | undefined {
  return and(eq(blocks.userId, member.id), eq(blocks.blockedId, blockedId));
}

/** Sets a state, so it is safe to repeat. */
export async function addBlock(context: Context, member: User, blockedId: string): Promise<void> {
  if (blockedId === member.id) throw new Refusal('invalid');
  await changeFilter(context, member, async (tx) => {
    if (await tx.$count(blocks, blockOf(member, blockedId))) return;
    if (!(await showsHandle(tx, blockedId))) throw new Refusal('not_found');
    if ((await tx.$count(blocks, eq(blocks.userId, member.id))) >= limits.blocks)
      throw new Refusal('too_many_blocks');
    await tx
      .insert(blocks)
      .values({ userId: member.id, blockedId, createdAt: context.clock.now() });
  });
}

export function removeBlock(context: Context, member: User, blockedId: string): Promise<void> {
  return changeFilter(context, member, async (tx) => {
    if (!(await tx.$count(users, eq(users.id, blockedId)))) throw new Refusal('not_found');
    await tx.delete(blocks).where(blockOf(member, blockedId));
  });
}
