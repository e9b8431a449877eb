import { fieldMessages, languages, limits, sheetMessages } from '@live-topic-voting/contract';
import { writeXlsx } from 'hucre';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { send, topicInput } from '../support/api-client';
import { connectLive } from '../support/live-client';
import { days, outcome } from '../support/replies';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({ env: { MODERATOR_EMAILS: 'deputy@example.com' } });
afterAll(server.stop);
beforeEach(() => server.query('delete from topics'));
const [moderator, deputy, member] = [
  await server.moderator(),
  await server.member('deputy'),
  await server.member(),
];

const dayIn = (count) => server.timeIn(days(count)).slice(0, 10);
const header = 'date,time,question,option 1,option 2';
const row = (day, question = `The question of day ${day}?`) => `${dayIn(day)},,${question},Yes,No`;
const sheet = (...rows) => [header, ...rows].join('\n');
const daily = (count) => sheet(...Array.from({ length: count }, (_, day) => row(day + 2)));
const scheduled = () => moderator.all('GET /moderation/pulse');
const fieldsOf = async (reply) => (await reply).body.error.fields;

test('a dry run shows what an import then schedules, and stores nothing', async () => {
  const preview = await moderator.importPulse(daily(3), { timeZone: 'Asia/Tokyo', dryRun: true });
  expect([preview.status, await scheduled()]).toEqual([200, []]);

  const live = await connectLive(member);
  await live.subscribe(await member.publish());
  const { status, body } = await moderator.importPulse(daily(3), { timeZone: 'Asia/Tokyo' });
  const shown = ({ items }) => items.map(({ id, createdAt, options, ...rest }) => rest);
  expect([status, shown(body)]).toEqual([201, shown(preview.body)]);
  expect(body.items[0]).toMatchObject({
    row: 2,
    isPulse: true,
    pulseAt: `${dayIn(2)}T00:00:00.000Z`,
  });
  expect(body.items.map(({ row, alreadyScheduled, ...topic }) => topic)).toEqual(await scheduled());
  await expect.poll(() => live.messages).toContainEqual({ type: 'pulse' });

  expect((await member.ok('GET /pulse/next')).topic).toBeNull();
  await server.advance(days(2));
  const { topic } = await member.ok('GET /pulse/next');
  expect(await member.vote(topic, 0)).toMatchObject({ id: body.items[0].id, participantCount: 1 });
});

test('one bad row schedules none, and every problem is named by its row', async () => {
  const file = sheet(row(2), 'soon,,Short,Yes,No', '', row(-3), row(2), row(1200));
  for (const dryRun of [true, false]) {
    const reply = moderator.importPulse(file, { dryRun });
    expect(await outcome(reply)).toBe('422 invalid');
    expect(await fieldsOf(reply)).toEqual({
      3: `${sheetMessages.date}\n${fieldMessages.title}`,
      5: sheetMessages.passed,
      6: sheetMessages.repeatedRow,
      7: sheetMessages.tooFarAhead,
    });
  }
  expect(await scheduled()).toEqual([]);
});

test('the same file schedules nothing twice, from two moderators at once too', async () => {
  const replies = await Promise.all(
    [moderator, deputy, moderator].map((by) => by.importPulse(daily(5))),
  );
  expect(replies.map(({ status }) => status)).toEqual([201, 201, 201]);
  const added = replies.flatMap(({ body }) => body.items.filter((item) => !item.alreadyScheduled));
  expect([added.length, (await scheduled()).length]).toEqual([5, 5]);
});

test('a file that has grown adds only its new rows, whatever became of the others', async () => {
  await moderator.publishPulse({ title: 'Written by hand?', pulseAt: `${dayIn(20)}T09:00:00Z` });
  const [first, grown] = [daily(3), `${daily(4)}\n${row(20, 'WRITTEN BY HAND?')}`];
  const [, moved, reworded] = (await moderator.importPulse(first)).body.items;
  await moderator.ok('PUT /moderation/pulse/:id', {
    id: moved.id,
    pulseAt: server.timeIn(days(30)),
  });
  await moderator.ok('PUT /moderation/pulse/:id/question', { id: reworded.id, ...topicInput() });
  await server.advance(days(4));

  const { items } = (await deputy.importPulse(grown)).body;
  expect(items.map(({ alreadyScheduled }) => alreadyScheduled)).toEqual([
    true,
    true,
    true,
    false,
    true,
  ]);
  expect(await server.query('select id from topics')).toHaveLength(5);
});

