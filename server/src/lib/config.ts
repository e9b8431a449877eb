import { emailSchema } from '@live-topic-voting/contract';
import express from 'express';
import { z } from 'zod';
import { OperatorError } from './operator-error';

function listOf<Item extends z.ZodType<string, string>>(
  item: Item,
): z.ZodType<z.output<Item>[], string | undefined> {
  return z
    .string()
    .default('')
    .transform((list): z.input<Item>[] => list.split(/[\s,;]+/).filter(Boolean) as z.input<Item>[])
    .pipe(z.array(item));
}

function expressAcceptsProxies(proxies: string): boolean {
  try {
    express().set('trust proxy', proxies);
    return true;
  } catch {
    return false;
  }
}

const portMessage = 'must be a whole number from 0 to 65535';
const originMessage = 'must be an address with no path, such as https://vote.example.org';

const configSchema = z.object({
  PORT: z.coerce
    .number(portMessage)
    .int(portMessage)
    .min(0, portMessage)
    .max(65535, portMessage)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//i, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: originMessage })
    .transform((url) => new URL(url))
    .refine((url) => url.pathname === '/', originMessage)
    .transform((url) => url.origin)
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z.string().optional(),
  MODERATOR_EMAILS: listOf(z.string().pipe(emailSchema)),
  TRUST_PROXY: z
    .string()
    .toLowerCase()
    .refine(expressAcceptsProxies, 'must list addresses or subnets, or be loopback or uniquelocal')
    .default('loopback'),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info'),
  APP_SCHEME: z
    .string()
    .toLowerCase()
    .regex(/^[a-z][a-z\d+.-]*$/, 'must be a URL scheme')
    .default('livetopicvoting'),
  APP_ID: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must look like org.example.voting')
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 letters or digits')
    .optional(),
  ANDROID_CERT_SHA256: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be 32 hex pairs joined by colons'),
  ),
  EXPO_PUBLIC_SENTRY_DSN: z.url().optional(),
});

export type Config = z.output<typeof configSchema>;

/** Reads the operator's settings. A blank one counts as unset, and a keyword may be in any case. */
export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.entries(environment).flatMap(([name, value]) =>
    value?.trim() ? [[name, value.trim()]] : [],
  );
  const result = configSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new OperatorError(`Bad setting. ${[...new Set(faults)].join('; ')}`);
}

export const isLoopback = (host: string): boolean =>
  /^(localhost|::1|\[::1\]|127(\.\d+){3})$/i.test(host);

/** Stored data never travels in the clear: beyond this machine, a proxy must add TLS. */
export function requireEncryptedTransport({ HOST, PUBLIC_URL }: Config): void {
  if (!isLoopback(HOST) && !PUBLIC_URL?.startsWith('https:')) {
    throw new OperatorError(
      `Bad setting. HOST ${HOST} is reachable from other machines, so PUBLIC_URL must be https`,
    );
  }
}
