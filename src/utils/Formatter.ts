import {DAY_MS, getPlanEndMs, getPlanStartMs, MINUTE_MS, type PlanFacts} from '@nowish/contract';
import {lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import type {TFunction} from 'i18next';
import {DateTime} from 'luxon';
import type {DeviceLocale} from '../platform/LocaleProvider';
import {getSupportedTimeZone, type TimeZoneSource} from './timeZone';

type PlanStart = Pick<PlanFacts, 'startAt'> & TimeZoneSource;
type PlanSchedule = PlanStart & Pick<PlanFacts, 'durationMin'>;
/** A zone name that the device supports, or a plan or city, whose zone it may not. */
type Zone = string | TimeZoneSource;

const MILE_COUNTRY_CODES = ['US', 'GB', 'LR', 'MM'];
export const KM_PER_MILE = 1.609344;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const CACHED_MINUTE_COUNT = 64;

// Constructing a format, as each call of `toLocaleString` does, costs far more than using one.
const getNumberFormat = weakMapMemoize(
  (languageTag: string, fractionDigits: number) =>
    new Intl.NumberFormat(languageTag, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }),
);

// Luxon derives a zone's offset from `Intl.DateTimeFormat`, and the rows of a list share few minutes.
const getMinuteDateTime = lruMemoize(
  (minuteNumber: number, zone: string, locale: string) =>
    DateTime.fromMillis(minuteNumber * MINUTE_MS, {zone, locale}),
  {maxSize: CACHED_MINUTE_COUNT},
);

