import { afterAll, expect, test } from 'vitest';
import { idsOf, outcome, outcomes, times } from '../support/replies';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const keyword = (value) => ({ kind: 'keyword', value });

test('a mute hides a topic from Home at once, until it is removed', async () => {
  const member = await server.member();
  const topic = await member.publish({ title: 'Best pizza topping?' });
  const mute = await member.ok('POST /mutes', keyword(' pizza '));
  expect(await member.all('GET /mutes')).toMatchObject([{ id: mute.id, value: 'pizza' }]);
  expect(await member.all('GET /topics')).toEqual([]);
  expect((await member.read(topic)).id).toBe(topic.id);
  await member.ok('DELETE /mutes/:id', mute);
  expect(idsOf(await member.all('GET /topics'))).toEqual([topic.id]);
});

test('muting a keyword again, in any case, returns the first', async () => {
  const member = await server.member();
  const first = await member.ok('POST /mutes', keyword('Straße'));
  expect(await member.ok('POST /mutes', keyword('STRASSE'))).toEqual(first);
});

test('a blank or long keyword and an unknown category are refused', async () => {
  const member = await server.member();
  for (const mute of [keyword(' '), keyword('x'.repeat(41)), { kind: 'category', value: 'gossip' }])
    expect(await outcome(member.call('POST /mutes', mute))).toBe('422 invalid');
});

test('a member has at most 100 mutes, even under a race', async () => {
  const member = await server.member();
  for (let n = 0; n < 60; n += 1) await member.ok('POST /mutes', keyword(`early${n}`));
  const answers = await outcomes(times(43, (n) => member.call('POST /mutes', keyword(`w${n}`))));
  expect(answers.slice(39)).toEqual(['201', ...times(3, () => '422 too_many_mutes')]);
  expect(await member.all('GET /mutes')).toHaveLength(100);
});
