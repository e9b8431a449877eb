import { limits } from './limits';

const { bytes, rows, yearsAhead } = limits.sheet;

/** What is wrong with an imported file or one of its rows. Each is also the app's translation key. */
export const sheetMessages = {
  timeZone: 'Name a time zone, such as Europe/Madrid',
  tooLarge: `Use a file of at most ${bytes / 2 ** 20} MB`,
  tooManyRows: `Import at most ${rows} rows at a time`,
  unpacksTooLarge: 'This file holds too much to read. Copy the questions into a new one',
  unreadable: 'This file cannot be read. Save it as CSV or xlsx, with no password',
  unknownEncoding: 'The text encoding of this file is unclear. Save it as CSV UTF-8 or xlsx',
  noHeader: 'No row names the columns. Add one with date, question, option 1 and option 2',
  noQuestions: 'There are no questions under the column names',
  repeatedColumn: 'Two columns have the same name',
  unclosedQuote: 'A quotation mark opens a cell here and never closes',
  extraCells:
    'This row has more cells than there are columns. Put quotation marks around text that has a comma',
  errorCell: 'A cell holds a spreadsheet error, such as #N/A',
  date: 'Write the date as year-month-day, such as 2030-01-31',
  dateOrder: 'No date in this file shows whether the day or the month comes first',
  mixedDateOrders: 'Some dates put the day first and others the month. Write them all one way',
  time: 'Write the time like 09:00 or 6:30 PM',
  passed: 'This date and time have passed',
  tooFarAhead: `Choose a date within ${yearsAhead} years`,
  category: 'No category has this name',
  maxChoices: 'Max choices is a whole number, from 1 up to the number of options',
  hoursOpen: `Hours open is a number from ${limits.durationMinutes.min / 60} to ${limits.durationMinutes.max / 60}`,
  repeatedRow: 'An earlier row has the same question at the same time',
} as const;
