import type { Logger } from 'pino';
import type { Bus } from './bus';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Db } from './db/database';
import type { Mailer } from './mail/mailer';
import { oncePer } from './once-per';

/** The parts of sign-in that the stand-ins replace. */
export interface SignInPolicy {
  throttled: boolean;
  sessionDays: number | 'forever';
  newToken: (email: string) => string;
  /** Whether this code signs in without having been sent. */
  waivesCode: (code: string) => boolean;
}

/** Everything a service needs from outside, passed in rather than imported. */
export interface Context {
  config: Config;
  db: Db;
  clock: Clock;
  bus: Bus;
  mailer: Mailer;
  log: Logger;
  signInPolicy: SignInPolicy;
  /** A function, because the port may be chosen only when the server starts to listen. */
  publicUrl: () => string;
}

/** State that belongs to one running server, such as a queue, made on first use. */
export function perServer<State>(create: (context: Context) => State): (context: Context) => State {
  return oncePer(create);
}
