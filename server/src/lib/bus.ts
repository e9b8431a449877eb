import { EventEmitter } from 'node:events';

/** Each carries the id of what changed. */
export const changeKinds = [
  'topic',
  'sessions',
  'activity',
  'activityRead',
  'pulse',
  'moderation',
  'community',
] as const;
type ChangeKind = (typeof changeKinds)[number];

/**
 * Tells live sockets that something was committed. A change is only a hint to read the database
 * again, so one that is lost or repeated delays a screen and never falsifies it.
 */
export class Bus extends EventEmitter<
  Record<ChangeKind, [id: string]> & {
    /** Every change made by this process, for the relay to pass on. */
    published: [kind: ChangeKind, id: string];
    /** Changes may have been missed, or the clock has jumped. */
    resync: [];
  }
> {
  publish(kind: ChangeKind, id: string): void {
    this.emit(kind, id);
    this.emit('published', kind, id);
  }
}