function getDayNumber({year, month, day}: DateTime): number {
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

/** Formats times and distances in the app's language, with the device's clock and units. */
export default class Formatter {
  readonly languageTag: string;
  readonly usesMiles: boolean;

  constructor(
    private readonly t: TFunction,
    language: string,
    private readonly device: DeviceLocale,
  ) {
    this.languageTag = device.languageTags.find(tag => tag.split('-')[0] === language) ?? language;
    this.usesMiles = MILE_COUNTRY_CODES.includes(device.countryCode);
  }

  /** "1.5 km" */
  formatDistance(distanceKm: number, fractionDigits = 1): string {
    const distance = getNumberFormat(this.languageTag, fractionDigits).format(
      this.usesMiles ? distanceKm / KM_PER_MILE : distanceKm,
    );
    return this.t(this.usesMiles ? 'format.miles' : 'format.kilometres', {distance});
  }

  /** "1 h 30 min" */
  formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
    const minutes = totalMinutes % MINUTES_PER_HOUR;
    if (hours === 0) return this.t('format.minutes', {minutes});
    return minutes === 0
      ? this.t('format.hours', {hours})
      : this.t('format.hoursAndMinutes', {hours, minutes});
  }

  /** One unit: "25 min" or "3 h". */
  formatApproximateDuration(minutes: number): string {
    return minutes < 100 && minutes !== MINUTES_PER_HOUR
      ? this.t('format.minutes', {minutes})
      : this.t('format.hours', {hours: Math.round(minutes / MINUTES_PER_HOUR)});
  }

  /** "3 h" ("2 h 30 min" if `isExact`), or "2 days" beyond 24 hours, in the calendar days of `formatDay`. */
  formatTimeUntilStart(plan: PlanStart, nowMs: number, {isExact = false} = {}): string {
    const startMs = getPlanStartMs(plan);
    const minutes = Math.max(1, Math.round((startMs - nowMs) / MINUTE_MS));
    const dayCount = minutes > MINUTES_PER_DAY ? this.getDayOffset(startMs, nowMs, plan) : 0;
    if (dayCount > 0) return this.t('format.days', {count: dayCount});
    return isExact ? this.formatDuration(minutes) : this.formatApproximateDuration(minutes);
  }

  /** "18:05" or "6:05 PM" */
  formatTime(instantMs: number, timeZone?: Zone): string {
    const time = this.toDateTime(instantMs, timeZone);
    if (this.device.uses24HourClock) return time.toFormat('HH:mm');
    // Luxon's day-period token relies on formatToParts, which Hermes on iOS splits at punctuation.
    return this.t(time.hour < 12 ? 'format.timeAm' : 'format.timePm', {
      time: time.toFormat('h:mm'),
    });
  }

  /** "Today", "Tomorrow", "Yesterday", "Sat" within a week, else "27 Dec", by calendar days in `timeZone`. */
  formatDay(instantMs: number, nowMs: number, timeZone?: Zone): string {
    const dayOffset = this.getDayOffset(instantMs, nowMs, timeZone);
    if (dayOffset === 0) return this.t('format.today');
    if (dayOffset === 1) return this.t('format.tomorrow');
    if (dayOffset === -1) return this.t('format.yesterday');
    return this.formatDate(
      instantMs,
      Math.abs(dayOffset) < 7 ? {weekday: 'short'} : {day: 'numeric', month: 'short'},
      timeZone,
    );
  }

  /** The time for an instant of today, else its day. */
  formatTimestamp(instantMs: number, nowMs: number): string {
    return this.getDayOffset(instantMs, nowMs) === 0
      ? this.formatTime(instantMs)
      : this.formatDay(instantMs, nowMs);
  }

  formatDate(instantMs: number, options: Intl.DateTimeFormatOptions, timeZone?: Zone): string {
    return this.toDateTime(instantMs, timeZone).toLocaleString(options);
  }

  /** "Oct 2026" for a `month` of "2026-10". */
  formatMonth(month: string): string {
    return this.formatDate(
      Date.parse(`${month}-01T00:00:00Z`),
      {month: 'short', year: 'numeric'},
      'utc',
    );
  }

  /** "19:00", or "19:00 Lisbon time" on a device whose clock differs from the plan's. */
  formatPlanTime(instantMs: number, plan: PlanStart): string {
    return this.appendZone(this.formatTime(instantMs, plan), plan);
  }

  /** "Today, 19:00", in the plan's time zone. */
  formatPlanStart(plan: PlanStart, nowMs: number): string {
    return this.prependDay(this.formatPlanTime(getPlanStartMs(plan), plan), plan, nowMs);
  }

  /** "19:00–21:00", or "19:00–21:00 Lisbon time" on a device whose clock differs from the plan's. */
  formatPlanTimeRange(plan: PlanSchedule): string {
    const start = this.formatTime(getPlanStartMs(plan), plan);
    const end = this.formatTime(getPlanEndMs(plan), plan);
    return this.appendZone(this.t('format.timeRange', {start, end}), plan);
  }

  /** "Today, 19:00–21:00" */
  formatPlanSchedule(plan: PlanSchedule, nowMs: number): string {
    return this.prependDay(this.formatPlanTimeRange(plan), plan, nowMs);
  }

  private prependDay(time: string, plan: PlanStart, nowMs: number): string {
    return this.t('format.dayAndTime', {
      day: this.formatDay(getPlanStartMs(plan), nowMs, plan),
      time,
    });
  }

  private appendZone(time: string, plan: PlanStart): string {
    const start = this.toDateTime(getPlanStartMs(plan), plan);
    if (start.offset === start.setZone(this.device.timeZone).offset) return time;
    const city = /^(?!Etc\/).+\/([^/]+)$/.exec(plan.timeZone)?.[1];
    return city
      ? this.t('format.timeInCity', {time, city: city.replaceAll('_', ' ')})
      : this.t('format.timeWithOffset', {time, offset: start.toFormat('Z')});
  }

  private getDayOffset(instantMs: number, nowMs: number, timeZone?: Zone): number {
    return (
      getDayNumber(this.toDateTime(instantMs, timeZone)) -
      getDayNumber(this.toDateTime(nowMs, timeZone))
    );
  }

  private toDateTime(instantMs: number, timeZone: Zone = this.device.timeZone): DateTime {
    const zone = typeof timeZone === 'string' ? timeZone : getSupportedTimeZone(timeZone);
    return getMinuteDateTime(Math.floor(instantMs / MINUTE_MS), zone, this.languageTag);
  }
}
