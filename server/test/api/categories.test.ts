import { limits, starterCategories } from '@live-topic-voting/contract';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { topicInput } from '../support/api-client';
import { days, idsOf, outcome, outcomes, times } from '../support/replies';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);
const owner = await server.moderator();
beforeEach(() => server.query('delete from categories'));

const add = (name) => owner.call('POST /moderation/categories', { name });
const change = (categoryId, asked) =>
  owner.call('PUT /moderation/categories/:categoryId', { categoryId, ...asked });
const list = (query = {}) => server.guest.all('GET /categories', query);
const tomorrow = () => server.timeIn(days(2)).slice(0, 10);

test('a new category serves topics, Home’s filter, interests and mutes', async () => {
  const { body: clubs } = await add('  Clubs ');
  expect(await list()).toEqual([...starterCategories, { id: clubs.id, name: 'Clubs' }]);

  const member = await server.member();
  const topic = await member.publish({ categoryId: clubs.id });
  const home = () => member.all('GET /topics', { view: 'new', category: clubs.id });
  expect(idsOf(await home())).toEqual([topic.id]);
  await member.ok('PUT /settings', { interests: [clubs.id] });
  await member.ok('POST /mutes', { kind: 'category', value: clubs.id });
  expect(await home()).toEqual([]);

  const unknown = [
    member.call('POST /topics', topicInput({ categoryId: 'nothing' })),
    member.call('PUT /settings', { interests: ['food', 'nothing'] }),
    member.call('POST /mutes', { kind: 'category', value: 'nothing' }),
  ];
  expect(await outcomes(unknown)).toEqual(times(3, () => '422 invalid'));
});

test('renaming and moving keep the ids, and a repeat changes nothing', async () => {
  await change('music', { name: 'Choir', position: 0 });
  await change('food', { position: 3 });
  const { body } = await change('food', { position: 3 });
  expect(body.items).toEqual(await list());
  expect(idsOf(body.items).slice(0, 5)).toEqual(['music', 'life', 'school', 'food', 'tech']);
  expect(body.items[0]).toEqual({ id: 'music', name: 'Choir' });
  expect(await outcome(change('nothing', { position: 0 }))).toBe('404 not_found');
});

test('a retired one keeps its topics, takes no new ones and can be brought back', async () => {
  const member = await server.member();
  const retry = () => member.ok('POST /topics', topicInput(), { 'idempotency-key': 'once' });
  const topic = await retry();
  const pulseAt = server.timeIn(days(3));
  const kept = await owner.publishPulse({ pulseAt });
  const other = await owner.publishPulse({ pulseAt, categoryId: 'games' });
  await change('food', { retired: true });

  expect(idsOf(await list())).not.toContain('food');
  expect((await list({ retired: 'true' })).at(-1)).toEqual({
    ...starterCategories[0],
    retired: true,
  });
  const filtered = await member.all('GET /topics', { view: 'new', category: 'food' });
  expect(idsOf(filtered)).toContain(topic.id);
  expect((await retry()).id).toBe(topic.id);
  await member.ok('POST /mutes', { kind: 'category', value: 'food' });

  const reword = ({ id }) =>
    owner.call('PUT /moderation/pulse/:id/question', { ...topicInput(), id });
  expect(await outcome(reword(kept))).toBe('200');
  expect(await outcome(reword(other))).toBe('422 invalid');
  expect(await outcome(member.call('POST /topics', topicInput()))).toBe('422 invalid');
  expect(await outcome(owner.call('POST /moderation/pulse', topicInput()))).toBe('422 invalid');

  await change('food', { retired: false });
  expect((await member.publish()).categoryId).toBe('food');
});

test('the import knows the community’s own categories, and its template still imports', async () => {
  const [{ body: plus }, { body: sharp }] = [await add('C++'), await add('C#')];
  const { body: formula } = await add('=1+1');
  await change(formula.id, { position: 0 });
  await change('life', { retired: true });
  const dryRun = (file) => owner.importPulse(file, { dryRun: 'true' });
  const fileOf = (...names) =>
    [
      'date,question,option 1,option 2,category',
      ...names.map((name, n) => `${tomorrow()},Is question ${n} good?,Yes,No,${name}`),
    ].join('\n');

  const { items } = (await dryRun(fileOf('c++', 'C#', 'Música', ''))).body;
  expect(items.map(({ categoryId }) => categoryId)).toEqual([
    plus.id,
    sharp.id,
    'music',
    formula.id,
  ]);
  expect(await outcome(dryRun(fileOf('Everyday life')))).toBe('422 invalid');
  expect(await outcome(dryRun(await owner.ok('GET /moderation/pulse/template.csv')))).toBe('200');
});

test('names differ, one category stays, and the limit holds, also when changes race', async () => {
  expect(await outcomes([add('Clubs'), add('CLUBS')])).toEqual(['201', '409 category_taken']);
  expect(await outcome(change('food', { name: 'music' }))).toBe('409 category_taken');

  const retired = await outcomes((await list()).map(({ id }) => change(id, { retired: true })));
  expect(retired).toEqual([...times(12, () => '200'), '409 last_category']);

  for (let count = 13; count < limits.categories - 1; count++) await add(`Club ${count}`);
  expect(await outcomes([add('Last'), add('Later')])).toEqual(['201', '422 too_many_categories']);
  const interests = idsOf(await list({ retired: 'true' }));
  await owner.ok('PUT /settings', { interests });
  await owner.ok('GET /topics', { view: 'new', category: interests.join() });
});
