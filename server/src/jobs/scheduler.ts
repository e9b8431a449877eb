import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '~/lib/clock';
import type { Context } from '~/lib/context';
import type { Database } from '~/lib/db/database';
import { removeDeletedAccounts } from '~/services/accounts/deletion';
import { purgeActivity } from '~/services/activity/purge-activity';
import { purgeScoreChanges } from '~/services/comments/top-order';
import { finishSweeps } from '~/services/moderation/sweep';
import { purgeExpired } from './purge-expired';
import { maintainEmbedded } from './maintain-embedded';

type Job = (context: Context) => Promise<void>;

/** Each does whatever is due by the clock, so a missed run or two processes at once do no harm. */
export const dueWork: Job[] = [
  finishSweeps,
  removeDeletedAccounts,
  purgeExpired,
  purgeActivity,
  purgeScoreChanges,
];

/** Runs the jobs now, and again after each wait. Returns how to stop. */
export function startJobs(
  context: Context,
  database: Database,
  everyMs = MINUTE,
): () => Promise<void> {
  const maintain: Job = () => maintainEmbedded(database);
  const jobs = database.embedded ? [...dueWork, maintain] : dueWork;
  const runAll = async (): Promise<void> => {
    for (const job of jobs) {
      await job(context).catch((err: unknown) =>
        context.log.error({ err, job: job.name }, 'A job failed'),
      );
    }
  };
  const stopping = new AbortController();
  const repeat = async (): Promise<void> => {
    while (!stopping.signal.aborted) {
      await runAll();
      // A timer, because a schedule by the time of day would pause when the clock steps back.
      await sleep(everyMs, undefined, stopping).catch(() => undefined);
    }
  };
  const running = repeat();
  return () => {
    stopping.abort();
    return running;
  };
}
