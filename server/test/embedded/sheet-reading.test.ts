import { starterCategoryNames, fieldMessages, sheetMessages } from '@live-topic-voting/contract';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { readdirSync, readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { categoryTranslations } from '~/services/pulse-import/vocabulary';
import { fuzzing } from '../support/arbitraries';
import { categories, problemsIn, questionsIn, read, sheet } from '../support/sheets';

// One sheet in three languages, saved by LibreOffice 7.4. Its workbooks have real date, time,
// number and percent cells, and New York's clocks change between its first two questions.
const saved = 'server/test/fixtures/sheets';
const firstQuestion = {
  en: { title: 'What’s your “best” drink, honestly?', options: ['Tea', 'Café', 'Juice'] },
  es: { title: '¿Qué bebes por la mañana, de verdad?', options: ['Té', 'Café', 'Zumo'] },
  ja: { title: '朝いちばんに飲むものは何ですか？', options: ['お茶', 'コーヒー', 'ジュース'] },
};

test.each(readdirSync(saved))('%s, as a spreadsheet saved it', async (name) => {
  const file = readFileSync(`${saved}/${name}`);
  const usual = { categoryId: 'life', type: 'single', maxChoices: 1, durationMinutes: 1440 };
  expect(await questionsIn(file, { timeZone: 'America/New_York' })).toMatchObject([
    { at: '2027-03-13T14:00:00.000Z', ...usual, ...firstQuestion[name.slice(0, 2)] },
    {
      at: '2027-03-14T12:30:00.000Z',
      options: ['007', '1.5', '010'],
      ...{ categoryId: 'film', type: 'multi', maxChoices: 2, durationMinutes: 2880 },
    },
    { at: '2027-04-02T22:10:00.000Z', ...usual, options: ['10:30', '50%', '=1+1'] },
  ]);
  expect((await read(file)).questions.map(({ row }) => row)).toEqual([4, 6, 7]);
});

describe('the same sheet', () => {
  const rows = [
    ['date', 'time', 'question', 'option 1', 'option 2', 'category', 'max choices', 'hours open'],
    ['2027-03-13', '18:30', 'Tea, coffee; or "café"?', '007', '1,5', 'Food & drink', '2', '1.5'],
    ['2027-03-14', '', 'What’s the best day?', 'Monday', 'Friday', '', '', ''],
  ];
  const [header, ...body] = rows;
  const csv = (table = rows, options = {}) => Papa.unparse(table, options);
  const renamed = (rename) => csv([header.map(rename), ...body]);

  test.each(
    Object.entries({
      'with semicolons': csv(rows, { delimiter: ';' }),
      'with Excel’s line that names them': `sep=;\n${csv(rows, { delimiter: ';' })}`,
      'with every cell quoted, after a space': csv(rows, { quotes: true, delimiter: ', ' }),
      'pasted, with tabs and bare quotes': rows.map((row) => row.join('\t')).join('\n'),
      'with mixed line ends': csv().replace('\r\n', '\r'),
      'with a byte-order mark': `\uFEFF${csv()}`,
      'in UTF-16 LE': iconv.encode(csv(), 'utf-16le', { addBOM: true }),
      'in UTF-16 BE': iconv.encode(csv(), 'utf-16be', { addBOM: true }),
      'in Windows-1252': iconv.encode(csv(), 'windows-1252'),
      'under a title': `Pulse, for March\n\n${csv(rows, { delimiter: ';' })}`,
      'with empty rows and a note': csv([header, [], body[0], ['', ' '], body[1], ['Ask Ann']]),
      'in capitals': renamed((name) => ` ${name.toUpperCase()} `),
      'with names run together': renamed((name) => name.replace(' ', '_')),
      'with notes on the names': renamed((name) => `${name} (see below)`),
      'with options lettered as in the composer': csv()
        .replace('option 1', 'Option A')
        .replace('option 2', 'Option B'),
      'with everyday names': csv().replace('time', 'Start time').replace('hours open', 'Hours'),
      'with the names repeated lower down': csv([header, body[0], header, body[1]]),
      'with its columns reversed': csv(rows.map((row) => row.toReversed())),
      'with a column of its own': csv(rows.map((row) => ['Ann', ...row])),
      'with decomposed accents': csv().normalize('NFD'),
    }),
  )('%s', async (_, file) => {
    expect(await questionsIn(file)).toMatchObject([
      {
        at: '2027-03-13T18:30:00.000Z',
        title: 'Tea, coffee; or "café"?',
        ...{ options: ['007', '1,5'], categoryId: 'food', maxChoices: 2, durationMinutes: 90 },
      },
      { at: '2027-03-14T09:00:00.000Z', title: 'What’s the best day?', categoryId: 'life' },
    ]);
  });
});

test('any options come back as they were typed, with any separator', async () => {
  const label = fc.stringMatching(/^[a-z0-9"',;=é日][a-z0-9"',;.=é日 ]{0,12}[a-z0-9"]$/);
  const labels = fc.uniqueArray(label, {
    minLength: 2,
    maxLength: 2,
    selector: (text) => text.replace(/ +/g, ' '),
  });
  await fc.assert(
    fc.asyncProperty(labels, fc.constantFrom(',', ';', '\t'), async (options, delimiter) => {
      const rows = [
        ['date', 'question', 'option 1', 'option 2'],
        ['2027-03-13', 'Which one is it?', ...options],
      ];
      expect(await questionsIn(Papa.unparse(rows, { delimiter }))).toMatchObject([{ options }]);
    }),
    fuzzing,
  );
});

describe('categories', () => {
  test('are found by name, id or translation, and default to the first without Everyday life', async () => {
    const names = ['FOOD AND DRINK', 'tech', 'musica', 'スポーツ'];
    const found = await questionsIn(sheet(...names.map((category) => ({ category }))));
    expect(found.map(({ categoryId }) => categoryId)).toEqual(['food', 'tech', 'music', 'sports']);
    expect(await questionsIn(sheet({}), { categories: categories.slice(2) })).toMatchObject([
      { categoryId: 'school' },
    ]);
  });

  test.each(['es', 'ja'])('have the names that the app shows in %s', (language) => {
    const folder = `app/assets/locales/${language}`;
    const files = readdirSync(folder).map((name) => readFileSync(`${folder}/${name}`, 'utf8'));
    const shown = Object.assign({}, ...files.map((json) => JSON.parse(json)));
    for (const name of Object.values(starterCategoryNames))
      expect(categoryTranslations[name][language]).toBe(shown[name]);
  });
});

const nineOptions = Object.fromEntries([...'123456789'].map((n) => [`option ${n}`, n]));

test.each([
  [{ question: '' }, fieldMessages.title],
  [{ 'option 2': '' }, fieldMessages.tooFewOptions],
  [{ 'option 2': 'TEA' }, fieldMessages.repeatedOption],
  [{ 'option 2': '#N/A' }, sheetMessages.errorCell],
  [nineOptions, fieldMessages.tooManyOptions],
  [{ category: 'Knitting' }, sheetMessages.category],
  ...['0', '3', '1.5', 'two'].map((n) => [{ 'max choices': n }, sheetMessages.maxChoices]),
  ...['0.5', '721', '1,000', '2 days'].map((n) => [{ 'hours open': n }, sheetMessages.hoursOpen]),
])('a row with %j is a problem', async (cells, message) => {
  expect(await problemsIn(sheet(cells))).toEqual([[2, message]]);
});

const workbook = readFileSync(`${saved}/en.xlsx`);
const padded = zipSync({
  ...unzipSync(workbook),
  'xl/sharedStrings.xml': strToU8(' '.repeat(11 * 2 ** 20)),
});

test.each([
  ['nothing', '', 'file', 'noHeader'],
  ['rows with no header', sheet({}).split('\r\n')[1], 'file', 'noHeader'],
  ['a header alone', sheet({}).split('\r\n')[0], 'file', 'noQuestions'],
  ['two questions in a row', sheet({ Pregunta: '¿Té o café?' }), 1, 'repeatedColumn'],
  ['a comma left unquoted', `${sheet({})}\n2027-03-14,Well then, tea?,Yes,No`, 3, 'extraCells'],
  ['a quote left open', `${sheet({})}\n\n2027-03-14,"Tea or coffee?,Yes,No`, 4, 'unclosedQuote'],
  ['1,001 rows', sheet(...Array(1001).fill({})), 'file', 'tooManyRows'],
  ['half a workbook', workbook.subarray(0, 2000), 'file', 'unreadable'],
  ['an archive of something else', zipSync({ 'a.txt': strToU8('a') }), 'file', 'unreadable'],
  ['a small workbook that unpacks to 11 MB', padded, 'file', 'unpacksTooLarge'],
])('a file of %s says what is wrong', async (_, file, row, problem) => {
  expect(await problemsIn(file)).toEqual([[row, sheetMessages[problem]]]);
});
