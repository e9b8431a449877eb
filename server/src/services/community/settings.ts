import {
  foldKeyword,
  type Community,
  type CommunitySettings,
  type InputOf,
} from '@live-topic-voting/contract';
import { getTableColumns } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { only, type Db, type Tx } from '~/lib/db/database';
import { community } from '~/lib/db/schema';

const { id, ...settingColumns } = getTableColumns(community);

const unset: CommunitySettings = { contactEmail: null, heldWords: [] };

/** Read at each use and never cached, so that a change holds at once in every process. */
export async function readCommunitySettings(db: Db | Tx): Promise<CommunitySettings> {
  const [settings = unset] = await db.select(settingColumns).from(community);
  return settings;
}

export async function readCommunity({ db }: Context): Promise<Community> {
  const { contactEmail } = await readCommunitySettings(db);
  return { contactEmail };
}

function withoutRepeats(words: string[]): string[] {
  return [...new Map(words.map((word) => [foldKeyword(word), word])).values()];
}

export async function changeCommunitySettings(
  { db, bus }: Context,
  { heldWords, ...others }: InputOf<'PUT /moderation/community'>,
): Promise<CommunitySettings> {
  const changes = { ...others, id: true, heldWords: heldWords && withoutRepeats(heldWords) };
  const saved = await db
    .insert(community)
    .values(changes)
    .onConflictDoUpdate({ target: id, set: changes })
    .returning(settingColumns);
  bus.publish('moderation', '');
  return only(saved);
}
