import { setTimeout as sleep } from 'node:timers/promises';

interface Pace {
  /** How long to rest after a run that took `costMs`. */
  restMs: (costMs: number) => number;
  onError: (error: unknown) => void;
}

/** Runs `task` at once when idle. Calls made during a run or its rest merge into one more run. */
export function paced(task: () => Promise<void>, { restMs, onError }: Pace): () => void {
  let wanted = false;
  let running = false;

  async function run(): Promise<void> {
    running = true;
    while (wanted) {
      wanted = false;
      const started = performance.now();
      await task().catch(onError);
      await sleep(restMs(performance.now() - started), undefined, { ref: false });
    }
    running = false;
  }

  return () => {
    wanted = true;
    if (!running) void run();
  };
}
