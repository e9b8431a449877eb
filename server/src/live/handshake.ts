import { bearerProtocol, closeCodes, limits } from '@live-topic-voting/contract';
import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import type { Context } from '~/lib/context';
import { digest } from '~/lib/secrets';
import { memberOfSession } from '~/services/accounts/sessions';
import { Peer, type PeerSession } from './peer';

function decline(stream: Duplex, status: number): void {
  stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`, () =>
    stream.destroy(),
  );
}

async function sessionOf(
  context: Context,
  { headers }: IncomingMessage,
): Promise<PeerSession | null | 'ended'> {
  const [scheme, token = ''] = headers['sec-websocket-protocol']?.split(/\s*,\s*/) ?? [];
  if (scheme !== bearerProtocol) return null;
  const tokenDigest = digest(token);
  const member = await memberOfSession(context, tokenDigest);
  return member ? { member, tokenDigest } : 'ended';
}

/** Handles the HTTP server's upgrades, and passes on each socket once its caller is known. */
export function acceptSockets(
  context: Context,
  onPeer: (peer: Peer) => void,
): (request: IncomingMessage, stream: Duplex, head: Buffer) => void {
  const sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: limits.socket.messageBytes,
    // Never the token, which ws would otherwise be free to echo.
    handleProtocols: (offered) => offered.has(bearerProtocol) && bearerProtocol,
  });
  // Each is followed by a close, which does the cleaning up. Unheard, it would end the process.
  const ignoreError = (): void => undefined;

  return (request, stream, head) => {
    stream.on('error', ignoreError);
    if (request.url?.split('?')[0] !== '/live') return decline(stream, 404);
    sessionOf(context, request).then(
      (session) =>
        sockets.handleUpgrade(request, stream, head, (socket) => {
          socket.on('error', ignoreError);
          // Accepted and then closed, because a browser cannot read a refused handshake's status.
          if (session === 'ended') socket.close(closeCodes.signedOut, 'Signed out');
          else onPeer(new Peer(socket, stream, session));
        }),
      () => decline(stream, 503),
    );
  };
}