test('a question whose time has just passed goes out at once, and only once', async () => {
  const [date, time] = server.timeIn(-90).slice(0, 16).split('T');
  const file = sheet(`${date},${time},Is it too late for this?,Yes,No`);
  await moderator.importPulse(file);
  await server.advance(5);
  await moderator.importPulse(file);
  const { topic, remaining } = await member.ok('GET /pulse/next');
  expect([remaining, Date.parse(topic.closesAt) - Date.parse(topic.opensAt)]).toEqual([
    1, 86_400_000,
  ]);
});

test('a workbook of 1,000 rows is imported whole', async () => {
  const rows = daily(limits.sheet.rows)
    .split('\n')
    .map((line) => line.split(','));
  const sheets = [
    { name: 'Notes', rows: [['See the next sheet']] },
    { name: 'Pulse', rows },
  ];
  const { body } = await moderator.importPulse(Buffer.from(await writeXlsx({ sheets })));
  expect(body.items).toHaveLength(1000);
  expect(await server.query('select id from topics')).toHaveLength(1000);
});

test('a file past 64 KB is read, and one past 1 MB is refused', async () => {
  const sized = (bytes) => daily(1).padEnd(bytes, ' ');
  expect(await outcome(moderator.importPulse(sized(limits.sheet.bytes)))).toBe('201');
  const tooLarge = moderator.importPulse(sized(limits.sheet.bytes + 1));
  expect(await outcome(tooLarge)).toBe('413 too_large');
  expect(await fieldsOf(tooLarge)).toEqual({ file: sheetMessages.tooLarge });
});

test('a workbook that would fill the memory is refused, and the next file is read', async () => {
  const cells = new Map([['9999,77', { value: 'Far away' }]]);
  const sheets = Array.from({ length: 40 }, (_, n) => ({ name: `Sheet ${n}`, rows: [], cells }));
  const reply = moderator.importPulse(Buffer.from(await writeXlsx({ sheets })));
  expect(await fieldsOf(reply)).toEqual({ file: sheetMessages.unpacksTooLarge });
  expect(await outcome(moderator.importPulse(daily(1)))).toBe('201');
});

test('times are in UTC unless a zone is named, and an unknown zone is refused', async () => {
  const { body } = await moderator.importPulse(daily(1), { timeZone: undefined });
  expect(body.items[0].pulseAt).toMatch(/T09:00:00.000Z$/);
  expect(await fieldsOf(moderator.importPulse(daily(1), { timeZone: 'Mars/Olympus' }))).toEqual({
    timeZone: sheetMessages.timeZone,
  });
});

test.each(languages)('the template in %s imports as it is', async (language) => {
  const file = await moderator.ok('GET /moderation/pulse/template.csv', { language });
  expect((await moderator.importPulse(file)).body.items).toMatchObject([
    { pulseAt: `${dayIn(1)}T09:00:00.000Z`, categoryId: 'life' },
    { type: 'single' },
    { categoryId: 'food', maxChoices: 2 },
  ]);
});

test('OpenAPI describes the file that goes in and the CSV that comes out', async () => {
  const { paths } = (await send(`${server.url}/openapi.json`)).body;
  expect(paths['/moderation/pulse/import'].post).toMatchObject({
    parameters: [{ name: 'timeZone', in: 'query' }, { name: 'dryRun' }, {}],
    requestBody: { content: { 'application/octet-stream': {} } },
    responses: { 200: {}, 201: {} },
  });
  expect(paths['/topics/{id}/results.csv'].get.responses[200].content).toHaveProperty(['text/csv']);
});

test('a question is reworded until its time, which it keeps', async () => {
  const { id, pulseAt } = await moderator.publishPulse({ pulseAt: server.timeIn(60) });
  const wording = {
    title: 'Cats, dogs or both?',
    options: ['Cats', 'Dogs'],
    type: 'multi' as const,
  };
  const reword = () =>
    deputy.call('PUT /moderation/pulse/:id/question', {
      id,
      ...topicInput({ ...wording, durationMinutes: 120 }),
    });
  const { body } = await reword();
  expect(body).toMatchObject({ id, pulseAt, title: wording.title, maxChoices: 2 });
  expect(Date.parse(body.closesAt) - Date.parse(pulseAt)).toBe(7_200_000);

  await server.advance(60);
  expect(await outcome(reword())).toBe('409 pulse_published');
  expect((await member.vote(body, 1)).options).toMatchObject([
    { label: 'Cats', voteCount: 0 },
    { label: 'Dogs', voteCount: 1 },
  ]);
  const ordinary = { id: (await member.publish()).id, ...topicInput() };
  expect(await outcome(moderator.call('PUT /moderation/pulse/:id/question', ordinary))).toBe(
    '404 not_found',
  );
});
