import { limits, sheetMessages } from '@live-topic-voting/contract';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { sheetThreadScript } from '~/bundled-paths';
import { SECOND } from '~/lib/clock';
import type { ReadSheet, SheetOrder } from './sheet/sheet-thread';

let thread: Piscina<SheetOrder, ReadSheet> | undefined;

/** So that a file's time limit does not run while it waits. */
const oneAtATime = pLimit(1);

function exceededLimit({ name, code }: NodeJS.ErrnoException): boolean {
  return name === 'AbortError' || code === 'ERR_WORKER_OUT_OF_MEMORY';
}

/** Reads in a thread of its own, so that no file can hold up a vote or take the server's memory. */
export async function readSheet(order: SheetOrder): Promise<ReadSheet> {
  const reader = (thread ??= new Piscina({
    filename: sheetThreadScript,
    minThreads: 0,
    maxThreads: 1,
    // Long enough to stay for the import that follows a preview.
    idleTimeout: 60 * SECOND,
    resourceLimits: { maxOldGenerationSizeMb: limits.sheet.readMegabytes },
  }));
  try {
    return await oneAtATime(() =>
      reader.run(order, { signal: AbortSignal.timeout(limits.sheet.readSeconds * SECOND) }),
    );
  } catch (error) {
    if (!exceededLimit(error as Error)) throw error;
    return { questions: [], problems: [{ row: 'file', message: sheetMessages.unpacksTooLarge }] };
  }
}
