import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldCase, foldForSearch, foldKeyword, foldOption, searchWords } from '../src';
import { anyText, invisibles, scotland, seeded, wales } from './any-text';

const folds = [foldCase, foldOption, foldKeyword, foldForSearch];

test.each(folds)('%o settles in one pass', (fold) => {
  const settles = fc.property(anyText, (text) => {
    expect(fold(fold(text))).toBe(fold(text));
  });
  fc.assert(settles, seeded);
});

test('folding is blind to case and to how accents are encoded', () => {
  const isBlind = fc.property(anyText, (text) => {
    const composed = text.replaceAll('ı', '').normalize('NFC');
    const decomposed = composed.normalize('NFD');
    for (const variant of [decomposed, decomposed.toUpperCase(), decomposed.toLowerCase()])
      expect(foldCase(variant)).toBe(foldCase(composed));
  });
  fc.assert(isBlind, seeded);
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

test.each([foldOption, foldKeyword, foldForSearch])('%o is blind to invisible ones', (fold) => {
  const letter = fc.constantFrom(...'aZé7猫Ж -', 'e', '\u0301');
  const padding = fc.string({ unit: fc.constantFrom(...invisibles), maxLength: 3 });
  const isBlind = fc.property(fc.array(fc.tuple(letter, padding)), (parts) => {
    expect(fold(parts.flat().join(''))).toBe(fold(parts.map(([seen]) => seen).join('')));
  });
  fc.assert(isBlind, seeded);
});

test.each([
  ['Tea', 'Tea\u200B'],
  ['Tea', 'T\u200Dea\u2800'],
  ['Tea', 'ＴＥＡ'],
  ['Green tea', 'Green \u200B tea'],
  ['ガム', 'ｶﾞﾑ'],
  ['❤', '❤️'],
])('the options %s and %s are the same', (one, other) => {
  expect(foldOption(one)).toBe(foldOption(other));
});

test.each([
  ['x²', 'x2'],
  ['½', '1⁄2'],
  [scotland, wales],
  ['❤️‍🔥', '❤️🔥'],
  ['می\u200Cروم', 'میروم'],
])('the options %s and %s differ', (one, other) => {
  expect(foldOption(one)).not.toBe(foldOption(other));
});

// Normalising is what stalls, and the length of what it is given decides for how long.
test.each(folds)('%o never normalises a long run of stored marks', (fold) => {
  for (const run of ['\u0316\u0301', '\u0316\u200D\u0301', '\uFF9E\u0301'])
    expect(fold(`a${run.repeat(16_000)}`).length).toBeLessThan(20);
});
