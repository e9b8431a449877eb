import { limits, type Usage } from '@live-topic-voting/contract';
import { sql, type SQL } from 'drizzle-orm';
import pLimit from 'p-limit';
import { Temporal } from 'temporal-polyfill';
import { MINUTE } from '~/lib/clock';
import { perServer, type Context } from '~/lib/context';
import { only } from '~/lib/db/database';

export const membersPerSlice = 200;
/** Past this many members, a count is reused for a while. */
const largeCommunity = 5000;
const keptMs = 5 * MINUTE;

type Slice = {
  last: string | null;
  members: number;
  /** `day` counts from 1. */
  counts: { figure: 'voters' | 'topics' | 'comments'; day: number; count: number }[];
};

/**
 * Counts the next few members' doings along the indexes that list each one's own. Slices add up,
 * since no member is in two, so ballots need no index by time, which every vote would pay for.
 */
function sliceAfter(last: string | null, dayStarts: string[]): SQL {
  const day = sql`width_bucket(created_at, ${sql.param(dayStarts)}::timestamptz[]) as day`;
  const recent = sql`created_at >= ${dayStarts[0]}`;
  return sql`
    with slice as (
      select id, deletion_requested_at from users ${last ? sql`where id > ${last}` : sql``}
      order by id limit ${membersPerSlice}
    ), counts as (
      select figure, day, count(*)::int from slice, lateral (
        select distinct 'voters' as figure, ${day} from votes
        where user_id = slice.id and is_pulse in (false, true) and ${recent}
        union all
        select 'topics', ${day} from topics where author_id = slice.id and not is_pulse and ${recent}
        union all
        select 'comments', ${day} from comments where author_id = slice.id and ${recent}
        offset 0
      ) as doings group by figure, day
    )
    select (select id from slice order by id desc limit 1) as last,
      (select count(*)::int from slice where deletion_requested_at is null) as members,
      (select coalesce(json_agg(counts), '[]') from counts) as counts`;
}

async function countUsage({ db, clock }: Context, timeZone: string): Promise<Usage> {
  const countedAt = clock.now().toISOString();
  const today = Temporal.Instant.from(countedAt).toZonedDateTimeISO(timeZone).toPlainDate();
  const dates = Array.from({ length: limits.usageDays }, (_, place) =>
    today.subtract({ days: limits.usageDays - 1 - place }),
  );
  const dayStarts = dates.map((date) => date.toZonedDateTime(timeZone).toInstant().toString());
  const days = dates.map((date) => ({ date: date.toString(), voters: 0, topics: 0, comments: 0 }));

  let members = 0;
  let last: string | null = null;
  do {
    const slice: Slice = only((await db.execute<Slice>(sliceAfter(last, dayStarts))).rows);
    for (const { figure, day, count } of slice.counts) {
      const figures = days[day - 1];
      if (figures) figures[figure] += count;
    }
    members += slice.members;
    last = slice.last;
  } while (last);
  return { members, days, countedAt };
}

const countsOf = perServer(() => ({
  /** However many moderators look at once, a vote waits behind one slice at most. */
  oneAtATime: pLimit(1),
  kept: undefined as { timeZone: string; until: number; usage: Usage } | undefined,
}));

export function readUsage(context: Context, timeZone: string): Promise<Usage> {
  const counts = countsOf(context);
  return counts.oneAtATime(async () => {
    const { kept } = counts;
    if (kept?.timeZone === timeZone && performance.now() < kept.until) return kept.usage;
    const usage = await countUsage(context, timeZone);
    if (usage.members > largeCommunity)
      counts.kept = { timeZone, usage, until: performance.now() + keptMs };
    return usage;
  });
}
