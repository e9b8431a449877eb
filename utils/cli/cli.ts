#!/usr/bin/env node
import { Command } from 'commander';
import { loadEnvFile } from '~/lib/env-file';
import { OperatorError } from '~/lib/operator-error';
import { description, name, version } from '../../package.json';
import { backupCommand, restoreCommand } from './commands/backup';
import { replayCommand } from './commands/replay';
import { demoCommand, serveCommand } from './commands/serve';

const program = new Command(name)
  .description(`${description}\nSettings come from the environment or a .env file.`)
  .version(version)
  .addCommand(serveCommand, { isDefault: true })
  .addCommand(demoCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(replayCommand);

try {
  loadEnvFile();
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
