import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { startJobs } from '~/jobs/scheduler';
import { DAY, HOUR } from '~/lib/clock';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const { context } = server;
const storeExpired = () =>
  server.query("insert into tickets values ('old', $1)", [server.timeIn(-1)]);
const stored = () => server.query('select digest from tickets');

test('the jobs repeat, after one has failed and after the clock steps back', async () => {
  const log = { error: vi.fn() };
  const now = vi.fn(context.clock.now).mockImplementationOnce(() => {
    throw new Error('A fault in one job');
  });
  onTestFinished(startJobs({ ...context, log, clock: { now } }, { embedded: false }, 10));
  for (let round = 0; round < 3; round += 1) {
    context.clock.offsetMs -= HOUR;
    await storeExpired();
    await expect.poll(stored).toEqual([]);
  }
  expect(log.error).toHaveBeenCalledTimes(1);
});

test('they run at the start, and a stop does not wait for their next turn', async () => {
  await storeExpired();
  const stop = startJobs(context, { embedded: false }, DAY);
  await expect.poll(stored).toEqual([]);
  await stop();
});
