import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { days, idsOf, times } from '../support/replies';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const drafts = {
  dessert: { title: 'Is Crème Brûlée overrated?', description: 'Asked in der Straße' },
  japanese: { title: '朝ごはんはパンとご飯のどちらですか', options: ['パン', '納豆'] },
  arabic: { title: 'أيهما أفضل في الصباح؟', format: 'battle', options: ['الشاي', 'القَهْوَة'] },
  percent: { title: 'Is 100% cocoa too much?' },
  code: { title: 'Do you write snake_case?', description: 'Or C:\\Paths' },
  quoted: { title: 'Is “Mum’s best” a real recipe?', options: ['Yes', 'Never'] },
};
const reader = await server.member();
const topics = await server.publishAll([...Object.values(drafts), { title: 'Crème, not joined' }]);
const names = new Map(Object.keys(drafts).map((name, n) => [topics[n].id, name]));
await Promise.all(topics.slice(0, -1).map((topic) => reader.vote(topic, 0)));

test.each([
  ['CREME brulee', ['dessert']],
  ['overrated crème', ['dessert']],
  ['errat', ['dessert']],
  ['strasse', ['dessert']],
  ['ご飯', ['japanese']],
  ['豆', ['japanese']],
  ['ﾊﾟﾝ', ['japanese']],
  ['الصباح', ['arabic']],
  ['قهوة', ['arabic']],
  ['%', ['percent']],
  ['_', ['code']],
  ['\\', ['code']],
  ['"mum\'s best"', ['quoted']],
  ['never', ['quoted']],
  ['c_coa', []],
  ["' or '1'='1", []],
  ['cocoa recipe', []],
])('searching for %s finds %j', async (q, expected) => {
  const found = await reader.all('GET /archive', { q });
  expect(idsOf(found).map((id) => names.get(id))).toEqual(expected);
});

test('paging repeats no row and drops none while votes and saves arrive', async () => {
  const member = await server.member();
  const draft = (n) => ({
    title: `${n % 4 === 0 ? 'Pasta' : 'Pizza'} question ${n}?`,
    durationMinutes: days(20 + (n % 5)),
  });
  const pool = await server.publishAll(times(220, draft));
  // In concurrent bursts, so that many rows share a time.
  for (const wait of [9, 1]) {
    await Promise.all(
      pool.splice(0, 30).flatMap((topic) => [member.vote(topic, 0), member.save(topic)]),
    );
    await Promise.all(pool.splice(0, 30).map(member.save));
    await server.advance(days(wait));
  }

  const query = fc
    .tuple(
      fc.constantFrom(
        { segment: 'joined' },
        { segment: 'saved' },
        { segment: 'saved', filter: 'unvoted' },
      ),
      fc.record({
        range: fc.constantFrom('7', '30', 'all'),
        q: fc.constantFrom('', 'PIZZ', 'question', 'pasta', '1'),
      }),
    )
    .map(([list, narrowing]) => ({ ...list, ...narrowing }));
  const arrivals = fc.infiniteStream(
    fc.record({ topic: fc.nat(pool.length - 1), votes: fc.boolean() }),
  );

  const pagesHoldStill = fc.asyncProperty(query, arrivals, async (asked, arriving) => {
    let owed = idsOf(await member.all('GET /archive', asked));
    const seen = [];
    let cursor;
    do {
      const page = await member.ok('GET /archive', { ...asked, cursor });
      seen.push(...idsOf(page.items));
      cursor = page.nextCursor;
      for (const { topic, votes } of times(2, () => arriving.next().value)) {
        await (votes ? member.tryVote(pool[topic], 0) : member.save(pool[topic]));
        // A vote rightly takes its topic out of "Not voted yet".
        if (votes && asked.filter) owed = owed.filter((id) => id !== pool[topic].id);
      }
    } while (cursor);
    expect(new Set(seen).size).toBe(seen.length);
    expect(seen.filter((id) => owed.includes(id))).toEqual(owed);
  });
  await fc.assert(pagesHoldStill, { seed: 6, numRuns: 30, endOnFailure: true });
});
