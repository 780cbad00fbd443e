import type {Clock} from '../../src/clock';

/** A Wednesday, 12:00 in Montevideo. */
const INITIAL_TIME = '2030-06-12T15:00:00.000Z';

/** Constant until a test moves it. */
export class TestClock implements Clock {
  private nowMs = Date.parse(INITIAL_TIME);

  now() {
    return new Date(this.nowMs);
  }

  advance(durationMs: number) {
    this.nowMs += durationMs;
  }

  setTime(time: Date | string | number) {
    this.nowMs = new Date(time).getTime();
  }

  /** Returns the ISO timestamp `offsetMs` from now. */
  getTimestamp(offsetMs = 0) {
    return new Date(this.nowMs + offsetMs).toISOString();
  }
}
