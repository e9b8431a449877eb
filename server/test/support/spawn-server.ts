import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';
import { onceListening, startProcess } from '../../../utils/process/start-process';

// Found from the working directory, because Jest has no import.meta and Playwright no __dirname.
export const projectRoot = resolve(existsSync('app.config.ts') ? '..' : '.');

/** Runs the built command, away from the developer's own `.env` and settings. */
export const runCommand = (args: string[], env = {}) =>
  startProcess(process.execPath, [resolve(projectRoot, 'dist/bin/cli.js'), ...args], {
    cwd: tmpdir(),
    env: { PORT: '0', ...env },
  });

/** The built server in a process of its own: an empty demo, unless `args` says otherwise. */
export const spawnServer = ({ args = ['demo', '--empty'], env = {} } = {}) =>
  onceListening(runCommand(args, env));
