import { limits, refusals } from '@live-topic-voting/contract';
import { readFileSync } from 'node:fs';
import { maxHeaderSize } from 'node:http';
import { expect, test } from 'vitest';
import { maxQueuedBallots } from '~/services/voting/ballot-queue';

const page = readFileSync('docs/limits.md', 'utf8');
const rows = [...page.matchAll(/^\| (\w.*?) +\| (.*?) +\|/gm)].filter(
  ([, what]) => what !== 'What',
);

const range = ({ min, max }) => (min > 0 ? [min, max] : [max]);
const kb = (bytes) => bytes / 1024;
const mb = (bytes) => kb(kb(bytes));
const { callsInFlight, sheet, socket } = limits;

const figures = {
  Title: range(limits.title),
  Description: range(limits.description),
  Option: range(limits.optionLabel),
  'Options on a topic': range(limits.options),
  Comment: range(limits.comment),
  'Report note': range(limits.reportNote),
  'Muted keyword': range(limits.keyword),
  Search: range(limits.search),
  Handle: range(limits.handle),
  "The community's name": range(limits.communityName),
  'The line about it': range(limits.communityAbout),
  'Its rules': range(limits.communityRules),
  "A category's name": range(limits.categoryName),
  'Categories, with the retired ones': [limits.categories],
  'Email domains': [limits.emailDomains],
  'Appointed moderators': [limits.appointedModerators],
  'Held words': [limits.heldWords],
  'Bytes in a field, for each character allowed': [limits.bytesPerGrapheme],
  'Marks on one letter': [limits.marksPerLetter],
  Topics: [limits.topicsPerDay],
  Comments: [limits.commentsPerMinute],
  'Comments in a day': [limits.commentsPerDay],
  Likes: [limits.likesPerDay],
  Reports: [limits.reportsPerDay],
  Saves: [limits.saves],
  Mutes: [limits.mutes],
  Blocks: [limits.blocks],
  Passkeys: [limits.passkeys, kb(limits.passkeyPartBytes)],
  'Sign-ins': [limits.sessions],
  Activity: [limits.activity.days],
  "A request's body, once decompressed": [kb(limits.bodyBytes)],
  'The file of a Pulse import': [kb(kb(limits.sheet.bytes))],
  "A request's URL and headers": [kb(maxHeaderSize)],
  'Time to send a request': [limits.stalledSeconds],
  "A refusal's body": [limits.refusalBytes],
  "A member's calls in flight, ballots aside": [callsInFlight.member],
  'Calls pipelined on a connection': [callsInFlight.connection, callsInFlight.ballotsOnConnection],
  "A member's exports at once": [1],
  'An export that is not being read': [limits.stalledSeconds],
  'Votes waiting to be written': [maxQueuedBallots],
  'Wait for a PostgreSQL connection, and for a query': Object.values(limits.databaseSeconds),
  'A file': [mb(sheet.bytes)],
  'A workbook, unpacked': [mb(sheet.unpackedBytes)],
  'Questions in a file': [sheet.rows],
  'Time and memory to read one': [sheet.readSeconds, sheet.readMegabytes],
  'A message': [kb(socket.messageBytes)],
  Messages: [socket.messagesPerSecond],
  Subscriptions: [socket.subscriptions],
  'Unsent data for a slow reader': [kb(socket.unsentBytes)],
  'Time to answer a ping': [limits.stalledSeconds],
};

test('each row of the docs’ limits gives the figures that the server uses', () => {
  const numbersIn = (text) =>
    text
      .replace(/(?<=\d),(?=\d)/g, '')
      .match(/\d+/g)
      .map(Number);
  const stated = rows.map(([, what, limit]) => [what, numbersIn(limit)]);
  expect(Object.fromEntries(stated)).toEqual(figures);
});

test('each refusal that they name has the status that they give', () => {
  const named = [...page.matchAll(/(\d{3}) `(\w+)`/g)];
  expect(named.length).toBeGreaterThan(0);
  for (const [, status, code] of named) expect(refusals[code]?.status, code).toBe(Number(status));
});
