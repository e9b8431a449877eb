import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';

const endingSignals = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Gives `work` a path beside `path` for a file or a folder, and removes that however `work` ends. */
export async function withDraft<Result>(
  path: string,
  work: (draft: string) => Promise<Result>,
): Promise<Result> {
  const draft = `${path}.${randomUUID()}.partial`;
  function remove(): void {
    // Retries, because another thread may be adding a file to it.
    rmSync(draft, { force: true, recursive: true, maxRetries: 5 });
    endingSignals.forEach((name) => process.off(name, onSignal));
  }
  // A signal ends the process with no `finally` run.
  function onSignal(signal: NodeJS.Signals): void {
    remove();
    process.kill(process.pid, signal);
  }
  endingSignals.forEach((name) => process.on(name, onSignal));
  try {
    return await work(draft);
  } finally {
    remove();
  }
}
