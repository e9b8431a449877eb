import { sheetMessages } from '@live-topic-voting/contract';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { problemsIn, questionsIn, sheet } from '../support/sheets';

const englishSheet = (encoding, label) =>
  iconv.encode(sheet(...Array(20).fill({}), { 'option 2': label }), encoding);

const western = ['It’s', '5 €', '£5', 'Café', 'Sí', 'Niño', 'Fútbol', 'Éire', 'Größe', '¿Mañana?'];
const punctuated = ['Yes – always…', 'Yes – no', '“Maybe”', '20 °C', 'Où ça'];
const japanese = ['寿司', '東京', 'ラーメン①', 'A trip to 東京'];

test.each(
  [
    ['windows-1252', ['Europe/Madrid', 'Asia/Tokyo'], [...western, ...punctuated]],
    ['cp932', ['Europe/Madrid', 'Asia/Tokyo'], japanese],
    ['cp932', ['Asia/Tokyo'], ['猫']],
    ['windows-1251', ['UTC'], ['Чай с лимоном']],
    ['windows-1251', ['Europe/Kyiv'], ['Чай']],
    ['windows-1250', ['Europe/Warsaw'], ['Łódź']],
    ['windows-1253', ['Europe/Athens'], ['Άνοιξη']],
    ['windows-1254', ['Europe/Istanbul'], ['Kış']],
    ['gbk', ['UTC', 'Asia/Shanghai'], ['你喜欢喝什么']],
    ['big5', ['Asia/Taipei'], ['綠茶']],
    ['cp949', ['Asia/Seoul'], ['김치찌개']],
    ['utf-8', ['UTC', 'Asia/Tokyo'], ['é', '👨‍🔬']],
    ['utf-16', ['UTC', 'Asia/Tokyo'], ['Milk', 'Niño', '東京']],
  ].flatMap(([encoding, zones, labels]) =>
    [zones].flat().flatMap((zone) => [labels].flat().map((label) => [encoding, zone, label])),
  ),
)(
  'an English sheet in %s, from %s, keeps its one cell of %s',
  async (encoding, timeZone, label) => {
    const questions = await questionsIn(englishSheet(encoding, label), { timeZone });
    expect(questions.at(-1).options).toEqual(['Tea', label]);
  },
);

test.each([
  ['windows-1251', 'Чай'],
  ['big5', '你喜歡喝什麼 咖啡 綠茶'],
])('a word or two in %s, far from where it is used, is not guessed', async (encoding, label) => {
  expect(await problemsIn(englishSheet(encoding, label))).toEqual([
    ['file', sheetMessages.unknownEncoding],
  ]);
});
