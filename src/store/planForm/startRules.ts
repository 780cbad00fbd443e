import {getPlanStartMs, LIMITS, MINUTE_MS, type Plan} from '@nowish/contract';
import {DateTime, type DateObjectUnits} from 'luxon';
import type {CustomStart, StartChoice} from '../../types/PlanFormValues';
import {getSupportedTimeZone, type TimeZoneSource} from '../../utils/timeZone';

export const QUICK_START_OFFSETS_MIN = [0, 30, 60];
export const DEFAULT_START: StartChoice = {type: 'relative', offsetMin: 30};
const TONIGHT_HOUR = 20;

function createCustomStart(dateTime: DateTime): CustomStart {
  const localDateTime = dateTime.toISO({precision: 'minute', includeOffset: false});
  if (!localDateTime) throw new Error(`dateTime is invalid: ${dateTime.invalidExplanation}`);
  return {type: 'custom', localDateTime};
}

/** Returns the fields of `start` as a UTC date-time, which no daylight-saving change can shift. */
export function getWallClock(start: CustomStart): DateTime {
  return DateTime.fromISO(start.localDateTime, {zone: 'utc'});
}

export function setWallClock(start: CustomStart, units: DateObjectUnits): CustomStart {
  return createCustomStart(getWallClock(start).set(units));
}

export function resolveStartMs(start: StartChoice, timeZone: string, nowMs: number): number {
  return start.type === 'relative'
    ? nowMs + start.offsetMin * MINUTE_MS
    : DateTime.fromISO(start.localDateTime, {zone: timeZone}).toMillis();
}

export function convertToCustomStart(instantMs: number, timeZone: string): CustomStart {
  return createCustomStart(DateTime.fromMillis(instantMs, {zone: timeZone}));
}

/** Returns the first full hour that is later than every quick start. */
export function getInitialCustomStart(timeZone: string, nowMs: number): CustomStart {
  return createCustomStart(
    DateTime.fromMillis(nowMs, {zone: timeZone}).plus({hours: 2}).startOf('hour'),
  );
}

/** Returns 20:00 today or, later in the evening, the first full hour after the default start. */
export function getTonightStart(timeZone: string, nowMs: number): CustomStart {
  const now = DateTime.fromMillis(nowMs, {zone: timeZone});
  const start = DateTime.max(now.set({hour: TONIGHT_HOUR}), now.plus({minutes: 90}));
  return createCustomStart(start.startOf('hour'));
}

/** Returns the calendar days on which a plan can start, as wall-clock times. */
export function getSelectableDays(timeZone: string, nowMs: number): DateTime[] {
  const today = getWallClock(convertToCustomStart(nowMs, timeZone));
  return Array.from({length: LIMITS.start.maxFutureDays + 1}, (_, days) => today.plus({days}));
}

/** Returns the first start after `nowMs` with the weekday and wall-clock time of `plan`. */
export function getNextOccurrence(
  plan: Pick<Plan, 'startAt'> & TimeZoneSource,
  nowMs: number,
): CustomStart {
  const timeZone = getSupportedTimeZone(plan);
  const {weekday, hour, minute} = DateTime.fromMillis(getPlanStartMs(plan), {zone: timeZone});
  const today = getWallClock(convertToCustomStart(nowMs, timeZone));
  const inCurrentWeek = today.set({hour, minute}).plus({days: weekday - today.weekday});
  const hasPassed = resolveStartMs(createCustomStart(inCurrentWeek), timeZone, nowMs) <= nowMs;
  return createCustomStart(inCurrentWeek.plus({weeks: hasPassed ? 1 : 0}));
}
