import {
  foldCase,
  limits,
  muteFilter,
  type InputOf,
  type Mute,
  type MuteFilter,
  type User,
} from '@live-topic-voting/contract';
import { and, eq, sql } from 'drizzle-orm';
import { batched } from '~/lib/batched';
import type { Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import { mutes } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { withMemberLock, type Viewer } from '../accounts/member';

const muteColumns = { id: mutes.id, kind: mutes.kind, value: mutes.value };

const loadFilter = batched<string, MuteFilter>(({ db }) => {
  const query = db
    .select({
      userId: mutes.userId,
      rules: sql<
        Mute[]
      >`json_agg(json_build_object('kind', ${mutes.kind}, 'value', ${mutes.value}))`,
    })
    .from(mutes)
    .where(sql`${mutes.userId} = any(${sql.placeholder('userIds')})`)
    .groupBy(mutes.userId)
    .prepare('mutes_of_members');
  return async (userIds) =>
    new Map(
      (await query.execute({ userIds })).map(({ userId, rules }) => [userId, muteFilter(rules)]),
    );
});

const unfiltered = muteFilter([]);

export async function filterFor(context: Context, viewer: Viewer): Promise<MuteFilter> {
  return (viewer && (await loadFilter(context, viewer.id))) ?? unfiltered;
}

export function listMutes({ db }: Context, member: User): Promise<Mute[]> {
  return db
    .select(muteColumns)
    .from(mutes)
    .where(eq(mutes.userId, member.id))
    .orderBy(mutes.createdAt, mutes.id);
}

export function addMute(
  context: Context,
  member: User,
  { kind, value }: InputOf<'POST /mutes'>,
): Promise<Mute> {
  const valueKey = foldCase(value);
  const mine = eq(mutes.userId, member.id);
  return withMemberLock(context, member, async (tx) => {
    const [same] = await tx
      .select(muteColumns)
      .from(mutes)
      .where(and(mine, eq(mutes.kind, kind), eq(mutes.valueKey, valueKey)));
    if (same) return same;
    if ((await tx.$count(mutes, mine)) >= limits.mutes) throw new Refusal('too_many_mutes');
    const mute = { userId: member.id, kind, value, valueKey, createdAt: context.clock.now() };
    return only(await tx.insert(mutes).values(mute).returning(muteColumns));
  });
}

export async function removeMute({ db }: Context, member: User, id: string): Promise<void> {
  const { rowCount } = await db
    .delete(mutes)
    .where(and(eq(mutes.id, id), eq(mutes.userId, member.id)));
  if (!rowCount) throw new Refusal('not_found');
}
