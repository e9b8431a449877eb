import { spawn, type SpawnOptionsWithoutStdio } from 'node:child_process';
import { once } from 'node:events';

export interface StartedProcess {
  pid: number;
  /** Standard output and standard error so far. */
  output: () => string;
  /** Resolves to the match, once the output holds one. */
  printed: (pattern: RegExp) => Promise<RegExpExecArray>;
  /** Resolves to the exit code, which is null after a fatal signal. */
  exited: Promise<number | null>;
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Runs a program with no settings but those in `env`, and keeps what it prints. */
export function startProcess(
  program: string,
  args: string[],
  { env, cwd }: Pick<SpawnOptionsWithoutStdio, 'env' | 'cwd'>,
): StartedProcess {
  const child = spawn(program, args, { cwd, env: { PATH: process.env.PATH, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  const exited = once(child, 'close').then(([code]) => code as number | null);

  const printed = (pattern: RegExp): Promise<RegExpExecArray> =>
    new Promise((found, failed) => {
      const look = (): void => {
        const match = pattern.exec(output);
        if (!match) return;
        child.stdout.off('data', look);
        found(match);
      };
      child.stdout.on('data', look);
      exited.then(() => failed(new Error(`The command ended:\n${output}`)), failed);
      look();
    });

  const stop = (signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> => {
    child.kill(signal);
    return exited;
  };
  return { pid: Number(child.pid), output: () => output, printed, exited, stop };
}

export interface ServerProcess extends StartedProcess {
  url: string;
  /** The sign-in code that it printed for an address, having no SMTP server. */
  codeFor: (email: string) => Promise<string>;
}

export async function onceListening(started: StartedProcess): Promise<ServerProcess> {
  const [, url = ''] = await started.printed(/Listening on (http:\S+)/);
  const codeFor = async (email: string): Promise<string> =>
    (await started.printed(new RegExp(`${email}.*(\\d{6})\n`)))[1] ?? '';
  return { ...started, url, codeFor };
}
