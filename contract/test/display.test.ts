import fc from 'fast-check';
import { expect, test } from 'vitest';
import { displayable, hasTallStack, isolated } from '../src';
import { honestTexts, seeded } from './any-text';

const directional = fc.string({
  unit: fc.constantFrom(...'a1 \n\x1Cش\u200F\u202B\u202C\u202E\u2066\u2067\u2068\u2069'),
});

/** What a text leaves to act on its neighbours, once each closed isolate is taken out. */
const exposed = (text) => text.replace(/\u2068[^\u2066-\u2069\p{Cc}]*\u2069/gu, '');

test('an override is dropped, and right-to-left text is isolated', () => {
  expect(`${isolated('Tea\u202E')} leads by 12`).toBe('Tea leads by 12');
  expect(isolated('\u2069شاي\u202E\x1C')).toBe('\u200E\u2068شاي\u2069');
});

test('whatever is put into a sentence, only left-to-right text is left to act on it', () => {
  const isContained = fc.property(directional, (text) => {
    const sentence = `${isolated(text)} leads by 12`;
    expect(exposed(sentence)).not.toMatch(/[ش\u200F\u202A-\u202E\u2066-\u2069]/);
    // A sentence may be put into another, and is then drawn.
    expect(displayable(isolated(sentence))).toBe(sentence);
  });
  fc.assert(isContained, seeded);
});

test.each(Object.entries(honestTexts))('%s is shown as it was typed', (_, text) => {
  expect(displayable(text)).toBe(text);
});

test('a stored stack is cut to ten marks and clipped, while ordinary accents are not', () => {
  const shown = displayable(`a${'\u0301'.repeat(160)}b`);
  expect(shown).toBe(`a${'\u0301'.repeat(10)}b`);
  expect([shown, 'Việt Nam'.normalize('NFD'), 'བསྒྲུབས'].map(hasTallStack)).toEqual([
    true,
    false,
    false,
  ]);
});
