import { limits } from '@live-topic-voting/contract';
import type { Context } from '~/lib/context';
import { Refusal } from '~/lib/refusal';
import { ballotOn } from '~/services/topics/viewer-state';
import { knownTopic } from '~/services/topics/topic-row';
import { revisionsOf } from '~/services/voting/watch-queries';
import { Channel } from './channel';
import type { Peer } from './peer';

/** Which sockets watch which topics. */
export class Subscriptions {
  private readonly channels = new Map<string, Channel>();

  constructor(private readonly context: Context) {}

  async subscribe(peer: Peer, topicId: string): Promise<void> {
    if (!peer.topicIds.has(topicId) && peer.topicIds.size >= limits.socket.subscriptions) {
      throw new Refusal('too_many_subscriptions');
    }
    peer.topicIds.add(topicId);
    const viewer = peer.session?.member ?? null;
    try {
      const row = await knownTopic(this.context, topicId, viewer);
      // It may have unsubscribed, or gone, during the read.
      if (!peer.topicIds.has(topicId)) return;
      const channel = this.channels.get(topicId) ?? new Channel(this.context, row);
      this.channels.set(topicId, channel);
      const watcher = channel.join(peer);
      const ballot = await ballotOn(this.context, topicId, viewer);
      // Read again now that changes reach the channel: one may have been made before it existed.
      channel.answerSubscription(
        watcher,
        await knownTopic(this.context, topicId, viewer),
        ballot !== null,
      );
    } catch (error) {
      this.unsubscribe(peer, topicId);
      throw error;
    }
  }

  unsubscribe(peer: Peer, topicId: string): void {
    peer.topicIds.delete(topicId);
    const channel = this.channels.get(topicId);
    channel?.leave(peer);
    if (channel?.isEmpty) this.channels.delete(topicId);
  }

  topicChanged(topicId: string): void {
    this.channels.get(topicId)?.refresh();
  }

  checkDeadlines(): void {
    for (const channel of this.channels.values()) channel.checkDeadline();
  }

  /** Finds changes whose announcement was lost, as when a process died just after its commit. */
  async catchUp(): Promise<void> {
    if (this.channels.size === 0) return;
    for (const { id, revision } of await revisionsOf(this.context, [...this.channels.keys()])) {
      if (this.channels.get(id)?.isBehind(revision)) this.topicChanged(id);
    }
  }
}
