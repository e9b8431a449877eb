import type { TopicStatus } from '@live-topic-voting/contract';
import type { Context } from '~/lib/context';
import { coalesceRuns } from '~/lib/coalesce-runs';
import { presentTally } from '~/services/topics/present-topic';
import { loadTopicRow, statusOf, type TopicRow } from '~/services/topics/topic-row';
import { votersBetween } from '~/services/voting/watch-queries';
import { frameOf } from './frame';
import { forEachYielding, type Peer } from './peer';

interface Watcher {
  peer: Peer;
  hasVoted: boolean;
  /** The last tally it was sent. Unset until its subscription has been answered. */
  seen?: Buffer;
}

/** A tally is serialised twice, however many watchers there are. */
interface Tallies {
  status: TopicStatus;
  forVoters: Buffer;
  forOthers: Buffer;
}

const minWaitMs = 40;

/**
 * The watchers of one topic on this process. Reading and sending are separate loops, so a long
 * round of sends hands each watcher the freshest tally, not the one that the round began with.
 */
export class Channel {
  private readonly watchers = new Map<Peer, Watcher>();
  /** Members who have yet to vote, by id, so that their results can be opened when they do. */
  private readonly yetToVote = new Map<string, Set<Watcher>>();
  private tallies: Tallies;
  /** The row as of which `yetToVote` is known to be right. */
  private checkedAt: TopicRow;

  /** Asks for the topic to be read again. */
  readonly refresh: () => void;
  private readonly broadcast: () => void;

  constructor(
    private readonly context: Context,
    private row: TopicRow,
  ) {
    const onError = (err: unknown): void => context.log.warn({ err }, 'Could not update watchers');
    this.checkedAt = row;
    this.tallies = this.encodeTallies();
    this.refresh = coalesceRuns(() => this.read(), { waitMs: () => minWaitMs / 2, onError });
    // The wait grows with the time that a round of sends takes, which leaves time for votes.
    this.broadcast = coalesceRuns(
      () => forEachYielding(this.watchers.values(), (watcher) => this.update(watcher)),
      {
        waitMs: (costMs) => Math.max(minWaitMs, costMs / 3),
        onError,
      },
    );
  }

  get isEmpty(): boolean {
    return this.watchers.size === 0;
  }

  isBehind(revision: number): boolean {
    return revision > this.checkedAt.revision;
  }

  /** Call before reading the member's ballot, so that one cast meanwhile is caught by either read. */
  join(peer: Peer): Watcher {
    const known = this.watchers.get(peer);
    if (known) return known;
    const watcher: Watcher = { peer, hasVoted: false };
    this.watchers.set(peer, watcher);
    const memberId = peer.session?.member.id;
    if (memberId)
      this.yetToVote.set(memberId, (this.yetToVote.get(memberId) ?? new Set()).add(watcher));
    return watcher;
  }

  answerSubscription(watcher: Watcher, row: TopicRow, hasVoted: boolean): void {
    this.keepIfNewer(row);
    if (this.isBehind(row.revision)) this.refresh();
    if (hasVoted) this.openResultsTo(watcher.peer.session?.member.id);
    if (this.watchers.get(watcher.peer) === watcher) this.deliver(watcher);
  }

  leave(peer: Peer): void {
    const watcher = this.watchers.get(peer);
    const memberId = peer.session?.member.id ?? '';
    const devices = this.yetToVote.get(memberId);
    if (watcher) devices?.delete(watcher);
    if (devices?.size === 0) this.yetToVote.delete(memberId);
    this.watchers.delete(peer);
  }

  /** A topic closes by the clock alone, with no write to announce it. */
  checkDeadline(): void {
    if (statusOf(this.row, this.context.clock.now()) !== this.tallies.status) this.refresh();
  }

  private async read(): Promise<void> {
    const row = await loadTopicRow(this.context, this.row.id);
    if (!row) return;
    if (this.yetToVote.size > 0 && row.participantCount > this.checkedAt.participantCount) {
      const voters = await votersBetween(this.context, this.checkedAt, row);
      for (const memberId of voters) this.openResultsTo(memberId);
    }
    this.checkedAt = row;
    this.keepIfNewer(row);
    this.broadcast();
  }

  /** Reads can finish out of order, and a tally must never go backwards. */
  private keepIfNewer(row: TopicRow): void {
    const isNewer = row.revision > this.row.revision;
    if (isNewer) this.row = row;
    if (isNewer || statusOf(this.row, this.context.clock.now()) !== this.tallies.status) {
      this.tallies = this.encodeTallies();
      this.broadcast();
    }
  }

  private encodeTallies(): Tallies {
    const now = this.context.clock.now();
    return {
      status: statusOf(this.row, now),
      forVoters: frameOf(presentTally(this.row, true, now)),
      forOthers: frameOf(presentTally(this.row, false, now)),
    };
  }

  private openResultsTo(memberId: string | null | undefined): void {
    if (!memberId) return;
    for (const watcher of this.yetToVote.get(memberId) ?? []) watcher.hasVoted = true;
    this.yetToVote.delete(memberId);
  }

  private tallyFor({ hasVoted }: Watcher): Buffer {
    return hasVoted ? this.tallies.forVoters : this.tallies.forOthers;
  }

  private update(watcher: Watcher): void {
    if (watcher.seen && !watcher.seen.equals(this.tallyFor(watcher))) this.deliver(watcher);
  }

  private deliver(watcher: Watcher): void {
    watcher.seen = this.tallyFor(watcher);
    watcher.peer.sendFrame(watcher.seen);
  }
}
