import {
  foldKeyword,
  productName,
  textLength,
  unsetCommunity,
  type Community,
  type CommunitySettings,
  type InputOf,
  type User,
} from '@live-topic-voting/contract';
import { getTableColumns } from 'drizzle-orm';
import { batched } from '~/lib/batched';
import type { Context } from '~/lib/context';
import { only, type Db, type Tx } from '~/lib/db/database';
import { community } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { ownsCommunity } from '../accounts/role';
import { announceToModerators } from '../moderation/step';

const { id, ...settingColumns } = getTableColumns(community);
const { heldWords, ...publicColumns } = settingColumns;

type Stored = Omit<CommunitySettings, 'isOwner'>;

/** Read at each use and never cached, so that a change holds at once in every process. */
export async function readCommunitySettings(db: Db | Tx): Promise<Stored> {
  const [settings] = await db.select(settingColumns).from(community);
  return settings ?? { ...unsetCommunity, heldWords: [] };
}

/** Every launch of the app and every shared page asks, so a crowd shares one query. */
const loadCommunity = batched<true, Community>(({ db }) => async () => {
  const rows = await db.select(publicColumns).from(community);
  return new Map(rows.map((row) => [true, row]));
});

export async function readCommunity(context: Context): Promise<Community> {
  return (await loadCommunity(context, true)) ?? unsetCommunity;
}

/** For a page, which must still be served while the database is down. */
export async function nameOnPages(context: Context): Promise<string> {
  const { name } = await readCommunity(context).catch(() => unsetCommunity);
  return name ?? productName;
}

export async function showCommunitySettings(
  context: Context,
  moderator: User,
): Promise<CommunitySettings> {
  const isOwner = await ownsCommunity(context, moderator);
  return { ...(await readCommunitySettings(context.db)), isOwner };
}

export function announceCommunity({ bus }: Context): void {
  bus.publish('community', '');
}

function withoutRepeats(words: string[]): string[] {
  const folded = words.map(foldKeyword);
  return words.filter((word, index) => folded.indexOf(foldKeyword(word)) === index);
}

const unsetIfBlank = (text: string | null | undefined): string | null | undefined =>
  typeof text === 'string' && textLength(text) === 0 ? null : text;

export async function changeCommunitySettings(
  context: Context,
  moderator: User,
  { heldWords, ...owned }: InputOf<'PUT /moderation/community'>,
): Promise<CommunitySettings> {
  const isOwner = await ownsCommunity(context, moderator);
  const isPublic = Object.keys(owned).length > 0;
  if (isPublic && !isOwner) throw new Refusal('owners_only');
  const changes = {
    id: true,
    name: unsetIfBlank(owned.name),
    about: unsetIfBlank(owned.about),
    rules: unsetIfBlank(owned.rules),
    contactEmail: owned.contactEmail,
    emailDomains: owned.emailDomains && [...new Set(owned.emailDomains)],
    heldWords: heldWords && withoutRepeats(heldWords),
  };
  const saved = await context.db
    .insert(community)
    .values(changes)
    .onConflictDoUpdate({ target: id, set: changes })
    .returning(settingColumns);
  announceToModerators(context);
  if (isPublic) announceCommunity(context);
  return { ...only(saved), isOwner };
}

/** Owners' changes to a list take turns in every process, so that its limits hold exactly. */
export function withCommunityLock<Result>(
  { db }: Context,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    const row = { id: true };
    await tx.insert(community).values(row).onConflictDoUpdate({ target: id, set: row });
    return work(tx);
  });
}
