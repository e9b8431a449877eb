import { sql, type SQL } from 'drizzle-orm';
import { DAY, MINUTE, shifted } from '~/lib/clock';
import { topics, votes, type rankings } from '~/lib/db/schema';
import { visibleToGuests } from '../topics/visibility';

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

/** No ballot is scanned: the window's first one records how many came before it. */
function ballotsSince(start: Date): SQL {
  const before = sql`(
    select ${votes.ballotsBefore} from ${votes}
    where ${votes.topicId} = ${topics.id} and ${votes.createdAt} > ${start}
    order by ${votes.createdAt}, ${votes.ballotsBefore} limit 1)`;
  return sql`(${topics.participantCount} - case when ${topics.opensAt} > ${start} then 0 else ${before} end)`;
}

/** An array of the view's best `depth` topic ids, among those that `also` admits. */
export function rankedIds(view: RankedView, now: Date, depth: number, also: SQL = sql`true`): SQL {
  const { windowMs, openOnly, score } = formulas[view];
  const start = shifted(now, -windowMs);
  // A topic that closed before the window has no ballot in it, so the index leaves out history.
  const closesAfter = openOnly ? now : start;
  return sql`array(
    select ${topics.id} from ${topics}
    where ${visibleToGuests} and ${topics.closesAt} > ${closesAfter} and ${topics.lastVoteAt} > ${start} and ${also}
    order by ${score(ballotsSince(start), now)} desc, ${topics.id} desc
    limit ${depth})`;
}
