import { limits, refusalSchema, routes } from '@live-topic-voting/contract';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { send, topicInput } from '../support/api-client';
import {
  asCursor,
  edgeNumbers,
  edgeTimes,
  fuzzing,
  hostileValue,
  nearlyValid,
  oversizedValues,
} from '../support/arbitraries';
import { connectLive } from '../support/live-client';
import { liveALittle } from '../support/lively-community';
import { fieldValues } from '../support/schema-values';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const { moderator, author, reader, comment, mute, topic } = await liveALittle(server.url);
const pulse = await moderator.publishPulse({ pulseAt: server.timeIn(600) });
const [ranking] = await server.query('select id from rankings');
const { signupToken } = await server.guest.ok('POST /auth/verify', {
  email: 'newcomer@example.com',
  code: '000000',
});
const anyId = fc.constantFrom(topic.id, comment.id, pulse.id, mute.id, reader.user.id, ranking.id);
const anyTime = fc.oneof(
  fc.constantFrom(server.timeIn(-60), server.timeIn(60)),
  fc.constantFrom(...edgeTimes),
);
const anyNumber = fc.constantFrom(...edgeNumbers);

/** The shapes that real cursors have, with edge values in them, and then any shape. */
const cursor = fc
  .oneof(
    fc.tuple(anyTime, anyId),
    fc.tuple(fc.constant(ranking.id), anyNumber),
    fc.tuple(anyNumber, anyTime, anyId),
    fc.tuple(anyTime, fc.constantFrom('open', 'closed'), anyTime, anyId),
    fc.array(fc.oneof(anyId, anyTime, anyNumber, hostileValue), { maxLength: 4 }),
  )
  .map(asCursor);

const constants = (object) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, fc.constant(value)]));

/** By field name, where a value made from the schema would not get past validation or find anything. */
const likelyValues = {
  ...constants({ ...topicInput(), signupToken, email: 'fuzz@example.com', code: '000000' }),
  ...constants({ handle: 'fuzzer', birthYear: 2000, value: 'food', q: 'drink' }),
  timeZone: fc.constantFrom('UTC', 'Asia/Tokyo', 'Europe/Madrid'),
  id: fc.oneof(fc.constantFrom(topic.id, comment.id, pulse.id), anyId),
  topicId: fc.oneof(fc.constant(topic.id), anyId),
  targetId: fc.oneof(fc.constantFrom(topic.id, comment.id), anyId),
  userId: fc.oneof(fc.constant(reader.user.id), anyId),
  optionIds: fc.subarray(topic.options.map(({ id }) => id)),
  among: anyId,
  cursor: fc.option(cursor, { nil: undefined }),
};

const template = await moderator.ok('GET /moderation/pulse/template.csv');
/** A sound file, or one with something else in place of a part of it. */
const file = fc.oneof(
  fc.constant(template),
  fc
    .tuple(fc.nat(template.length), fc.nat(20), fc.oneof(anyTime, anyNumber, hostileValue))
    .map(
      ([at, length, other]) => template.slice(0, at) + String(other) + template.slice(at + length),
    ),
);

const fieldsOf = ({ input, upload }) => ({
  ...fieldValues(input, { byName: likelyValues, anyId, anyTime }),
  ...(upload && { file }),
});

/** A URL carries only well-formed text, and Node itself refuses one of more than 16 KB. */
function fitForUrl(name, input) {
  const inUrl = (field) =>
    /^(GET|DELETE)/.test(name) || routes[name].upload || name.includes(`:${field}`);
  const asText = (value) =>
    Buffer.from(
      (typeof value === 'object' ? JSON.stringify(value) : String(value)).slice(0, 1200),
    ).toString();
  return Object.fromEntries(
    Object.entries(input).map(([field, value]) => [
      field,
      inUrl(field) && value !== undefined ? asText(value) : value,
    ]),
  );
}

function expectOrderly({ status, body, text }) {
  expect(status, text).toBeLessThan(500);
  if (status >= 400) {
    expect(status).not.toBe(400);
    refusalSchema.parse(body);
    expect(Buffer.byteLength(text)).toBeLessThanOrEqual(limits.refusalBytes);
  }
}

// Those that take something away go last, so that the rest have something to act on.
const lateness = (name) =>
  [/^DELETE|close/, /reports|decisions|\/hide|\/suspend$/].findIndex((kind) => kind.test(name));
const endsSignIn = (name) => /^DELETE \/me$|signout/.test(name);
const names = Object.keys(routes).sort((a, b) => lateness(a) - lateness(b));

