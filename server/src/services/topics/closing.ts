// The SQL twins of `statusOf`.
import { sql, type SQL } from 'drizzle-orm';
import { topics } from '~/lib/db/schema';

/** Open at `asOf`. A topic that was closed early is never open because the clock has stepped back. */
export function isOpen(now: Date | SQL, asOf = now): SQL {
  return sql`(${topics.closesAt} > ${asOf} and not (${topics.closedEarly} and ${topics.closesAt} > ${now}))`;
}

export function isClosed(now: Date, asOf = now): SQL {
  return sql`(not ${isOpen(now, asOf)})`;
}
