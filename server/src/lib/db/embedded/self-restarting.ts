import type { Logger } from 'pino';
import { SECOND } from '../../clock';
import { OperatorError } from '../../operator-error';
import type { Engine } from './engine';

/** Restarts the engine after a crash. Queries fail until a new engine has recovered from the log. */
export async function selfRestarting(
  start: (onCrash: (error: Error) => void) => Promise<Engine>,
  log: Logger,
): Promise<Engine> {
  let current = await start(onCrash);
  let retry: NodeJS.Timeout | undefined;
  let restarting: Promise<void> | undefined;

  function onCrash(err: Error): void {
    log.error({ err }, 'The embedded database stopped. It restarts when the disk has room');
    restartSoon();
  }

  async function restart(): Promise<void> {
    try {
      current = await start(onCrash);
      log.info('The embedded database has recovered');
    } catch (err) {
      if (!(err instanceof OperatorError)) log.error({ err }, 'It could not restart');
      restartSoon();
    }
  }

  function restartSoon(): void {
    retry = setTimeout(() => void (restarting = restart()), SECOND);
  }

  return {
    // A connection keeps to its engine, so half a transaction never runs on the next one.
    connect: () => current.connect(),
    close: async () => {
      // Until it has settled, a restart may yet begin an engine or set a retry.
      clearTimeout(retry);
      await restarting;
      await current.close();
      clearTimeout(retry);
    },
  };
}
