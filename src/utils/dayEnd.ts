import type {DateTime} from 'luxon';

export const DAY_END_HOUR = 5;

/** A day includes the night that follows it. */
export function getDayEnd(day: DateTime): DateTime {
  return day.plus({days: 1}).set({hour: DAY_END_HOUR}).startOf('hour');
}

/** Returns the UTC format of the API's timestamps. */
export function toTimestamp(instant: DateTime): string {
  return instant.toJSDate().toISOString();
}
