import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { resolve } from 'node:path';

// Found from the working directory, because Jest has no import.meta and Playwright no __dirname.
export const projectRoot = resolve(existsSync('app.config.ts') ? '..' : '.');

/** Runs the built command, away from the developer's own `.env` and settings. */
export function runCommand(args: string[], env = {}) {
  const child = spawn(process.execPath, [resolve(projectRoot, 'dist/bin/cli.js'), ...args], {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([code]) => code);

  /** Resolves to the match, once the output holds one. */
  const printed = (pattern: RegExp) =>
    new Promise((found, failed) => {
      const look = () => {
        const match = pattern.exec(output);
        if (!match) return;
        child.stdout.off('data', look);
        found(match);
      };
      child.stdout.on('data', look);
      exited.then(() => failed(new Error(`The command ended:\n${output}`)));
      look();
    });

  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return exited;
  };
  return { pid: child.pid, output: () => output, printed, exited, stop };
}

/** The built server in a process of its own: an empty demo, unless `args` says otherwise. */
export async function spawnServer({ args = ['demo', '--empty'], env = {} } = {}) {
  const command = runCommand(args, env);
  const [, url] = await command.printed(/Listening on (http:\S+)/);
  return { ...command, url };
}
