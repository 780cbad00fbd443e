import {SECOND_MS} from '@nowish/contract';
import mitt from 'mitt';

// The Date header has a resolution of one second and is delayed by the response's latency.
const TOLERANCE_MS = 5 * SECOND_MS;

/** The server's time, so that a wrong device clock affects neither countdowns nor start times. */
export default class ServerClock {
  readonly events = mitt<{corrected: {nowMs: number}}>();
  private offsetMs = 0;

  getNowMs(): number {
    return Date.now() + this.offsetMs;
  }

  toDeviceTimeMs(serverTimeMs: number): number {
    return serverTimeMs - this.offsetMs;
  }

  synchronize(dateHeader: string): void {
    const measuredOffsetMs = Date.parse(dateHeader) - Date.now();
    if (Math.abs(measuredOffsetMs - this.offsetMs) > TOLERANCE_MS) {
      this.offsetMs = measuredOffsetMs;
      this.events.emit('corrected', {nowMs: this.getNowMs()});
    }
  }
}
