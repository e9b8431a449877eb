import { sheetMessages } from '@live-topic-voting/contract';
import { describe, expect, test } from 'vitest';
import { problemsIn, questionsIn, sheet } from '../support/sheets';

const timesIn = async (file, order = {}) =>
  (await questionsIn(file, order)).map(({ at }) => at.slice(0, 16));
const dated = (...dates) => sheet(...dates.map((date) => ({ date })));

describe('dates', () => {
  test.each([
    ...['2027-03-13', '2027/3/13', '2027.03.13', '20270313', '46459', '13/03/2027', '3/13/2027'],
    ...['13.03.27', '27/03/13', '13/3', '13-Mar', '13-Mar-27', 'Mar 13', '13 March 2027'],
    ...['Saturday, March 13th, 2027', 'Sat 3/13/2027', 'sábado, 13 de marzo de 2027', '13-mar.-27'],
    ...['2027年3月13日(土)', '3月13日', '２０２７／３／１３', '令和9年3月13日', 'R9.3.13'],
    ...['2027-03-13 00:00:00', '2027-03-13T09:00', '3/13/2027 9:00 AM', '2027年3月13日 9時'],
  ])('%s is 13 March', async (date) => {
    expect(await timesIn(dated(date))).toEqual(['2027-03-13T09:00']);
  });

  test.each([
    ...[
      '',
      'tomorrow',
      'March',
      'March 2027',
      '2027-02-30',
      '13/13/2027',
      '2027-03',
      '2027年3月',
      '13',
    ],
    ...['2027-03-13T09:00:00Z', '2027-03-13 25:00', '13-14 March 2027', '13-14 March'],
  ])('“%s” is not one', async (date) => {
    expect(await problemsIn(dated(date))).toEqual([[2, sheetMessages.date]]);
  });

  test('a Spanish Tuesday is not March, and a date with no year is the coming one', async () => {
    expect(await timesIn(dated('mar, 2 feb 2027', '5 Oct', '2 Jan', '2027-03-13 18:30'))).toEqual([
      '2027-02-02T09:00',
      '2027-10-05T09:00',
      '2027-01-02T09:00',
      '2027-03-13T18:30',
    ]);
  });

  test('one date settles day against month for its whole column', async () => {
    expect((await timesIn(dated('02/03/2027', '13/03/2027')))[0]).toBe('2027-03-02T09:00');
    expect((await timesIn(dated('02/03/2027', '03/13/2027')))[0]).toBe('2027-02-03T09:00');
    expect(await timesIn(dated('03/03/2027'))).toEqual(['2027-03-03T09:00']);
  });

  test('where none does, nothing is guessed until the moderator says', async () => {
    const open = dated('2027-03-13', '02/03/2027', '03/03/2027');
    expect(await problemsIn(open)).toEqual([[3, sheetMessages.dateOrder]]);
    expect((await timesIn(open, { dateOrder: 'dmy' }))[1]).toBe('2027-03-02T09:00');
    expect((await timesIn(open, { dateOrder: 'mdy' }))[1]).toBe('2027-02-03T09:00');
  });

  test('a column written both ways is refused', async () => {
    expect(await problemsIn(dated('13/03/2027', '03/14/2027'), { dateOrder: 'dmy' })).toEqual([
      [2, sheetMessages.mixedDateOrders],
      [3, sheetMessages.mixedDateOrders],
    ]);
  });
});

describe('times', () => {
  test.each([
    ...[
      '18:30',
      '18:30:00',
      '6:30 PM',
      '6:30pm',
      '6:30\u202Fp.\u00A0m.',
      '18.30',
      '18h30',
      '1830',
    ].map((time) => [time, '18:30']),
    ...['午後6:30', '18時30分', '午後6時半', '１８：３０', '0.770833333'].map((time) => [
      time,
      '18:30',
    ]),
    ...['9', '9 am', '9時', '9:00 h', '0,375'].map((time) => [time, '09:00']),
    ['12:00 AM', '00:00'],
    ['12 PM', '12:00'],
  ])('%s is %s', async (time, expected) => {
    expect(await timesIn(sheet({ time }))).toEqual([`2027-03-13T${expected}`]);
  });

  test.each(['24:30', '9:60', '13:00 PM', 'noonish', '9.5', '9:00 CET'])(
    '%s is not one',
    async (time) => {
      expect(await problemsIn(sheet({ time }))).toEqual([[2, sheetMessages.time]]);
    },
  );

  test('one that the clocks skip moves on an hour, and one that they repeat is the first', async () => {
    const file = sheet(
      { date: '2027-03-28', time: '02:30' },
      { date: '2027-10-31', time: '02:30' },
    );
    expect(await timesIn(file, { timeZone: 'Europe/Madrid' })).toEqual([
      '2027-03-28T01:30',
      '2027-10-31T00:30',
    ]);
  });
});
