import {
  categorySchema,
  LIMITS,
  MINUTE_MS,
  type PlanFilterQuery,
  type PlanPin,
} from '@nowish/contract';
import {DateTime} from 'luxon';
import {z} from 'zod';
import {getDayEnd, toTimestamp} from '../../utils/dayEnd';

export const TIME_FILTERS = ['any', 'now', 'today', 'tomorrow', 'week'] as const;
export type TimeFilter = (typeof TIME_FILTERS)[number];

export const filtersSchema = z.object({
  category: categorySchema.nullable(),
  time: z.enum(TIME_FILTERS),
  /** Null unless the user chose a distance. */
  radiusKm: z.number().min(LIMITS.filterRadiusKm.min).max(LIMITS.filterRadiusKm.max).nullable(),
  includeFull: z.boolean(),
});
export type Filters = z.infer<typeof filtersSchema>;

/** The defaults of the Filters sheet, which does not hold the category. */
export const DEFAULT_SHEET_FILTERS: Omit<Filters, 'category'> = {
  time: 'any',
  radiusKm: null,
  includeFull: false,
};

type StartRange = Pick<PlanFilterQuery, 'startsFrom' | 'startsBefore'>;

const NOW_LEAD_MS = 30 * MINUTE_MS;
/** The bound of `now` advances in steps, because each new value filters every pin again. */
const NOW_STEP_MS = 5 * MINUTE_MS;

/** A plan that starts before this timestamp counts as "Now" in the filter, on the map and in the feed. */
export function getNowEnd(nowMs: number): string {
  return new Date(nowMs - (nowMs % NOW_STEP_MS) + NOW_STEP_MS + NOW_LEAD_MS).toISOString();
}

/** Days are calendar days in `timeZone`, as in the labels of the plan cards. */
export function getStartRange(time: TimeFilter, nowMs: number, timeZone: string): StartRange {
  if (time === 'any') return {};
  if (time === 'now') return {startsBefore: getNowEnd(nowMs)};
  const now = DateTime.fromMillis(nowMs, {zone: timeZone});
  if (time === 'today') return {startsBefore: toTimestamp(getDayEnd(now))};
  if (time === 'week') return {startsBefore: toTimestamp(getDayEnd(now.endOf('week')))};
  const tomorrow = now.plus({days: 1}).startOf('day');
  return {startsFrom: toTimestamp(tomorrow), startsBefore: toTimestamp(getDayEnd(tomorrow))};
}

/** UTC timestamps compare as strings, which avoids parsing thousands of them. */
export function isInStartRange(
  {startAt}: Pick<PlanPin, 'startAt'>,
  {startsFrom, startsBefore}: StartRange,
): boolean {
  return (!startsFrom || startAt >= startsFrom) && (!startsBefore || startAt < startsBefore);
}
