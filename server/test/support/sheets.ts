import { starterCategoryNames } from '@live-topic-voting/contract';
import Papa from 'papaparse';
import { expect } from 'vitest';
import readSheetFile from '~/services/pulse-import/sheet/sheet-thread';

export const categories = Object.entries(starterCategoryNames).map(([id, name]) => ({ id, name }));
const now = new Date('2027-01-06T12:00Z');

export const read = (file, order = {}) =>
  readSheetFile({ file: Buffer.from(file), timeZone: 'UTC', categories, now, ...order });

/** The questions without their rows, which a title or an empty row moves. */
export async function questionsIn(file, order = {}) {
  const { questions, problems } = await read(file, order);
  expect(problems).toEqual([]);
  return questions.map(({ pulseAt, draft }) => ({ at: pulseAt.toISOString(), ...draft }));
}

export const problemsIn = async (file, order = {}) =>
  (await read(file, order)).problems.map(({ row, message }) => [row, message]);

/** A sound row for each set of cells, with those in place of its own. */
export function sheet(...rows) {
  const usual = {
    date: '2027-03-13',
    question: 'Tea or coffee?',
    'option 1': 'Tea',
    'option 2': 'Coffee',
  };
  return Papa.unparse(rows.map((cells) => ({ ...usual, ...cells })));
}
