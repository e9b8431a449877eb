import { limits, sheetMessages } from '@live-topic-voting/contract';
import { columnNames } from '../vocabulary';
import { nameKey } from './names';
import { UnusableSheet } from './sheet-problem';
import type { Cell, Table } from './tables';

type Field = Exclude<keyof typeof columnNames, 'option'>;

/** One question's cells. Its options are those that are filled, in the order of their numbers. */
export type SheetRow = Record<Field, Cell> & {
  row: number;
  options: Cell[];
  hasExtraCells: boolean;
};

const fieldByName = new Map(
  Object.entries(columnNames).flatMap(([field, names]) =>
    Object.values(names)
      .flat()
      .map((name) => [nameKey(name), field]),
  ),
);

/** The composer letters its options, so "Option C" is option 3. */
const letteredOption = /(?<=\P{L}|肢)[a-h]$/iu;
const numberOfLetter = (letter: string): string => String(parseInt(letter, 36) - 9);

/** A field, or an option's number. A note in brackets, as in "Time (optional)", is left out. */
function columnOf({ text }: Cell): string | number | undefined {
  const [title = ''] = text.split(/[(（]/);
  const key = nameKey(title.trim().replace(letteredOption, numberOfLetter));
  const [, name = '', number] = /^(.*?)(\d*)$/.exec(key) ?? [];
  const field = fieldByName.get(name);
  if (field === 'option') return number ? Number(number) : undefined;
  return number ? undefined : field;
}

/** Far more than a title and its notes take. */
const rowsAboveHeader = 50;

function isHeader(cells: Cell[]): boolean {
  const columns = cells.map(columnOf);
  return ['date', 'question', 1].every((needed) => columns.includes(needed));
}

function rowsUnder(table: Table, headerIndex: number): SheetRow[] {
  const columns = table[headerIndex]?.map(columnOf) ?? [];
  const known = columns.filter((column) => column !== undefined);
  if (new Set(known).size < known.length)
    throw new UnusableSheet(sheetMessages.repeatedColumn, headerIndex + 1);
  const optionNumbers = known.filter((column) => typeof column === 'number').sort((a, b) => a - b);

  const rows: SheetRow[] = [];
  for (const [index, cells] of table.entries()) {
    const cell = (column: Field | number): Cell => cells[columns.indexOf(column)] ?? { text: '' };
    const options = optionNumbers.map(cell).filter(({ text }) => text);
    // Such as an empty row, a note, or a weekend in a column of dates.
    if (index <= headerIndex || (!cell('question').text && options.length === 0)) continue;
    // Two months pasted one under the other repeat the names.
    if (columnOf(cell('question')) === 'question' && columnOf(cell('date')) === 'date') continue;
    if (rows.length === limits.sheet.rows) throw new UnusableSheet(sheetMessages.tooManyRows);
    rows.push({
      row: index + 1,
      date: cell('date'),
      time: cell('time'),
      question: cell('question'),
      category: cell('category'),
      maxChoices: cell('maxChoices'),
      hoursOpen: cell('hoursOpen'),
      options,
      hasExtraCells: cells.slice(columns.length).some(({ text }) => text),
    });
  }
  if (rows.length === 0) throw new UnusableSheet(sheetMessages.noQuestions);
  return rows;
}

/** The rows of the first table that names its columns. */
export function questionRows(tables: Table[]): SheetRow[] {
  for (const table of tables) {
    const headerIndex = table.slice(0, rowsAboveHeader).findIndex(isHeader);
    if (headerIndex >= 0) return rowsUnder(table, headerIndex);
  }
  throw new UnusableSheet(sheetMessages.noHeader);
}
