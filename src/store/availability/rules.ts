import {HOUR_MS, LIMITS, MINUTE_MS, type AvailabilityCounts, type Category} from '@nowish/contract';
import {DateTime} from 'luxon';
import {DAY_END_HOUR, getDayEnd} from '../../utils/dayEnd';

export interface PeriodEnds {
  defaultEndMs: number;
  longEndMs: number;
  /** False in the morning, when the longest period ends before midnight. */
  isTonight: boolean;
}

export function getPeriodEnds(nowMs: number, timeZone: string): PeriodEnds {
  const now = DateTime.fromMillis(nowMs, {zone: timeZone});
  const nightEndMs = getDayEnd(now.hour < DAY_END_HOUR ? now.minus({days: 1}) : now).toMillis();
  // The margin covers a clock that is a few seconds ahead of the server's.
  const maxEndMs = nowMs + LIMITS.availability.maxHours * HOUR_MS - MINUTE_MS;
  return {
    defaultEndMs: nowMs + LIMITS.availability.defaultHours * HOUR_MS,
    longEndMs: Math.min(nightEndMs, maxEndMs),
    isTonight: nightEndMs - maxEndMs <= DAY_END_HOUR * HOUR_MS,
  };
}

/** Returns the one of `categories` for which the most people are free, if anyone is. */
export function findTopCategory(
  counts: AvailabilityCounts | null,
  categories: readonly Category[],
): Category | undefined {
  if (!counts) return undefined;
  const maxCount = Math.max(1, ...categories.map(category => counts.categoryCounts[category]));
  return categories.find(category => counts.categoryCounts[category] === maxCount);
}
