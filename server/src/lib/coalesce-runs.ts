import { setTimeout as sleep } from 'node:timers/promises';

interface Options {
  /** How long to wait after a run that took `costMs`. */
  waitMs: (costMs: number) => number;
  onError: (error: unknown) => void;
}

/** Runs `task` at once when idle. Calls made during a run, or the wait after it, merge into one more run. */
export function coalesceRuns(task: () => Promise<void>, { waitMs, onError }: Options): () => void {
  let wanted = false;
  let running = false;

  async function run(): Promise<void> {
    running = true;
    while (wanted) {
      wanted = false;
      const started = performance.now();
      await task().catch(onError);
      await sleep(waitMs(performance.now() - started), undefined, { ref: false });
    }
    running = false;
  }

  return () => {
    wanted = true;
    if (!running) void run();
  };
}
