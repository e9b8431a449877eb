import { and, eq, sql } from 'drizzle-orm';
import { SECOND } from '~/lib/clock';
import { perServer, type Context } from '~/lib/context';
import { only } from '~/lib/db/database';
import { rankings } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import { notAmong, rankedIds, type RankedView } from './rank-topics';

export type Ranking = typeof rankings.$inferSelect;

/** How many topics are ranked at a time. */
export const rankingDepth = 1000;

interface ViewState {
  ranking?: Ranking;
  allowedLagMs: number;
  refreshing?: Promise<Ranking>;
}

const viewStates = perServer((): Record<RankedView, ViewState> => ({
  live: { allowedLagMs: 0 },
  trend: { allowedLagMs: 0 },
  popular: { allowedLagMs: 0 },
}));

async function rank({ db, clock }: Context, view: RankedView, state: ViewState): Promise<Ranking> {
  const started = performance.now();
  const rankedAt = clock.now();
  const ranking = only(
    await db
      .insert(rankings)
      .values({ view, rankedAt, topicIds: rankedIds(view, rankedAt, rankingDepth) })
      .returning(),
  );
  // A slow ranking is reused for longer, so ranking takes a bounded share of the database's time.
  state.allowedLagMs = Math.max(5 * SECOND, 20 * (performance.now() - started));
  state.ranking = ranking;
  return ranking;
}

/** Ranks only while someone is reading, and ahead of need, so that readers seldom wait. */
async function currentRanking(context: Context, view: RankedView): Promise<Ranking> {
  const state = viewStates(context)[view];
  const { ranking, allowedLagMs } = state;
  // Either way, so that a ranking from before the clock stepped back is stale too.
  const lagMs = ranking
    ? Math.abs(context.clock.now().getTime() - ranking.rankedAt.getTime())
    : Infinity;
  if (ranking && lagMs < allowedLagMs / 2) return ranking;

  state.refreshing ??= rank(context, view, state).finally(() => (state.refreshing = undefined));
  if (!ranking || lagMs >= allowedLagMs) return state.refreshing;
  state.refreshing.catch((err: unknown) => context.log.warn({ err }, 'Could not rank topics'));
  return ranking;
}

export async function refreshRankings(context: Context): Promise<void> {
  for (const view of rankings.view.enumValues) {
    const state = viewStates(context)[view];
    await state.refreshing;
    await rank(context, view, state);
  }
}

/** The ranking that a cursor names, or for a first page, the current one. */
export async function rankingFor(
  context: Context,
  view: RankedView,
  id?: string,
): Promise<Ranking> {
  if (!id) return currentRanking(context, view);
  const current = viewStates(context)[view].ranking;
  if (current?.id === id) return current;
  const [ranking] = await context.db
    .select()
    .from(rankings)
    .where(and(eq(rankings.id, id), eq(rankings.view, view)));
  if (!ranking) throw new Refusal('invalid_cursor');
  return ranking;
}

/** Appends the best of the topics not yet in it, so paging has no floor and repeats nothing. */
export async function deepenRanking({ db }: Context, ranking: Ranking): Promise<Ranking> {
  const { id, view, rankedAt, topicIds } = ranking;
  if (topicIds.length === 0 || topicIds.length % rankingDepth !== 0) return ranking;
  await db
    .update(rankings)
    .set({
      topicIds: sql`${rankings.topicIds} || ${rankedIds(view, rankedAt, rankingDepth, notAmong(topicIds))}`,
    })
    .where(and(eq(rankings.id, id), eq(sql`cardinality(${rankings.topicIds})`, topicIds.length)));
  const [deepened = ranking] = await db.select().from(rankings).where(eq(rankings.id, id));
  return deepened;
}
