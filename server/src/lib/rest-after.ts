import { setTimeout as sleep } from 'node:timers/promises';

const longestRestMs = 100;

/**
 * Waits `times` as long as has passed since `began`. A vote goes to the database three times, and
 * without a rest between batches of other work it would wait behind one each time.
 */
export function restAfter(began: number, times: number): Promise<void> {
  return sleep(Math.min(times * (performance.now() - began), longestRestMs));
}
