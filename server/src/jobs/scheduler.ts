import { schedule } from 'node-cron';
import type { Context } from '~/lib/context';
import { removeDeletedAccounts } from '~/services/accounts/deletion';
import { purgeActivity } from '~/services/activity/purge-activity';
import { purgeScoreChanges } from '~/services/comments/top-order';
import { purgeExpired } from './purge-expired';
import { maintainEmbedded } from './maintain-embedded';

type Job = (context: Context) => Promise<void>;

/** Each does whatever is due by the clock, so a missed run or two processes at once do no harm. */
export const dueWork: Job[] = [
  removeDeletedAccounts,
  purgeExpired,
  purgeActivity,
  purgeScoreChanges,
];

/** Runs the jobs now and every minute. Returns how to stop. */
export function startJobs(
  context: Context,
  { embedded }: { embedded: boolean },
): () => Promise<void> {
  const jobs = embedded ? [...dueWork, maintainEmbedded] : dueWork;
  const runAll = async (): Promise<void> => {
    for (const job of jobs) {
      await job(context).catch((err: unknown) =>
        context.log.error({ err, job: job.name }, 'A job failed'),
      );
    }
  };
  let running = runAll();
  const task = schedule('* * * * *', () => (running = running.then(runAll)), {
    noOverlap: true,
    suppressMissedWarning: true,
  });
  return async () => {
    await task.destroy();
    await running;
  };
}
