import { limits, maySeeResults, type Insights } from '@live-topic-voting/contract';
import { and, eq, gte, sql } from 'drizzle-orm';
import type { Context } from '~/lib/context';
import { pickSets, tallySnapshots } from '~/lib/db/schema';
import { Refusal } from '~/lib/refusal';
import type { Viewer } from '../accounts/member';
import { ballotOn } from '../topics/viewer-state';
import { sum } from '../topics/present-topic';
import { statusOf, visibleTopic, type TopicRow } from '../topics/topic-row';

const { ballotsPerInsight, historyPoints } = limits;

type Point = Insights['history'][number];

/** Keeps the points that lie ten ballots or more apart, and from the start. The latest always stays. */
function spacedOut(points: Point[]): Point[] {
  const kept: Point[] = [];
  for (const point of points.toReversed()) {
    const later = kept[0]?.participantCount ?? Infinity;
    if (
      point.participantCount >= ballotsPerInsight &&
      later - point.participantCount >= ballotsPerInsight
    ) {
      kept.unshift(point);
    }
  }
  return kept;
}

/** One index probe for each point, however many ballots there are. */
async function historyOf({ db }: Context, topic: TopicRow): Promise<Point[]> {
  const { id, participantCount, optionCounts, lastVoteAt } = topic;
  if (!lastVoteAt) return [];
  const step = Math.ceil(participantCount / historyPoints / ballotsPerInsight) * ballotsPerInsight;
  const firstPastMark = db
    .select()
    .from(tallySnapshots)
    .where(and(eq(tallySnapshots.topicId, id), gte(tallySnapshots.participantCount, sql`mark`)))
    .orderBy(tallySnapshots.participantCount)
    .limit(1)
    .as('snapshot');
  const earlier = await db
    .select({
      at: firstPastMark.takenAt,
      participantCount: firstPastMark.participantCount,
      counts: firstPastMark.optionCounts,
    })
    .from(sql`generate_series(${step}::int, ${participantCount - 1}::int, ${step}::int) as mark`)
    .crossJoinLateral(firstPastMark)
    .orderBy(sql`mark`);

  const points = [...earlier, { at: lastVoteAt, participantCount, counts: optionCounts }];
  return spacedOut(points.map((point) => ({ ...point, at: point.at.toISOString() })));
}

async function chosenTogether({ db }: Context, topic: TopicRow): Promise<Insights['together']> {
  if (topic.type !== 'multi' || topic.participantCount < ballotsPerInsight) return null;
  const sets = await db.select().from(pickSets).where(eq(pickSets.topicId, topic.id));
  const holding = (...positions: number[]): number =>
    sum(
      sets
        .filter(({ picks }) => positions.every((position) => picks.includes(position)))
        .map(({ ballots }) => ballots),
    );
  const positions = topic.options.map((_, position) => position);
  return {
    participantCount: holding(),
    voteCount: sum(positions.map((position) => holding(position))),
    pairs: positions.map((first) => positions.map((second) => holding(first, second))),
  };
}

export async function readInsights(
  context: Context,
  topicId: string,
  viewer: Viewer,
): Promise<Insights> {
  const topic = await visibleTopic(context, topicId, viewer);
  const hasVoted = (await ballotOn(context, topicId, viewer)) !== null;
  if (!maySeeResults(statusOf(topic, context.clock.now()), hasVoted))
    throw new Refusal('results_hidden');
  return {
    history: await historyOf(context, topic),
    together: await chosenTogether(context, topic),
  };
}
