import {
  getPlanEndMs,
  hasRemainingCapacity,
  type PlanFilterQuery,
  type PlanPin,
} from '@nowish/contract';
import type {StoredPlan} from '../../types/StoredPlan';
import {isInStartRange} from './filters';

export function convertToPin(plan: StoredPlan): PlanPin {
  const {id, place, category, startAt, goingCount, capacity, version} = plan;
  return {
    id,
    lat: place.lat,
    lng: place.lng,
    category,
    startAt,
    // A cancellation ends the pin, so that one comparison with the clock decides whether it is live.
    endAt: new Date(plan.cancelledAt === null ? getPlanEndMs(plan) : 0).toISOString(),
    goingCount,
    capacity,
    version,
    isPlaceHidden: plan.accessLevel === 'summary',
  };
}

export function isCategoryMatch(pin: PlanPin, {category}: PlanFilterQuery): boolean {
  return !category || pin.category === category;
}

/** The user's own plans match even when full. */
export function isCapacityMatch(
  pin: PlanPin,
  query: PlanFilterQuery,
  ownPlanIds: string[],
): boolean {
  return query.includeFull || hasRemainingCapacity(pin) || ownPlanIds.includes(pin.id);
}

/** Applies every filter of `query` but its area. */
export function isFilterMatch(pin: PlanPin, query: PlanFilterQuery, ownPlanIds: string[]): boolean {
  return (
    isCategoryMatch(pin, query) &&
    isInStartRange(pin, query) &&
    isCapacityMatch(pin, query, ownPlanIds)
  );
}

/** The order of `GET /plans`. */
export function comparePinsByStart(first: PlanPin, second: PlanPin): number {
  if (first.startAt !== second.startAt) return first.startAt < second.startAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}
