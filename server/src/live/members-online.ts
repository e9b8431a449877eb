import { closeCodes, type ServerMessage } from '@live-topic-voting/contract';
import { isDeepStrictEqual } from 'node:util';
import type { Context } from '~/lib/context';
import { memberOfSession } from '~/services/accounts/sessions';
import { activityMessage } from '~/services/notifications/reply-notices';
import { frameOf } from './frame';
import { forEachYielding, type Peer } from './peer';

/** The signed-in sockets on this process, and what is sent to members rather than to watchers. */
export class MembersOnline {
  private readonly devices = new Map<string, Set<Peer>>();

  constructor(private readonly context: Context) {}

  add(peer: Peer): void {
    const id = peer.session?.member.id;
    if (id) this.devices.set(id, (this.devices.get(id) ?? new Set()).add(peer));
  }

  remove(peer: Peer): void {
    const id = peer.session?.member.id ?? '';
    const devices = this.devices.get(id);
    devices?.delete(peer);
    if (devices?.size === 0) this.devices.delete(id);
  }

  /**
   * Closes the sockets whose token has ended, and tells the rest of a change to their account. With
   * no member named it checks everyone, which finds the suspensions that have run out.
   */
  async checkSessions(memberId?: string): Promise<void> {
    const peers = memberId ? [...(this.devices.get(memberId) ?? [])] : this.everyone();
    const check = async (peer: Peer): Promise<void> => {
      const { session, socket } = peer;
      if (!session) return;
      const member = await memberOfSession(this.context, session.tokenDigest);
      if (!member) return socket.close(closeCodes.signedOut, 'Signed out');
      if (memberId || !isDeepStrictEqual(member, session.member)) peer.send({ type: 'account' });
      session.member = member;
    };
    // A few hundred at a time, so that many sockets do not block the event loop.
    while (peers.length > 0) await Promise.all(peers.splice(0, 250).map(check));
  }

  send(memberId: string, message: ServerMessage): void {
    for (const peer of this.devices.get(memberId) ?? []) peer.send(message);
  }

  async deliverActivity(activityId: string): Promise<void> {
    if (this.devices.size === 0) return;
    const news = await activityMessage(this.context, activityId, (id) => this.devices.has(id));
    if (news) this.send(news.memberId, news.message);
  }

  announcePulse(): Promise<void> {
    const frame = frameOf({ type: 'pulse' });
    return forEachYielding(this.everyone(), (peer) => peer.sendFrame(frame));
  }

  announceModeration(): Promise<void> {
    const moderators = this.everyone().filter((peer) => peer.session?.member.role === 'moderator');
    return forEachYielding(moderators, (peer) => peer.send({ type: 'moderation' }));
  }

  private everyone(): Peer[] {
    return [...this.devices.values()].flatMap((devices) => [...devices]);
  }
}
