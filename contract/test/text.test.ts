import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  cleanLine,
  cleanText,
  foldCase,
  foldForSearch,
  lineSchema,
  searchWords,
  textLength,
} from '../src';

const seeded = { seed: 2, numRuns: 2000 };
const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(..."aIıİißẞSΣσςᾳǰe\u0301\u0345 \t\n\r’'\uFE0F") }),
);

test('length counts what a reader sees as one character', () => {
  const characters = fc.constantFrom('a', 'e\u0301', '猫', '한', 'ب', '👨‍👩‍👧‍👦', '🇯🇵', '👍🏽', '1️⃣');
  const counts = fc.property(fc.array(characters, { maxLength: 40 }), (text) => {
    expect(textLength(cleanLine(text.join('')))).toBe(text.length);
  });
  fc.assert(counts, seeded);
});

test('text with nothing visible in it is empty', () => {
  expect(['\u200B\u200B', '\u3164', ' \u00A0\n', '\u202E'].map(textLength)).toEqual([0, 0, 0, 0]);
});

test('cleaning trims and composes, and a line holds no break', () => {
  expect(cleanText('  cafe\u0301\r\nbar ')).toBe('café\nbar');
  expect(cleanLine('tea \r\n\tor coffee')).toBe('tea or coffee');
});

test.each([cleanText, cleanLine, foldCase, foldForSearch])('%o settles in one pass', (clean) => {
  const settles = fc.property(anyText, (text) => {
    expect(clean(clean(text))).toBe(clean(text));
  });
  fc.assert(settles, seeded);
});

test('folding is blind to case and to how accents are encoded', () => {
  const folds = fc.property(anyText, (text) => {
    const composed = text.replaceAll('ı', '').normalize('NFC');
    const decomposed = composed.normalize('NFD');
    for (const variant of [decomposed, decomposed.toUpperCase(), decomposed.toLowerCase()])
      expect(foldCase(variant)).toBe(foldCase(composed));
  });
  fc.assert(folds, seeded);
});

test.each([
  ['CRÈME Brûlée', 'creme brulee'],
  ['Straße', 'strasse'],
  ['Smørrebrød', 'smorrebrod'],
  ['ＴＥＡ ｶﾞﾑ', 'tea ガム'],
  ['قَهْوَة', 'قهوة'],
])('search reads %s as %s', (text, folded) => {
  expect(foldForSearch(text)).toBe(folded);
});

test('a search is split at any kind of space', () => {
  expect(searchWords(' Thé\u3000パン\n100% ')).toEqual(['the', 'パン', '100%']);
  expect(searchWords(' ')).toEqual([]);
});

test('a field takes its limit in graphemes, and refuses what cannot be stored', () => {
  const accepts = (text) => lineSchema({ min: 1, max: 3 }, 'Too long').safeParse(text).success;
  expect(accepts('👨‍👩‍👧‍👦'.repeat(3))).toBe(true);
  const refused = ['abcd', ' ', 'a\0', '\uD83D', `a${'\u0301'.repeat(60)}`];
  expect(refused.filter(accepts)).toEqual([]);
});
