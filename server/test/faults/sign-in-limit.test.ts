import { afterAll, afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { realSignInPolicy } from '~/services/accounts/sessions';
import { startTestServer } from '../support/test-server';

const allowance = 300;
const parts = { signInPolicy: realSignInPolicy };
const server = await startTestServer({ parts });
afterAll(server.stop);

// Held still, so that a slow machine cannot outlast the minute.
beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => void vi.useRealTimers());

/** A wrong code, from loopback, with the header that a proxy would add. */
const attempt = ({ guest }, forwardedFor) =>
  guest.call(
    'POST /auth/verify',
    { email: 'ada@example.com', code: '123456' },
    { 'x-forwarded-for': forwardedFor },
  );
const statusOf = async (...call) => (await attempt(...call)).status;

async function useAllowance(target, addressOf) {
  const statuses = new Set();
  for (let used = 0; used < allowance; used += 1)
    statuses.add(await statusOf(target, addressOf(used)));
  expect(statuses).toEqual(new Set([401]));
}

test('behind a proxy each client has its own allowance, and cannot forge another', async () => {
  await useAllowance(server, () => '203.0.113.1');
  const refused = await attempt(server, '203.0.113.1');
  expect([refused.status, refused.headers['retry-after']]).toEqual([429, '60']);

  expect(await statusOf(server, '198.51.100.9, 203.0.113.1')).toBe(429);
  expect(await statusOf(server, '::ffff:203.0.113.1')).toBe(429);
  expect(await statusOf(server, '203.0.113.2')).toBe(401);
  const reading = await server.guest.call('GET /topics', {}, { 'x-forwarded-for': '203.0.113.1' });
  expect(reading.status).toBe(200);

  vi.setSystemTime(Date.now() + 61_000);
  expect(await statusOf(server, '203.0.113.1')).toBe(401);
});

test('the addresses of one IPv6 customer share an allowance', async () => {
  await useAllowance(server, (used) => `2001:db8:0:${(used % 256).toString(16)}::${used}`);
  expect(await statusOf(server, '2001:0DB8:0000:00ff:1:2:3:4')).toBe(429);
  expect(await statusOf(server, '2001:db8:0:100::1')).toBe(401);
});

test('the header is ignored unless it comes from a trusted proxy', async () => {
  const direct = await startTestServer({ parts, env: { TRUST_PROXY: '127.0.0.2' } });
  onTestFinished(direct.stop);
  await useAllowance(direct, (used) => `203.0.113.${used % 250}`);
  expect(await statusOf(direct, '198.51.100.9')).toBe(429);
});
