import { limits, refusals } from '@live-topic-voting/contract';
import type { IncomingMessage, RequestListener } from 'node:http';
import type { Socket } from 'node:net';
import type { Context } from '~/lib/context';
import { oncePer } from '~/lib/once-per';
import { Refusal } from '~/lib/refusal';
import { writeJsonHead } from './replies';

const queueOf = oncePer<Socket, { waiting: number }>(() => ({ waiting: 0 }));

const tooManyCalls = JSON.stringify(new Refusal('too_many_calls').body);

function capFor({ method, url = '' }: IncomingMessage): number {
  const { connection, ballotsOnConnection } = limits.callsInFlight;
  return method === 'POST' && url.endsWith('/votes') ? ballotsOnConnection : connection;
}

/**
 * Node starts every request that a client pipelines at once. Here they run one after another, a turn
 * of the event loop apart, and those past the cap are refused without being looked at.
 */
export function oneCallAtATime(context: Context, serve: RequestListener): RequestListener {
  return (request, response) => {
    // A response is given the socket when those before it have been sent.
    if (response.socket) return serve(request, response);

    const queue = queueOf(request.socket);
    queue.waiting += 1;
    const refused = queue.waiting >= capFor(request);
    if (refused) {
      response.setHeader('retry-after', 1);
      // Written now, because unsent output is what makes Node stop reading from the connection.
      writeJsonHead(context, response, refusals.too_many_calls.status, tooManyCalls).flushHeaders();
    }
    response.once('socket', () => {
      queue.waiting -= 1;
      setImmediate(() => (refused ? response.end(tooManyCalls) : serve(request, response)));
    });
  };
}
