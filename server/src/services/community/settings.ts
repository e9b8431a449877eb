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
import { announceToModerators } from '../moderation/step';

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
  const folded = words.map(foldKeyword);
  return words.filter((word, index) => folded.indexOf(foldKeyword(word)) === index);
}

export async function changeCommunitySettings(
  context: Context,
  { heldWords, ...others }: InputOf<'PUT /moderation/community'>,
): Promise<CommunitySettings> {
  const changes = { ...others, id: true, heldWords: heldWords && withoutRepeats(heldWords) };
  const saved = await context.db
    .insert(community)
    .values(changes)
    .onConflictDoUpdate({ target: id, set: changes })
    .returning(settingColumns);
  announceToModerators(context);
  return only(saved);
}
