import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  starterCategoryNames,
  fieldMessages,
  languages,
  refusals,
  resultsNotice,
  sheetMessages,
} from '@live-topic-voting/contract';
import ts from 'typescript';
import { ApiError } from '~/lib/http/api-error';
import { translations } from '~/lib/i18n/translations';

const app = join(__dirname, '..');

function filesUnder(folder: string): string[] {
  return readdirSync(join(app, folder), { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(tsx?|json)$/.test(name))
    .map((name) => join(app, folder, name));
}

function literalsOf(node: ts.Node): string[] {
  if (ts.isConditionalExpression(node)) return [node.whenTrue, node.whenFalse].flatMap(literalsOf);
  return ts.isStringLiteralLike(node) ? [node.text] : [];
}

/** The keys written in calls of `t`, and which of them are passed a count. */
function readSource() {
  const written = new Set<string>();
  const counted = new Set<string>();
  const visit = (node: ts.Node) => {
    if (ts.isCallExpression(node) && /^(i18n\.)?t$/.test(node.expression.getText())) {
      const [key, values] = node.arguments;
      const hasCount =
        values &&
        ts.isObjectLiteralExpression(values) &&
        values.properties.some(({ name }) => name?.getText() === 'count');
      for (const text of literalsOf(key)) {
        written.add(text);
        if (hasCount) counted.add(text);
      }
    }
    ts.forEachChild(node, visit);
  };
  for (const file of filesUnder('src'))
    visit(ts.createSourceFile(file, readFileSync(file, 'utf8'), ts.ScriptTarget.Latest, true));
  return { written, counted };
}

const { written, counted } = readSource();

const sentences = [
  ...written,
  ...Object.values(refusals).map(({ message }) => message),
  ...Object.values(fieldMessages),
  ...Object.values(sheetMessages),
  ...Object.values(starterCategoryNames),
  ...(['offline', 'timeout', 'bad_reply'] as const).map((mishap) => ApiError.from(mishap).message),
  resultsNotice,
];

const placeholdersOf = (text: string) => [...new Set(text.match(/{{.*?}}/g))].sort().join(' ');

test('the source is read', () => {
  expect(written).toContain('Connect to vote');
  expect(counted).toContain('{{count, number}} votes');
});

describe.each(languages)('%s', (language) => {
  const table = translations[language];
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const needed = new Set(
    sentences.flatMap((key) => {
      if (counted.has(key)) return pluralCategories.map((form) => `${key}_${form}`);
      return language === 'en' ? [] : [key];
    }),
  );

  test('has every sentence, in every plural form', () => {
    expect([...needed].filter((key) => !table[key])).toEqual([]);
  });

  test('has nothing that the app never says', () => {
    expect(Object.keys(table).filter((key) => !needed.has(key))).toEqual([]);
  });

  test('keeps each sentence’s placeholders', () => {
    // "One vote" may spell its count out.
    const compared = (key: string, text: string) =>
      placeholdersOf(key.endsWith('_one') ? text.replace(/{{count\b.*?}}/g, '') : text);
    const mismatched = Object.entries(table).filter(
      ([key, text]) => compared(key, key) !== compared(key, text),
    );
    expect(mismatched).toEqual([]);
  });

  test('takes every area’s file, and none overrides another’s wording', () => {
    const entries = filesUnder(`assets/locales/${language}`).flatMap((file) =>
      Object.entries(JSON.parse(readFileSync(file, 'utf8'))),
    );
    expect(entries.filter(([key, text]) => table[key] !== text)).toEqual([]);
  });
});
