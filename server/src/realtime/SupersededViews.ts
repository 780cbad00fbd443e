import {MINUTE_MS} from '@nowish/contract';
import {LRUCache} from 'lru-cache';

/** Exceeds the time from reading a view to the end of its fan-out. */
const RETENTION_MS = MINUTE_MS;
const MAX_USER_COUNT = 100_000;
const ALL_PLANS_KEY = '*';

/** Records when a user's view of a plan changed in a way that another event tells them of. */
export class SupersededViews {
  private readonly timesByUserId = new LRUCache<string, Map<string, number>>({
    max: MAX_USER_COUNT,
    ttl: RETENTION_MS,
  });

  /** Without `planId`, supersedes the user's views of every plan. */
  add(userId: string, planId: string = ALL_PLANS_KEY): void {
    const nowMs = performance.now();
    const recentTimes = [...(this.timesByUserId.get(userId) ?? [])].filter(
      ([, timeMs]) => timeMs > nowMs - RETENTION_MS,
    );
    this.timesByUserId.set(userId, new Map(recentTimes).set(planId, nowMs));
  }

  /** Returns a predicate for the user's view of a plan whose read started at `readAtMs`. */
  createPredicate(userId: string): (planId: string, readAtMs: number) => boolean {
    const times = this.timesByUserId.get(userId);
    return (planId, readAtMs) =>
      Math.max(times?.get(planId) ?? 0, times?.get(ALL_PLANS_KEY) ?? 0) > readAtMs;
  }
}
