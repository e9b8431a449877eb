import { steadyClock } from './lib/clock';
import { requireEncryptedTransport, type Config } from './lib/config';
import { openStoredDatabase } from './lib/db/open-stored';
import { createLogger } from './lib/logger';
import { createMailer } from './lib/mail/mailer';
import { startServer, type RunningServer } from './server';
import { realSignInPolicy } from './services/accounts/sessions';

/** The server on stored data. Nothing that this file imports can reach the stand-ins. */
export async function startStoredServer(config: Config): Promise<RunningServer> {
  requireEncryptedTransport(config);
  const log = createLogger(config.LOG_LEVEL);
  return startServer({
    config,
    log,
    database: await openStoredDatabase(config, log),
    clock: steadyClock(),
    mailer: createMailer(config, log),
    signInPolicy: realSignInPolicy,
  });
}