test.each(names)('%s answers any input in good order', async (name) => {
  const route = routes[name];
  const moderates = route.access === 'moderator' || route.access === 'owner';
  const newCaller = () => (moderates ? moderator : server.member());
  const fields = fieldsOf(route);
  let member = moderates || endsSignIn(name) ? await newCaller() : author;
  let pastValidation = 0;
  const [valid] = fc.sample(fc.record(fields), { seed: fuzzing.seed, numRuns: 1 });
  const oversized = Object.keys(fields).flatMap((field) =>
    oversizedValues.map((value) => [{ ...valid, [field]: value }]),
  );
  const randomRuns = Object.keys(fields).length > 0 ? fuzzing.numRuns : 3;

  await fc.assert(
    fc.asyncProperty(nearlyValid(fields), async (input) => {
      const sent = fitForUrl(name, input);
      const reply = await member.call(name, sent);
      expectOrderly(reply);
      if (route.input.safeParse(sent).success) {
        pastValidation += 1;
        if (reply.status < 300) route.output?.parse(reply.body);
      }
      // A caller who has voted, left or run out would only ever hear the same refusal.
      if ([401, 409, 429].includes(reply.status) && route.access !== 'public')
        member = await newCaller();
    }),
    { ...fuzzing, examples: oversized, numRuns: oversized.length + randomRuns },
  );
  expect(pastValidation, 'A required field needs a likely value').toBeGreaterThan(0);
});

test('requests that no client would send are answered in good order', async () => {
  const member = await server.member();
  const request = fc.record({
    route: fc.constantFrom(...names.filter((name) => !endsSignIn(name))),
    id: fc.constantFrom(topic.id, '%', '%00', '%ff', '%ud800', 'x'.repeat(3000)),
    query: fc.constantFrom(
      '',
      '?cursor=a&cursor=b',
      '?view[a]=1',
      '?q=%00',
      '?q=%e0%a4',
      '?__proto__=1',
    ),
    headers: fc.record(
      {
        'content-type': fc.constantFrom(
          'text/plain',
          'application/json; charset=utf-7',
          ';;',
          'multipart/form-data',
        ),
        'content-encoding': fc.constantFrom('gzip', 'br', 'identity', 'rot13'),
        authorization: fc.constantFrom('Bearer', 'Basic e30=', `Bearer ${'é'.repeat(2000)}`),
        'idempotency-key': fc.string({ size: 'large' }),
      },
      { requiredKeys: [] },
    ),
    body: fc.oneof(
      fc.json(),
      fc.string({ unit: 'binary' }),
      fc.constantFrom(
        '{"__proto__": {"id": 1}}',
        '['.repeat(20_000) + ']'.repeat(20_000),
        `${'{"a":'.repeat(9000)}1${'}'.repeat(9000)}`,
      ),
    ),
  });
  await fc.assert(
    fc.asyncProperty(request, async ({ route, id, query, headers, body }) => {
      const [method, path] = route.replace(/:\w+/, id).split(' ');
      const length = { 'content-length': Buffer.byteLength(body) };
      const all = { authorization: `Bearer ${member.token}`, ...length, ...headers };
      expectOrderly(await send(server.url + path + query, { method, headers: all, body }));
    }),
    { ...fuzzing, numRuns: fuzzing.numRuns * 10 },
  );
});

test('pages and files answer any path without a failure', async () => {
  const path = fc.tuple(
    fc.constantFrom('/t/', '/app/', '/app/_expo/', '/app/assets/', '/.well-known/', '/'),
    fc.oneof(
      anyId,
      fc.webSegment(),
      fc.constantFrom('%', '%00', '..%2f..%2fpackage.json', 'x'.repeat(3000)),
    ),
  );
  const headers = fc.constantFrom({}, { range: 'bytes=999999999-' }, { 'if-match': '"none"' });
  await fc.assert(
    fc.asyncProperty(path, headers, async (parts, headers) => {
      const { status, text } = await send(server.url + parts.join(''), { headers });
      expect(status).toBeLessThan(500);
      expect(text).not.toContain('"dependencies"');
    }),
    { ...fuzzing, numRuns: fuzzing.numRuns * 3 },
  );
});

test('a socket outlives any small message, and is never told of an internal error', async () => {
  const type = fc.constantFrom('subscribe', 'unsubscribe');
  const message = fc
    .oneof(
      nearlyValid({ type, topicId: anyId }).map((value) => JSON.stringify(value)),
      fc.json(),
      fc.string({ unit: 'binary' }),
      fc.uint8Array(),
    )
    .filter((data) => Buffer.byteLength(data) <= 1024);
  const member = await server.member();

  await fc.assert(
    fc.asyncProperty(
      fc.boolean(),
      fc.array(message, { maxLength: 10 }),
      async (isGuest, messages) => {
        const live = await connectLive(isGuest ? server.guest : member);
        for (const data of messages) live.socket.send(data);
        live.send({ type: 'ping' });
        await expect
          .poll(() => live.messages, { interval: 2 })
          .toContainEqual(expect.objectContaining({ type: 'pong' }));
        expect(live.messages.map(({ code }) => code)).not.toContain('internal');
        live.socket.close();
      },
    ),
    fuzzing,
  );
});
