import { foldKeyword, muteFilter, type Mute, type User } from '@live-topic-voting/contract';
import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { batched } from '~/lib/batched';
import { perServer, type Context } from '~/lib/context';
import type { Tx } from '~/lib/db/database';
import { blocks, mutes, users } from '~/lib/db/schema';
import { withMemberLock } from '../accounts/member';
import type { TopicRow } from '../topics/topic-row';

type FilteredTopic = Pick<
  TopicRow,
  'authorId' | 'showsAuthor' | 'categoryId' | 'title' | 'description'
>;

/** What one viewer's mutes and blocks keep out of their lists and notifications. */
export interface ViewerFilter {
  hidesTopic: (topic: FilteredTopic) => boolean;
  hidesComment: (comment: { authorId: string | null; body: string | null }) => boolean;
}

/** Folding costs more than matching, and every member's Home holds much the same texts. */
const foldedTexts = new LRUCache<string, string>({
  maxSize: 1_000_000,
  sizeCalculation: (folded, text) => folded.length + text.length + 50,
  memoMethod: foldKeyword,
});

function buildFilter(rules: Omit<Mute, 'id'>[], blockedIds: string[]): ViewerFilter {
  const muted = muteFilter(rules, (text) => foldedTexts.memo(text));
  const blocked = new Set<string | null>(blockedIds);
  return {
    // Removing a topic that shows no author would tell the viewer who wrote it.
    hidesTopic: (topic) =>
      (topic.showsAuthor && blocked.has(topic.authorId)) || muted.hidesTopic(topic),
    hidesComment: ({ authorId, body }) => blocked.has(authorId) || muted.hidesText(body ?? ''),
  };
}

const unfiltered = buildFilter([], []);

const loadRevision = batched<string, number>(({ db }) => {
  const query = db
    .select({ id: users.id, revision: users.filterRevision })
    .from(users)
    .where(sql`${users.id} = any(${sql.placeholder('ids')})`)
    .prepare('filter_revisions');
  return async (ids) =>
    new Map((await query.execute({ ids })).map(({ id, revision }) => [id, revision]));
});

interface CachedFilter {
  revision: number;
  /** An estimate of the memory that it takes. */
  bytes: number;
  filter: ViewerFilter;
}

const loadFilter = batched<string, CachedFilter>(({ db }) => {
  const query = db
    .select({
      id: users.id,
      revision: users.filterRevision,
      rules: sql<Omit<Mute, 'id'>[]>`to_json(array(
        select json_build_object('kind', kind, 'value', value) from ${mutes} where user_id = ${users}.id))`,
      blockedIds: sql<string[]>`to_json(array(
        select blocked_id from ${blocks} where user_id = ${users}.id))`,
    })
    .from(users)
    .where(sql`${users.id} = any(${sql.placeholder('ids')})`)
    .prepare('filters_of_members');
  return async (ids) =>
    new Map(
      (await query.execute({ ids })).map(({ id, revision, rules, blockedIds }) => {
        const bytes = 1000 + 500 * rules.length + 100 * blockedIds.length;
        return [id, { revision, bytes, filter: buildFilter(rules, blockedIds) }];
      }),
    );
});

const cachedFilters = perServer(
  () =>
    new LRUCache<string, CachedFilter>({
      maxSize: 30_000_000,
      sizeCalculation: ({ bytes }) => bytes,
    }),
);

/** Checks the member's revision on every call, so a change made through any process holds at once. */
export async function viewerFilter(
  context: Context,
  viewer: Pick<User, 'id'> | null,
): Promise<ViewerFilter> {
  if (!viewer) return unfiltered;
  const cache = cachedFilters(context);
  const cached = cache.get(viewer.id);
  if (cached && cached.revision === (await loadRevision(context, viewer.id))) return cached.filter;

  const loaded = await loadFilter(context, viewer.id);
  cache.set(viewer.id, loaded);
  return loaded?.filter ?? unfiltered;
}

/** Every write to a member's mutes or blocks goes through here, which outdates their cached filter. */
export function changeFilter<Result>(
  context: Context,
  member: User,
  change: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return withMemberLock(context, member, async (tx) => {
    await tx
      .update(users)
      .set({ filterRevision: sql`${users.filterRevision} + 1` })
      .where(eq(users.id, member.id));
    return change(tx);
  });
}
