import fc from 'fast-check';
import { expect, test } from 'vitest';
import { muteFilter } from '../src';
import { scotland, wales } from './any-text';
// Model-labelled examples.
import cases from './cases/mutes.json';

const hides = (value: string, text: string) =>
  muteFilter([{ kind: 'keyword', value }]).hidesText(text);

const seeded = { seed: 3, numRuns: 2000 };
const word = fc.string({ unit: fc.constantFrom(...'abéЖ7'), minLength: 1, maxLength: 3 });

test.each(cases)('$keyword in $text: $why', ({ keyword, text, hidden }) => {
  expect(hides(keyword, text)).toBe(hidden);
});

test.each([
  ['pizza', 'Best piz\u00ADza?', true],
  ['pizza', 'Best p\u200Diz\u202Ez\u034Fa?', true],
  ['NHK', 'ＮＨＫの朝ドラ', true],
  ['ｐｉｚｚａ', 'Best 𝐩𝐢𝐳𝐳𝐚?', true],
  ['ガム', 'ｶﾞﾑが好き', true],
  ['ice cream', 'Best ice \u200B\u2800cream?', true],
  ['pizza', 'Is Pizza™ or pizza´s crust best?', true],
  ['میروم', 'من می\u200Cروم', true],
  [scotland, `Come on ${scotland}`, true],
  [scotland, `Come on ${wales}`, false],
  ['art', 'Best p\u00ADart\u00ADy snack?', false],
  ['\u200B', 'Tea\u200B or coffee?', false],
])('%s in %s is %s', (keyword, text, hidden) => {
  expect(hides(keyword, text)).toBe(hidden);
});

test('a keyword hides exactly the texts that hold it as a word', () => {
  const gap = fc.constantFrom(' ', ', ', '-', '\n', '/', '猫', 'ー', 'ｶﾞ', '는', 'ก', '🍕');
  const matchesWords = fc.property(word, fc.array(fc.tuple(word, gap)), (keyword, parts) => {
    const holdsIt = parts.some(([part]) => part === keyword);
    expect(hides(keyword.toUpperCase(), parts.flat().join(''))).toBe(holdsIt);
  });
  fc.assert(matchesWords, seeded);
});

test('any keyword is literal text, and finds itself between spaces', () => {
  const keyword = fc.string({ unit: 'grapheme' }).filter((text) => /[\p{L}\p{P}\p{S}]/u.test(text));
  const findsItself = fc.property(keyword, (text) => hides(text, `Is ${text} any good?`));
  fc.assert(findsItself, seeded);
  expect(hides('.*', 'Tea or coffee')).toBe(false);
});

test('a topic is hidden by its category, title or description, but not across them', () => {
  const { hidesTopic } = muteFilter([
    { kind: 'category', value: 'sports' },
    { kind: 'keyword', value: 'ice cream' },
  ]);
  const topic = { categoryId: 'food', title: 'Sports drinks with ice', description: 'Cream too' };
  expect(hidesTopic(topic)).toBe(false);
  expect(hidesTopic({ ...topic, categoryId: 'sports' })).toBe(true);
  expect(hidesTopic({ ...topic, title: 'Best ice cream?', description: null })).toBe(true);
  expect(hidesTopic({ ...topic, description: 'Or ice cream' })).toBe(true);
});
