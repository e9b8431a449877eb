import { Duplex } from 'node:stream';
import type { Exchange } from './engine';

/** What the `pg` driver needs of a socket. The driver corks a query's messages, so they cross threads together. */
export class EngineSocket extends Duplex {
  constructor(private readonly exchange: Exchange) {
    super();
  }

  connect(): void {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay(): void {}

  ref(): void {}

  override _read(): void {}

  override _writev(writes: { chunk: Buffer }[], done: (error?: Error) => void): void {
    this.exchange(writes.map(({ chunk }) => chunk)).then((reply) => {
      this.push(reply);
      done();
    }, done);
  }

  override _final(done: () => void): void {
    this.push(null);
    done();
  }
}
