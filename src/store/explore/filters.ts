import {
  categorySchema,
  getPlanStartMs,
  hasRemainingCapacity,
  LIMITS,
  MINUTE_MS,
  type Plan,
  type PlanFilterQuery,
  type PlanPin,
} from '@nowish/contract';
import {DateTime} from 'luxon';
import {z} from 'zod';
import type {StoredPlan} from '../../types/StoredPlan';
import {isInSearchArea} from '../../utils/mapRegion';

export const TIME_FILTERS = ['any', 'now', 'today', 'tomorrow', 'week'] as const;
export type TimeFilter = (typeof TIME_FILTERS)[number];

export const filtersSchema = z.object({
  category: categorySchema.nullable(),
  time: z.enum(TIME_FILTERS),
  radiusKm: z.number().min(LIMITS.filterRadiusKm.min).max(LIMITS.filterRadiusKm.max),
  includeFull: z.boolean(),
});
export type Filters = z.infer<typeof filtersSchema>;

/** The defaults of the Filters sheet, which does not hold the category. */
export const DEFAULT_SHEET_FILTERS: Omit<Filters, 'category'> = {
  time: 'any',
  radiusKm: LIMITS.radiusKm.default,
  includeFull: false,
};

type StartRange = Pick<PlanFilterQuery, 'startsFrom' | 'startsBefore'>;

const NOW_LEAD_MS = 30 * MINUTE_MS;
/** The bound of `now` advances in steps, because each new value repeats the search. */
const NOW_STEP_MS = 5 * MINUTE_MS;
const DAY_END_HOUR = 5;

function toTimestamp(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

/** A day includes the night that follows it. */
function getDayEnd(day: DateTime): string {
  return toTimestamp(day.plus({days: 1}).set({hour: DAY_END_HOUR}).startOf('hour').toMillis());
}

/** Days are calendar days in `timeZone`, as in the labels of the plan cards. */
export function getStartRange(time: TimeFilter, nowMs: number, timeZone: string): StartRange {
  if (time === 'any') return {};
  if (time === 'now')
    return {startsBefore: toTimestamp(nowMs - (nowMs % NOW_STEP_MS) + NOW_STEP_MS + NOW_LEAD_MS)};
  const now = DateTime.fromMillis(nowMs, {zone: timeZone});
  if (time === 'today') return {startsBefore: getDayEnd(now)};
  if (time === 'week') return {startsBefore: getDayEnd(now.endOf('week'))};
  const tomorrow = now.plus({days: 1}).startOf('day');
  return {startsFrom: toTimestamp(tomorrow.toMillis()), startsBefore: getDayEnd(tomorrow)};
}

export function isInStartRange(
  plan: Pick<Plan, 'startAt'>,
  {startsFrom, startsBefore}: StartRange,
): boolean {
  return (
    (!startsFrom || getPlanStartMs(plan) >= Date.parse(startsFrom)) &&
    (!startsBefore || getPlanStartMs(plan) < Date.parse(startsBefore))
  );
}

export function isPinMatch(
  pin: Pick<PlanPin, 'lat' | 'lng' | 'category'>,
  query: PlanFilterQuery,
): boolean {
  return (!query.category || pin.category === query.category) && isInSearchArea(pin, query);
}

/** Applies a search to a stored plan, so that a changed filter or plan shows before any response. */
export function isPlanMatch(plan: StoredPlan, query: PlanFilterQuery): boolean {
  return (
    isPinMatch({...plan.place, category: plan.category}, query) &&
    isInStartRange(plan, query) &&
    (query.includeFull || plan.rsvpState === 'going' || hasRemainingCapacity(plan))
  );
}
