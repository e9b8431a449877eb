import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. It refuses addresses that begin with "bounce". */
export async function startMailServer() {
  const inbox = new Map<string, string>();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('bounce') ? new Error('No such mailbox') : undefined),
    onData: async (stream, { envelope }, done) => {
      inbox.set(envelope.rcptTo[0].address, await text(stream));
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    /** The code in the latest mail to this address. */
    codeFor: (email: string) => /Enter (\d{6})/.exec(inbox.get(email))[1],
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
