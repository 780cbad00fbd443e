import type {ArrivalStatus, Category, RsvpState} from '@nowish/contract';
import type {Generated, GeneratedAlways} from 'kysely';

export interface PlansTable {
  id: Generated<string>;
  hostId: string | null;
  clientId: string;
  pitch: string;
  category: Category;
  placeName: string;
  lat: number;
  lng: number;
  geohash: string;
  isApproximate: Generated<boolean>;
  startAt: Date;
  endAt: GeneratedAlways<Date>;
  durationMin: number;
  timeZone: string;
  capacity: number | null;
  goingCount: Generated<number>;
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
  arrivalStatus: ArrivalStatus | null;
  changedAt: Date;
}

interface CapacityAlertsTable {
  planId: string;
  userId: string;
  createdAt: Date;
}

export interface PlanTables {
  plans: PlansTable;
  rsvps: RsvpsTable;
  capacityAlerts: CapacityAlertsTable;
}
