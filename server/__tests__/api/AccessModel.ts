import type {Audience} from '@nowish/contract';

/** Users are indexes. The host also owns the plan's group. */
export const HOST = 0;

/** The access rules of one plan, restated from the product's description and not from the server. */
export class AccessModel {
  readonly rsvpStates = new Map<number, 'going' | 'left' | 'removed'>([[HOST, 'going']]);
  readonly requesters = new Set<number>();
  /** Those who have accepted the current link. */
  readonly linkHolders = new Set<number>();
  private readonly blocks = new Set<string>();
  private readonly blockRemovals = new Set<number>();
  /** Everyone but the host who is going or ever was. */
  readonly joinedUsers = new Set<number>();

  constructor(
    public audience: Audience,
    readonly groupMembers: Set<number>,
    readonly invitees: Set<number>,
  ) {}

  isGoing(user: number) {
    return this.rsvpStates.get(user) === 'going';
  }

  hasBlocked(blocker: number, blocked: number) {
    return this.blocks.has(`${blocker}:${blocked}`);
  }

  isInvited(user: number) {
    return this.groupMembers.has(user) || this.invitees.has(user);
  }

  mustAsk(user: number) {
    return this.audience === 'approval' && !this.isInvited(user) && !this.rsvpStates.has(user);
  }

  private isHiddenByBlock(user: number) {
    const attendees = [...this.rsvpStates.keys()].filter(other => this.isGoing(other));
    return (this.isGoing(user) ? [HOST] : attendees).some(
      other => this.hasBlocked(user, other) || this.hasBlocked(other, user),
    );
  }

  getAccessLevel(user: number, hasLink = false) {
    const rsvpState = this.rsvpStates.get(user);
    if (this.isHiddenByBlock(user) || rsvpState === 'removed') return 'none';
    if (rsvpState === 'going' || this.isInvited(user) || this.audience === 'public') return 'full';
    if (
      rsvpState === 'left' ||
      hasLink ||
      this.linkHolders.has(user) ||
      this.audience === 'approval'
    )
      return 'summary';
    return 'none';
  }

  setRsvpState(user: number, state: 'going' | 'left' | 'removed') {
    this.rsvpStates.set(user, state);
    this.requesters.delete(user);
    if (state === 'going') this.joinedUsers.add(user);
  }

  addBlock(blocker: number, blocked: number) {
    this.blocks.add(`${blocker}:${blocked}`);
    if (blocker !== HOST && blocked !== HOST) return;
    const member = blocker === HOST ? blocked : blocker;
    this.groupMembers.delete(member);
    this.requesters.delete(member);
    if (!this.isGoing(member)) return;
    this.setRsvpState(member, blocker === HOST ? 'removed' : 'left');
    if (blocker === HOST) this.blockRemovals.add(member);
  }

  deleteBlock(blocker: number, blocked: number) {
    this.blocks.delete(`${blocker}:${blocked}`);
    if (blocker === HOST && this.blockRemovals.delete(blocked)) this.setRsvpState(blocked, 'left');
  }
}
