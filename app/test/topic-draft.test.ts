import { cleanLine, fieldMessages, limits } from '@live-topic-voting/contract';
import fc from 'fast-check';
import { checkDraft, withMarkers, writeOption } from '~/hooks/publishing/draft';
import { linesOfList } from '~/hooks/publishing/pasted-options';
import { emptyDraft, type Draft } from '~/store/topic-draft';

const seeded = { seed: 20270106, numRuns: 500 };

const label = fc.oneof(
  fc.stringMatching(/^[A-Za-z][a-z0-9]{1,8}( [a-z0-9]{1,8}){0,3}$/),
  fc.constantFrom(
    '-5 °C',
    '1.5 litres',
    '7 Up',
    '2024',
    '*NSYNC',
    'ラーメン',
    'شاي',
    '👩‍👩‍👧',
    '１．５倍',
  ),
);
const markers: ((index: number) => string)[] = [
  () => '',
  ...['- ', '* ', '• ', '•', '・', '– ', '- [ ] ', '\t◦\t'].map((bullet) => () => bullet),
  (index) => `${index + 1}. `,
  (index) => `${index + 1}) `,
  (index) => `(${index + 1}) `,
  (index) => `${String.fromCharCode(97 + index)}) `,
  (index) => `${String.fromCharCode(65 + index)}) `,
];
const lineEnd = fc.constantFrom('\n', '\r\n', '\r', '\n\n', ' \n \t\n', '\n\u200B\n');
const optionsInList = (text: string) => linesOfList(text).map((line) => line.label);
const rowsOf = (labels: string[]) => labels.map((text, key) => ({ key, label: text }));

describe('a pasted list', () => {
  test('gives back its options, whatever the markers and line ends', () => {
    const labels = fc.array(label, { minLength: 2, maxLength: 12 });
    fc.assert(
      fc.property(labels, fc.constantFrom(...markers), lineEnd, (options, marker, end) => {
        const list = options.map((option, index) => marker(index) + option + end).join('');
        expect(optionsInList(list)).toEqual(options);
      }),
      seeded,
    );
  });

  test.each([
    [['A. A. Milne', 'J. K. Rowling']],
    [['A. Lincoln', 'B. Obama']],
    [['12. März', '19. April']],
    [['2. Liga', '3. Liga']],
    [['1. FC Köln', 'Bayern']],
    [['1. FC Köln']],
    [['○', '×']],
    [['○', '○ and ×']],
    [['- 5', '+ 5']],
  ])('keeps %j whole', (lines) => {
    expect(optionsInList(`${lines.join('\n')}\n`)).toEqual(lines);
  });

  test('loses no line, takes markers off all or none, and can put every one back', () => {
    const line = fc.tuple(fc.constantFrom(...markers), fc.oneof(label, fc.constant('○')));
    const list = fc.tuple(fc.array(line, { minLength: 2, maxLength: 8 }), fc.boolean());
    fc.assert(
      fc.property(list, ([parts, alike]) => {
        const lines = parts.map(([marker, text], index) =>
          cleanLine((alike ? parts[0][0] : marker)(index) + text),
        );
        const { options, unmarked } = writeOption(rowsOf(['', '']), 0, lines.join('\n'));
        expect([0, lines.length]).toContain(unmarked.length);
        expect(withMarkers(options, unmarked).map((option) => option.label)).toEqual(lines);
      }),
      seeded,
    );
  });

  test('puts no marker back on a row that was edited since', () => {
    const { options, unmarked } = writeOption(rowsOf(['', '']), 0, '1. Tea\n2. Coffee');
    const edited = writeOption(options, 0, 'Green tea').options;
    expect(withMarkers(edited, unmarked).map((row) => row.label)).toEqual([
      'Green tea',
      '2. Coffee',
    ]);
  });

  test('lands at its row, loses nothing typed in the others, and stops at the limit', () => {
    const typed = fc.array(fc.oneof(label, fc.constant('')), { minLength: 2, maxLength: 8 });
    const pasted = fc.array(label, { minLength: 2, maxLength: 12 });
    fc.assert(
      fc.property(typed, pasted, fc.nat(), (before, lines, pick) => {
        const at = pick % before.length;
        const { options, leftOut } = writeOption(rowsOf(before), at, lines.join('\n'));

        const fitted = lines.slice(0, lines.length - leftOut);
        const expected = [...before.slice(0, at), ...fitted, ...before.slice(at + 1)].filter(
          Boolean,
        );
        expect(options.map((option) => option.label)).toEqual(expected);
        expect(new Set(options.map(({ key }) => key)).size).toBe(options.length);
        expect(options.length).toBeLessThanOrEqual(limits.options.max);
        if (leftOut > 0) expect(options).toHaveLength(limits.options.max);
      }),
      seeded,
    );
  });
});

describe('checking a draft', () => {
  const check = (labels: string[], changes: Partial<Draft> = {}) =>
    checkDraft(
      { ...emptyDraft, title: 'Tea or coffee?', options: rowsOf(labels), ...changes },
      'food',
    );

  test('skips blank rows, and puts an error on the row it is about', () => {
    expect(check(['Tea', ' ', 'Coffee']).topic?.options).toEqual(['Tea', 'Coffee']);
    expect(check(['', 'Tea', '', 'TEA']).errors).toEqual({
      'option:3': fieldMessages.repeatedOption,
    });
  });

  test('lowers the limit on choices to the options that are left', () => {
    expect(check(['Tea', 'Coffee', ''], { type: 'multi', maxChoices: 3 }).topic?.maxChoices).toBe(
      2,
    );
  });

  test('sends a Battle as single-choice, and refuses its third option', () => {
    const battle = { format: 'battle', type: 'multi', maxChoices: 2 } as const;
    expect(check(['Tea', 'Coffee'], battle).topic).toMatchObject({ type: 'single' });
    expect(check(['Tea', 'Coffee', 'Juice'], battle).errors).toEqual({
      options: fieldMessages.battleOptions,
    });
  });
});
