import { limits, type InputOf, type Language } from '@live-topic-voting/contract';
import type { Readable } from 'node:stream';
import { DAY, shifted } from '~/lib/clock';
import type { Context } from '~/lib/context';
import { csvStream, localTimes } from '~/lib/csv';
import { listCategories } from '../categories/list-categories';
import { categoryTranslations, columnNames } from './vocabulary';

/** A question and its options. The last takes two choices. */
const examples: Record<Language, string[][]> = {
  en: [
    ['Early bird or night owl?', 'Early bird', 'Night owl'],
    ['What’s your favourite season?', 'Spring', 'Summer', 'Autumn', 'Winter'],
    ['Tea, coffee or juice: which do you drink?', 'Tea', 'Coffee', 'Juice'],
  ],
  es: [
    ['¿Madrugas o trasnochas?', 'Madrugo', 'Trasnocho'],
    ['¿Cuál es tu estación favorita?', 'Primavera', 'Verano', 'Otoño', 'Invierno'],
    ['Té, café o zumo: ¿cuáles bebes?', 'Té', 'Café', 'Zumo'],
  ],
  ja: [
    ['あなたは朝型？それとも夜型？', '朝型', '夜型'],
    ['いちばん好きな季節はどれですか？', '春', '夏', '秋', '冬'],
    ['ふだん飲むものはどれですか？', 'お茶', 'コーヒー', 'ジュース'],
  ],
};

export async function pulseTemplate(
  context: Context,
  { timeZone, language }: InputOf<'GET /moderation/pulse/template.csv'>,
): Promise<Readable> {
  const nameOf = (column: keyof typeof columnNames): string =>
    columnNames[column][language][0] ?? '';
  const places = Array.from({ length: limits.options.max }, (_, place) => place);
  const [{ name } = { name: '' }] = await listCategories(context);
  const category = language === 'en' ? name : (categoryTranslations[name]?.[language] ?? name);
  const today = new Date(localTimes(timeZone)(context.clock.now()).slice(0, 10));

  const rows = examples[language].map(([question = '', ...options], index, all) => [
    shifted(today, (index + 1) * DAY)
      .toISOString()
      .slice(0, 10),
    '09:00',
    question,
    ...places.map((place) => options[place] ?? ''),
    ...(index === all.length - 1 ? [category, 2, 48] : ['', '', '']),
  ]);
  const header = [
    ...(['date', 'time', 'question'] as const).map(nameOf),
    ...places.map((place) => `${nameOf('option')} ${place + 1}`),
    ...(['category', 'maxChoices', 'hoursOpen'] as const).map(nameOf),
  ];
  return csvStream(header, [rows]);
}
