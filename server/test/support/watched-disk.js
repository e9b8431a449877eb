// Runs in place of PGlite's thread: the real one, on a disk that a test can watch, stall and fill.
import fs from 'node:fs';
import { join } from 'node:path';
import { getEnvironmentData, workerData as clusterPath } from 'node:worker_threads';

const { unsynced, syncs, isStalled, isFull, realScript } = getEnvironmentData('watchedDisk');
const logFolder = join(clusterPath, 'pg_wal');

const isLog = (descriptor) =>
  fs
    .readdirSync(logFolder)
    .some((name) => fs.statSync(join(logFolder, name)).ino === fs.fstatSync(descriptor).ino);

const { writeSync, fsyncSync } = fs;

fs.writeSync = (descriptor, ...rest) => {
  if (isLog(descriptor)) {
    if (Atomics.load(isFull, 0))
      throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    Atomics.store(unsynced, 0, 1);
  }
  return writeSync(descriptor, ...rest);
};

fs.fsyncSync = (descriptor) => {
  Atomics.wait(isStalled, 0, 1);
  fsyncSync(descriptor);
  if (isLog(descriptor) && Atomics.exchange(unsynced, 0, 0)) Atomics.add(syncs, 0, 1);
};

await import(realScript);
