import type {ArrivalStatus, Category} from '@nowish/contract';
import type {IllustrationName} from './illustrations';
import type {PersonKey} from './people';

export interface DemoMessage {
  sender: PersonKey;
  text: string;
  photo?: IllustrationName;
  arrivalStatus?: ArrivalStatus;
  /** The host reports the message with this reason. */
  reportReason?: string;
}

export type DemoStart =
  | {minutesFromNow: number}
  /** The next such hour in Montevideo, moved by `dayOffset` days. */
  | {hour: number; dayOffset?: number};

export interface DemoPlan {
  pitch: string;
  category: Category;
  /** The name of a venue in the OpenStreetMap extract. */
  venue: string;
  start: DemoStart;
  people: [host: PersonKey, ...attendees: PersonKey[]];
  durationMin?: number;
  capacity?: number;
  cover?: IllustrationName;
  messages?: DemoMessage[];
}
