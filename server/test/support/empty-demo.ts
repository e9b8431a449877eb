import { once } from 'node:events';
import { connect } from 'node:net';

export interface EmptyDemo {
  url: string;
  stop: () => Promise<void>;
}

/** A new server with the stand-ins and no data, from the run's demo-host.ts. */
export async function startEmptyDemo(settings: Record<string, string> = {}): Promise<EmptyDemo> {
  const socket = connect(Number(process.env.DEMO_HOST_PORT), '127.0.0.1');
  const closed = once(socket, 'close').then(() => undefined);
  socket.write(JSON.stringify(settings));
  const address = await Promise.race([once(socket, 'data'), closed]);
  if (!address) throw new Error('The host of the test servers has ended');
  return {
    url: String(address[0]),
    stop: () => {
      socket.end();
      return closed;
    },
  };
}
