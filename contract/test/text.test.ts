import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import {
  boundedArray,
  boundedString,
  cleanLine,
  cleanText,
  fieldMessages,
  lineSchema,
  paragraphSchema,
  textLength,
  visibleLength,
} from '../src';
import { anyText, honestTexts, invisibles, seeded } from './any-text';

const field = paragraphSchema({ min: 1, max: 500 }, 'Wrong length');
const complaints = (schema, input) =>
  schema.safeParse(input).error?.issues.map(({ message }) => message) ?? [];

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

test.each([
  ['line breaks', `a${'\n'.repeat(490)}b`],
  ['lines of spaces', `a${'\n \t'.repeat(9)}\r\nb`],
  ['lines that only look empty', `\u2800\na\n${'\u2800\n\u200B\n\u3164\n'.repeat(9)}b\n\u200B`],
  ['other kinds of break', 'a\u2028\u2029\x85\v\f\rb'],
])('a run of %s leaves one blank line', (_, text) => {
  expect(field.parse(text)).toBe('a\n\nb');
});

test.each([cleanText, cleanLine])('%o settles in one pass', (clean) => {
  const settles = fc.property(anyText, (text) => {
    expect(clean(clean(text))).toBe(clean(text));
  });
  fc.assert(settles, seeded);
});

test('what a field accepts is composed, free of overrides, and accepted again unchanged', () => {
  const isClean = fc.property(anyText, (text) => {
    const { data } = field.safeParse(text);
    if (data === undefined) return;
    expect(data).toBe(data.normalize('NFC').trim());
    expect(data).not.toMatch(/[\u202A-\u202E\u2066-\u2069\r\x85\u2028]|\n\s*\n\s*\n/);
    expect(field.parse(data)).toBe(data);
  });
  fc.assert(isClean, seeded);
});

test.each(Object.entries(honestTexts))('%s is stored as it was typed', (_, text) => {
  expect(lineSchema({ min: 1, max: 20 }, 'Wrong length').parse(text)).toBe(text);
});

test('padding never helps a text towards its minimum', () => {
  const padding = fc.string({ unit: fc.constantFrom(...invisibles, '\u2800') });
  const word = fc.array(fc.tuple(fc.constantFrom('a', '猫', 'ب'), padding), { minLength: 1 });
  const addsNothing = fc.property(word, (parts) => {
    expect(visibleLength(parts.flat().join(''))).toBe(parts.length);
  });
  fc.assert(addsNothing, seeded);
  expect(['Yes or no?', `a${' \u200B'.repeat(9)}b`].map(visibleLength)).toEqual([10, 3]);
});

test('a field takes its limit in graphemes, and refuses what cannot be stored', () => {
  const accepts = (text) => lineSchema({ min: 1, max: 3 }, 'Too long').safeParse(text).success;
  expect(accepts('👨‍👩‍👧‍👦'.repeat(3))).toBe(true);
  const refused = ['abcd', ' ', 'a\0', '\uD83D', `a${'\u0301'.repeat(60)}`];
  expect(refused.filter(accepts)).toEqual([]);
});

test('a letter takes ten marks, and invisible characters between them make no more room', () => {
  expect(complaints(field, `x${'\u0301'.repeat(10)}`)).toEqual([]);
  for (const marks of ['\u0301'.repeat(11), '\u0301\u200D'.repeat(11), '\u0344'.repeat(6)])
    expect(complaints(field, `x${marks}`)).toEqual([fieldMessages.stackedMarks]);
});

test('an oversized string or array is refused before anything looks into it', () => {
  const seen = [];
  const watched = boundedString(3, 'Too long').refine((text) => seen.push(text));
  const list = boundedArray(z.array(watched), 2, 'Too many');
  expect(complaints(watched, 'abcd')).toEqual(['Too long']);
  expect(complaints(list, Array(30_000).fill('a'))).toEqual(['Too many']);
  expect(seen).toEqual([]);
  expect(list.parse(['a', 'b'])).toEqual(seen);
});
