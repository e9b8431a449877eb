import { parse } from 'dotenv';
import { existsSync, readFileSync } from 'node:fs';
import { OperatorError } from './operator-error';

function readEnvFile(): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(readFileSync('.env'));
  } catch (error) {
    throw new OperatorError(`Cannot read .env as UTF-8 text: ${(error as Error).message}`);
  }
}

/**
 * Adds the settings in the working directory's `.env` that the environment lacks. Node's own loader
 * silently loses the setting after a byte-order mark, or after a line of spaces.
 */
export function loadEnvFile(): void {
  if (existsSync('.env')) Object.assign(process.env, { ...parse(readEnvFile()), ...process.env });
}
