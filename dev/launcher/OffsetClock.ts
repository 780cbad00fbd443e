import type {Clock} from '../../server/src/clock';

/** Runs at the speed of the system clock, `offsetMs` ahead of it. */
export class OffsetClock implements Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}
