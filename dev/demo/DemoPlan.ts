import type {ArrivalStatus, Category, PlanCreation, ReactionEmoji} from '@nowish/contract';
import type {IllustrationName} from './illustrations';
import type {PersonKey} from './people';

export interface DemoMessage {
  sender: PersonKey;
  text: string;
  photo?: IllustrationName;
  arrivalStatus?: ArrivalStatus;
  /** The index of an earlier message of the same plan. */
  replyToIndex?: number;
  reactions?: Partial<Record<PersonKey, ReactionEmoji>>;
  isPinned?: boolean;
  /** The host reports the message with this reason. */
  reportReason?: string;
}

export type DemoStart =
  | {minutesFromNow: number}
  /** The next such hour in Montevideo, moved by `dayOffset` days. */
  | {hour: number; dayOffset?: number};

export interface DemoGroup {
  name: string;
  /** The owner is the plan's host. */
  members: PersonKey[];
}

type PlanOptions = Pick<
  PlanCreation,
  | 'audience'
  | 'details'
  | 'durationMin'
  | 'capacity'
  | 'minimumCount'
  | 'maxGuestCount'
  | 'isWeekly'
>;

export interface DemoPlan extends Partial<PlanOptions> {
  pitch: string;
  category: Category;
  /** The name of a venue in the OpenStreetMap extract. */
  venue: string;
  start: DemoStart;
  people: [host: PersonKey, ...attendees: PersonKey[]];
  guestCounts?: Partial<Record<PersonKey, number>>;
  /** The notes of the requests that wait for the host. */
  joinNotes?: Partial<Record<PersonKey, string>>;
  group?: DemoGroup;
  cover?: IllustrationName;
  messages?: DemoMessage[];
}
