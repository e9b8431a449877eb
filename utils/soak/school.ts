import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '~/lib/clock';
import { signIn } from '../client/sign-in';
import { startMailServer } from './mail-server';

export interface Enrolment {
  accounts: number;
  /** Why each of the others has none. */
  failures: string[];
  /** From the first arrival to the last account. */
  elapsedMs: number;
}

export interface School {
  /** For the server, so that its mail comes here. */
  settings: { SMTP_URL: string };
  /** Pupils arrive from one address, evenly over `arrivalMs`, and have one more minute to finish. */
  enrol: (url: string, size?: { pupils: number; arrivalMs: number }) => Promise<Enrolment>;
  close: () => Promise<void>;
}

/** A school whose mail server takes 300 ms over each mail, and allows 20 connections. */
export async function openSchool(): Promise<School> {
  const mail = await startMailServer({ maxClients: 20, inspect: () => sleep(300) });

  async function enrol(
    url: string,
    size = { pupils: 2000, arrivalMs: MINUTE },
  ): Promise<Enrolment> {
    const began = performance.now();
    const timeUp = sleep(size.arrivalMs + MINUTE, 'Out of time', { ref: false });
    const join = async (pupil: number): Promise<undefined> => {
      await sleep((pupil * size.arrivalMs) / size.pupils);
      await signIn(url, `pupil${pupil}`, mail.codeFor);
    };
    const outcomes = await Promise.all(
      Array.from({ length: size.pupils }, (_, pupil) =>
        Promise.race([join(pupil).catch(String), timeUp]),
      ),
    );
    const failures = outcomes.filter((failure) => failure !== undefined);
    const elapsedMs = performance.now() - began;
    return { accounts: size.pupils - failures.length, failures, elapsedMs };
  }

  return { settings: { SMTP_URL: mail.url }, enrol, close: mail.stop };
}
