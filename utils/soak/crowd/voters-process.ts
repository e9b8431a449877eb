// Ordinary voters, in a process of their own so that the work of making a disturbance is not timed.
import { on } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '~/lib/clock';
import { quantile } from '../../bench/report/finding';
import type { Community } from '../community';
import { Election } from '../election';
import { votesPerSecond, type Turnout } from './voters';

const messages = on(process, 'message');
const nextMessage = async (): Promise<unknown> => ((await messages.next()).value as unknown[])[0];

const { url, community } = (await nextMessage()) as { url: string; community: Community };
const election = new Election(community);

/** Votes leave on a timetable and are timed from it, so a stalled server cannot hide its delay. */
async function voteUntil(end: Promise<unknown>): Promise<Turnout> {
  const ended = end.then(() => true);
  const votes: Promise<{ counted: boolean; ms: number }>[] = [];
  const began = performance.now();
  for (;;) {
    const dueAt = began + (votes.length * SECOND) / votesPerSecond;
    if (await Promise.race([ended, sleep(Math.max(0, dueAt - performance.now()), false)])) break;
    votes.push(
      election
        .castNext(url)
        .then((answer) => ({ counted: answer === 201, ms: performance.now() - dueAt })),
    );
  }
  const answers = await Promise.all(votes);
  const delays = answers.map(({ ms }) => ms);
  return {
    votes: answers.length,
    refused: answers.filter(({ counted }) => !counted).length,
    p99Ms: quantile(delays, 0.99),
  };
}

process.once('disconnect', () => process.exit());
process.send?.('ready');
for (;;) {
  await nextMessage();
  const turnout = await voteUntil(nextMessage());
  process.send?.(turnout);
}
