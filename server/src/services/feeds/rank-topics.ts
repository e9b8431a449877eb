import { sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { DAY, MINUTE, shifted } from '~/lib/clock';
import { topics, votes, type rankings } from '~/lib/db/schema';
import { isOpen } from '../topics/closing';
import { visibleToGuests } from '../topics/visibility';
import { oldestOpenAt } from './open-at';

export type RankedView = (typeof rankings.$inferSelect)['view'];

interface Formula {
  windowMs: number;
  openOnly?: boolean;
  score: (ballots: SQL, now: Date) => SQL;
}

const formulas: Record<RankedView, Formula> = {
  live: {
    windowMs: 15 * MINUTE,
    openOnly: true,
    score: (ballots) => ballots,
  },
  trend: {
    windowMs: DAY,
    score: (ballots, now) => {
      const ageInHours = sql`greatest(date_part('epoch', ${now}::timestamptz - ${topics.createdAt}), 0) / 3600`;
      return sql`${ballots} / power(${ageInHours} + 2, 1.5::float8)`;
    },
  },
  popular: { windowMs: 30 * DAY, score: (ballots) => ballots },
};

const windowStart = (view: RankedView, rankedAt: Date): Date =>
  shifted(rankedAt, -formulas[view].windowMs);

/** A topic's ballots up to a time. None is scanned: the next one records how many came before it. */
function ballotsUntil(time: Date): SQL {
  return sql`case
    when ${topics.opensAt} > ${time} then 0
    when ${topics.lastVoteAt} <= ${time} then ${topics.participantCount}
    else (
      select ${votes.ballotsBefore} from ${votes}
      where ${votes.topicId} = ${topics.id} and ${votes.createdAt} > ${time}
      order by ${votes.createdAt}, ${votes.ballotsBefore} limit 1) end`;
}

function scoreOf(view: RankedView, rankedAt: Date, ballots: SQL | AnyColumn): SQL {
  const inWindow = sql`(${ballots} - ${ballotsUntil(windowStart(view, rankedAt))})`;
  return formulas[view].score(inWindow, rankedAt);
}

/** The score that a topic had when a ranking was made, whatever it has gained since. */
export function scoreAsOf(view: RankedView, rankedAt: Date): SQL {
  return sql`(${scoreOf(view, rankedAt, ballotsUntil(rankedAt))})::float8`;
}

/** The topics of a ranking that its view still lists at `now`. */
export function inView(view: RankedView, rankedAt: Date, now = rankedAt): SQL {
  const start = windowStart(view, rankedAt);
  // A topic that closed before the window has no ballot in it, so the index leaves out history.
  const listed = formulas[view].openOnly ? isOpen(now) : sql`${topics.closesAt} > ${start}`;
  return sql`(${visibleToGuests} and ${listed} and ${topics.lastVoteAt} > ${start})`;
}

/** No topic of a ranking was created before this. */
export const oldestInView = (view: RankedView, rankedAt: Date): Date =>
  oldestOpenAt(windowStart(view, rankedAt));

export const notAmong = (ids: string[]): SQL =>
  sql`${topics.id} not in (select unnest(${sql.param(ids)}::uuid[]))`;

/** An array of the view's best `depth` topic ids, among those that `also` admits. */
export function rankedIds(view: RankedView, now: Date, depth: number, also: SQL = sql`true`): SQL {
  return sql`array(
    select ${topics.id} from ${topics}
    where ${inView(view, now)} and ${also}
    order by ${scoreOf(view, now, topics.participantCount)} desc, ${topics.id} desc
    limit ${depth})`;
}
