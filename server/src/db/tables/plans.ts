import type {ArrivalStatus, Audience, Category, RsvpState} from '@nowish/contract';
import type {Generated, GeneratedAlways} from 'kysely';

export interface PlansTable {
  id: Generated<string>;
  hostId: string | null;
  clientId: string;
  pitch: string;
  details: string | null;
  category: Category;
  audience: Audience;
  placeName: string;
  lat: number;
  lng: number;
  geohash: string;
  isApproximate: Generated<boolean>;
  /**
   * The position that searches, area events and alerts match: the place of a public plan, and
   * otherwise the centre of its geohash-6 cell.
   */
  searchLat: GeneratedAlways<number>;
  searchLng: GeneratedAlways<number>;
  /** The place name for summary access. Empty for a public plan, and far from any town. */
  areaName: Generated<string>;
  startAt: Date;
  endAt: GeneratedAlways<Date>;
  durationMin: number;
  timeZone: string;
  capacity: number | null;
  /** Attendees and their guests. */
  goingCount: Generated<number>;
  minimumCount: number | null;
  /** When to tell the host if the plan is short of its minimum. Null once checked. */
  minimumWarningAt: Date | null;
  maxGuestCount: Generated<number>;
  /** A series continues from its plan that is weekly and has no successor. */
  isWeekly: Generated<boolean>;
  hasSuccessor: Generated<boolean>;
  /** The start that the host last chose, whose local time later weeks repeat. Null for `startAt`. */
  seriesStartAt: Date | null;
  /** The consecutive earlier uncancelled plans of the series that only the host joined. */
  emptyPlanCount: Generated<number>;
  /** Someone other than the host has had a seat. */
  wasJoined: Generated<boolean>;
  previousPlanId: string | null;
  groupId: string | null;
  /** The attendees have had their one `group_invitation`. */
  isGroupInvitationSent: Generated<boolean>;
  pinnedMessageId: string | null;
  coverMediaId: string | null;
  /**
   * Selects the rows of the partial indexes. Cancellation clears it at once, and a sweep clears it
   * after the end, so a query for live plans is `is_live and end_at > now`.
   */
  isLive: Generated<boolean>;
  version: Generated<number>;
  /** The iCalendar SEQUENCE, which an edit or a cancellation increments. */
  calendarSequence: Generated<number>;
  /** The `sequenceNumber` of the newest chat message. */
  lastSequenceNumber: Generated<number>;
  cancelledAt: Date | null;
  createdAt: Date;
  updatedAt: Date;
}

interface RsvpsTable {
  planId: string;
  userId: string;
  /** The plan's `version` when `state` last changed. It orders attendees by join, host first. */
  planVersion: number;
  state: RsvpState;
  guestCount: Generated<number>;
  /** False for a declined requester and a carried-over removal: that user never had a seat. */
  hasJoined: Generated<boolean>;
  isRemovedByBlock: Generated<boolean>;
  /** When the user joined through the invitation link. */
  linkJoinedAt: Date | null;
  arrivalStatus: ArrivalStatus | null;
  changedAt: Date;
}

interface CapacityAlertsTable {
  planId: string;
  userId: string;
  createdAt: Date;
}

/** A closed request is kept, so that its note can still be reported. */
interface JoinRequestsTable {
  id: Generated<string>;
  planId: string;
  userId: string;
  note: string | null;
  guestCount: number;
  createdAt: Date;
  closedAt: Date | null;
}

/** The users whom `previousPlanId` carried over. */
interface PlanInviteesTable {
  planId: string;
  userId: string;
  /** The consecutive earlier plans that the user did not go to. */
  missedCount: Generated<number>;
  /** The user is not invited, and is not carried over even if going. */
  isStopped: Generated<boolean>;
}

/** Exactly one of `planId` and `groupId` is null. */
interface InvitationLinksTable {
  token: string;
  planId: string | null;
  groupId: string | null;
  createdAt: Date;
}

/** The users who accepted a plan's link without getting a seat. */
interface LinkHoldersTable {
  planId: string;
  userId: string;
}

export interface PlanTables {
  plans: PlansTable;
  rsvps: RsvpsTable;
  capacityAlerts: CapacityAlertsTable;
  joinRequests: JoinRequestsTable;
  planInvitees: PlanInviteesTable;
  invitationLinks: InvitationLinksTable;
  linkHolders: LinkHoldersTable;
}
