import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

export interface MailServer {
  url: string;
  /** The code in the latest mail to this address, once there is one. */
  codeFor: (email: string) => Promise<string>;
  stop: () => Promise<void>;
}

interface MailServerOptions extends SMTPServerOptions {
  port?: number;
  /** Runs before a mail is taken. It may be slow, and refuses the mail by rejecting. */
  inspect?: (email: string, mail: string) => Promise<unknown>;
}

/** A real SMTP server on loopback, with no TLS unless the options allow STARTTLS. */
export async function startMailServer({
  port = 0,
  inspect,
  ...options
}: MailServerOptions = {}): Promise<MailServer> {
  const codes = new Map<string, string>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  async function take(email: string, mail: string): Promise<void> {
    await inspect?.(email, mail);
    codes.set(email, /Enter (\d{6})/.exec(mail)?.[1] ?? '');
    arrivals.emit(email);
  }

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: (stream, { envelope }, done) =>
      void text(stream)
        .then((mail) => take(envelope.rcptTo[0]?.address ?? '', mail))
        .then(() => done(), done),
    ...options,
  });
  // A client that hangs up, as one does over a bad certificate, is reported here.
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    codeFor: async (email) => {
      if (!codes.has(email)) await once(arrivals, email);
      return codes.get(email) ?? '';
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
