// Sets each crowd and each greedy caller beside ordinary voters, on a throw-away server, and checks
// that the voters do not suffer. Name some of the disturbances to run only those.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { ApiClient } from '../../client/api-client';
import { seedCommunity } from '../community';
import { openSchool } from '../school';
import { serveStorage } from '../storage';
import { disturbances, spellMs, type Disturbance, type Stage } from './disturbances';
import { storeHistory } from './stored-history';
import { startVoters, type Turnout } from './voters';

const allowed = { timesQuietP99: 5, p99Ms: 100, memoryMb: 700 };

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(disturbances);
const chosen = names.map(
  (name) =>
    disturbances[name] ?? assert.fail(`Choose from ${Object.keys(disturbances).join(', ')}`),
);

const storage = { DATA_DIR: mkdtempSync(join(tmpdir(), 'voting-crowd-')) };
process.on('exit', () => rmSync(storage.DATA_DIR, { recursive: true, force: true }));

// Enough ballots for the voters to go on for ten minutes.
const community = await seedCommunity(storage, { members: 200, topics: 150 });
await storeHistory(storage, community);
const [veteran, ...members] = community.members;

const school = await openSchool();
const server = await serveStorage({ ...storage, ...school.settings });
const stage: Stage = {
  url: server.url,
  veteran: new ApiClient(server.url, veteran?.token),
  school,
};
const voters = await startVoters(server.url, { ...community, members });

/** The server's greatest resident size until `work` ends. */
async function peakMemoryMb(work: Promise<unknown>): Promise<number> {
  const ended = work.then(() => true);
  let peakKb = 0;
  do {
    const { stdout } = await promisify(execFile)('ps', ['-o', 'rss=', '-p', String(server.pid)]);
    peakKb = Math.max(peakKb, Number(stdout));
  } while (!(await Promise.race([ended, sleep(250, false)])));
  return Math.round(peakKb / 1024);
}

const misses: string[] = [];

/** Prints a row of the table, and notes each figure that it misses. */
async function measure({ title, run }: Disturbance, allowedP99Ms = Infinity): Promise<Turnout> {
  const miss = (what: string): string => (misses.push(`${title}: ${what}`), 'MISSED');
  let answers = '';
  const voting = voters.voteDuring(async () => {
    answers = await run(stage).catch((error: Error) => miss(error.message));
  });
  const memoryMb = await peakMemoryMb(voting);
  const turnout = await voting;
  const { votes, refused, p99Ms } = turnout;

  const p99 = `${Math.round(p99Ms)} ms`;
  if (refused > 0) miss(`${refused} votes were refused`);
  if (p99Ms > allowedP99Ms) miss(`the voters’ p99 was ${p99}, over ${Math.round(allowedP99Ms)} ms`);
  if (memoryMb >= allowed.memoryMb) miss(`memory reached ${memoryMb} MB`);
  console.log(`| ${title} | ${answers} | ${refused} of ${votes} | ${p99} | ${memoryMb} MB |`);
  return turnout;
}

try {
  // Untimed, so that compiling the vote's code does not pass for its quiet delay.
  await voters.voteDuring(() => sleep(spellMs));
  console.log('| Beside the voters | Its answers | Votes refused | Voters’ p99 | Peak memory |');
  console.log('| --- | --- | --- | --- | --- |');
  const quiet = await measure({ title: 'Nothing', run: () => sleep(spellMs, '') });
  const allowedP99Ms = Math.max(allowed.p99Ms, allowed.timesQuietP99 * quiet.p99Ms);
  for (const disturbance of chosen) await measure(disturbance, allowedP99Ms);
} finally {
  voters.stop();
  await server.stop();
  await school.close();
}

for (const miss of misses) console.error(`MISSED ${miss}`);
process.exitCode = misses.length > 0 ? 1 : 0;
