import {
  foldKeyword,
  limits,
  type InputOf,
  type Mute,
  type User,
} from '@live-topic-voting/contract';
import { and, eq } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import { mutes } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { requireKnown } from '../categories/list-categories';
import { changeFilter } from './viewer-filter';

const muteColumns = { id: mutes.id, kind: mutes.kind, value: mutes.value };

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
  const valueKey = foldKeyword(value);
  return changeFilter(context, member, async (tx) => {
    if (kind === 'category') await requireKnown(tx, 'value', [value]);
    const mine = await tx.select(muteColumns).from(mutes).where(eq(mutes.userId, member.id));
    // Folded afresh, because release 1.0.0 stored keys that tell more keywords apart.
    const same = mine.find((mute) => mute.kind === kind && foldKeyword(mute.value) === valueKey);
    if (same) return same;
    if (mine.length >= limits.mutes) throw new Refusal('too_many_mutes');
    const mute = { userId: member.id, kind, value, valueKey, createdAt: context.clock.now() };
    return only(await tx.insert(mutes).values(mute).returning(muteColumns));
  });
}

export function removeMute(context: Context, member: User, id: string): Promise<void> {
  return changeFilter(context, member, async (tx) => {
    const { rowCount } = await tx
      .delete(mutes)
      .where(and(eq(mutes.id, id), eq(mutes.userId, member.id)));
    if (!rowCount) throw new Refusal('not_found');
  });
}
