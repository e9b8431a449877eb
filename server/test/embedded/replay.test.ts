import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { runToEnd, scratchFolder } from '../support/storage';
import { startTestServer } from '../support/test-server';

const demo = await startTestServer();
afterAll(demo.stop);

const times = (count, ballot) => Array.from({ length: count }, () => ballot);

const commute = {
  title: 'How do you get to school?',
  type: 'single',
  maxChoices: 1,
  options: ['Walk', 'Bus', 'Bike'],
  ballots: [...times(5, [0]), ...times(15, [1]), ...times(20, [2])],
  expected: { participantCount: 40, voteCount: 40, counts: [5, 15, 20], percents: [13, 38, 50] },
};
const drinks = {
  title: 'What do you drink in the morning?',
  type: 'multi',
  maxChoices: 2,
  options: ['Tea', 'Coffee', 'Juice'],
  ballots: [[0, 1], [0], [0, 2]],
  expected: { participantCount: 3, voteCount: 5, counts: [3, 1, 1], percents: [100, 33, 33] },
};

function replay(questions, ...options) {
  const file = join(scratchFolder(), 'survey.json');
  // With the byte order mark that some editors add.
  writeFileSync(file, `\uFEFF${JSON.stringify({ questions })}`);
  return runToEnd(['replay', file, ...options]);
}

test('a survey is replayed on a server of its own, each result beside the expected one', async () => {
  const { code, output } = await replay([commute, drinks]);
  expect(output).toMatch(/(15 +38% +){3}Bus/);
  expect(output).toContain('2 of 2 questions match, over 43 ballots');
  expect(code).toBe(0);
});

test('a difference is marked, and fails the run', async () => {
  const wrong = { ...drinks, expected: { ...drinks.expected, percents: [100, 33, 34] } };
  const { code, output } = await replay([drinks, wrong], '--server', demo.url);
  expect(output).toMatch(/≠ +1 +34% +1 +33% +1 +33% +Juice/);
  expect(output).toContain('1 of 2 questions match');
  expect(code).toBe(1);
});

test('a ballot that the server refuses is named', async () => {
  const { code, output } = await replay([{ ...drinks, ballots: [[0], [7]] }], '--server', demo.url);
  expect(output).toMatch(/Ballot 2 of “What do you drink.*\[7\].*422/);
  expect(code).toBe(1);
});

test('a file of another shape is refused, with the place', async () => {
  const { code, output } = await replay([drinks, { ...commute, options: ['Walk'] }]);
  expect(output).toMatch(/Add at least 2 options\s+→ at questions\[1\]\.options/);
  expect(code).toBe(1);
});
