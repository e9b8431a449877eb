import { toHttpRequest, type RequestOf, type RouteName } from '@live-topic-voting/contract';
import { connect } from 'node:net';

export interface PipelinedCall {
  name: RouteName;
  input: RequestOf<RouteName>;
  token?: string;
}

function requestText({ name, input, token }: PipelinedCall): string {
  const { method, path, body } = toHttpRequest(name, input);
  const json = body ? JSON.stringify(body) : '';
  const head = [`${method} ${path} HTTP/1.1`, 'host: localhost'];
  if (token) head.push(`authorization: Bearer ${token}`);
  if (json) head.push(`content-length: ${Buffer.byteLength(json)}`);
  return `${head.join('\r\n')}\r\n\r\n${json}`;
}

/** Sends every call down one connection without waiting, and resolves to the replies' statuses. */
export async function pipeline(url: string, calls: PipelinedCall[]): Promise<number[]> {
  const { hostname, port } = new URL(url);
  const socket = connect(Number(port), hostname).setEncoding('latin1');
  socket.write(calls.map(requestText).join(''));

  const statuses: number[] = [];
  let unread = '';
  for await (const chunk of socket) {
    // Split at each status line, so the last piece is what may hold the start of the next one.
    const pieces = (unread + String(chunk)).split(/HTTP\/1\.1 (\d{3}) /);
    statuses.push(...pieces.filter((_, index) => index % 2 === 1).map(Number));
    unread = pieces.at(-1) ?? '';
    if (statuses.length === calls.length) break;
  }
  return statuses;
}
