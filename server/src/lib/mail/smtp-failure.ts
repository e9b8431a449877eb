/** What Nodemailer adds to an error. */
interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
  syscall?: string;
}

/**
 * `refused` will not change. `unreachable` is a wrong setting or a server that is down. `deferred`
 * concerns one recipient, and `busy` the whole server.
 */
type FailureKind = 'refused' | 'unreachable' | 'deferred' | 'busy';

export function kindOfFailure(error: Error): FailureKind {
  const { code = '', command, responseCode, syscall } = error as SmtpError;
  if (responseCode && responseCode >= 500) return 'refused';
  if (responseCode) return command === 'RCPT TO' && responseCode !== 421 ? 'deferred' : 'busy';
  if (code === 'ETIMEDOUT' || code === 'ECONNECTION') return 'busy';
  // A server at its limit may reset a connection instead of answering.
  if (syscall === 'read' || syscall === 'write') return 'busy';
  return ['ESOCKET', 'EDNS', 'ETLS'].includes(code) ? 'unreachable' : 'refused';
}

const unreachable = 'Check the host, port and scheme in SMTP_URL, and the server’s certificate';

/** By the SMTP command that failed, or else by Nodemailer's code. */
const advice: Record<string, string> = {
  STARTTLS:
    'The server would not start TLS. Use smtps://, or add ?requireTLS=false to SMTP_URL to send in clear',
  'MAIL FROM': 'Check that the server lets this account send as MAIL_FROM',
  'RCPT TO': 'If it happens for every address, check that the server lets this account relay',
  API: 'If it happens for every address, check MAIL_FROM',
  EAUTH: 'Check the user and the password in SMTP_URL, which must be percent-encoded',
  EDNS: unreachable,
  EPROTOCOL: 'If the server limits connections, add ?maxConnections= with its limit to SMTP_URL',
  ESOCKET: unreachable,
  ETLS: unreachable,
  ETIMEDOUT: 'The server is slow, or a firewall blocks its port',
};

/** For the log. Of a reply that may quote the address or the mail, only the status is kept. */
export function describeFailure(error: Error): object {
  const { code = '', command = '', message, response = '' } = error as SmtpError;
  const mayQuoteMail = command !== 'MAIL FROM' && (code === 'EENVELOPE' || code === 'EMESSAGE');
  // With no reply, it was Nodemailer that would not send it.
  const status = /^\d{3}([ -]\d\.\d+\.\d+)?/.exec(response)?.[0] ?? 'A malformed address';
  return {
    code,
    command,
    cause: mayQuoteMail ? status : message,
    advice: advice[command] ?? advice[code],
  };
}
