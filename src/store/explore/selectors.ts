import {
  getDistanceKm,
  LIMITS,
  type Category,
  type PlanFilterQuery,
  type SearchArea,
} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import {getSupportedTimeZone, type TimeZoneSource} from '../../utils/timeZone';
import {selectCurrentMinuteMs, selectDeviceLocale} from '../device/selectors';
import {selectHomeCenter, selectLastCity} from '../location/selectors';
import {selectPlan} from '../plans/selectors';
import type {RootState} from '../rootReducer';
import {STABLE_RESULT_OPTIONS} from '../selectorOptions';
import {getStartRange, type Filters} from './filters';

export function selectFilters(state: RootState): Filters {
  return state.explore.filters;
}

/** Null while the All chip is selected. */
export function selectActiveCategory(state: RootState): Category | null {
  return state.explore.filters.category;
}

export function selectChosenRadiusKm(state: RootState): number | null {
  return state.explore.filters.radiusKm;
}

export function selectViewport(state: RootState): SearchArea | null {
  return state.explore.viewport;
}

export function selectIsMapMoved(state: RootState): boolean {
  return state.explore.viewport !== null;
}

/** Null until there is a city or a position. */
export const selectSearchArea = createSelector(
  [selectViewport, selectHomeCenter, selectChosenRadiusKm],
  (viewport, homeCenter, radiusKm): SearchArea | null => {
    const center = viewport ?? homeCenter;
    const radius =
      radiusKm ??
      Math.min(LIMITS.radiusKm.max, Math.max(LIMITS.radiusKm.default, viewport?.radius ?? 0));
    return center && {lat: center.lat, lng: center.lng, radius};
  },
  STABLE_RESULT_OPTIONS,
);

/** The area whose pins are held. A distance below the default only filters them. */
export const selectSubscribedArea = createSelector(
  [selectSearchArea],
  (area): SearchArea | null =>
    area && {...area, radius: Math.max(area.radius, LIMITS.radiusKm.default)},
  STABLE_RESULT_OPTIONS,
);

/** A pin has no time zone, so far from the home centre that of the area's first plan applies. */
function selectTimeZoneSource(state: RootState): TimeZoneSource {
  const {
    viewport,
    loadedPlanIds: [firstPlanId],
  } = state.explore;
  const homeCenter = selectHomeCenter(state);
  const isDistant =
    viewport && homeCenter && getDistanceKm(viewport, homeCenter) > LIMITS.radiusKm.max;
  const plan = isDistant && firstPlanId ? selectPlan(state, firstPlanId) : undefined;
  return plan ?? selectLastCity(state) ?? selectDeviceLocale(state);
}

export const selectSearchTimeZone = createSelector([selectTimeZoneSource], getSupportedTimeZone);

export const selectPlanQuery = createSelector(
  [selectSearchArea, selectFilters, selectCurrentMinuteMs, selectSearchTimeZone],
  (area, {category, time, includeFull}, nowMs, timeZone): PlanFilterQuery | null =>
    area && {
      ...area,
      ...getStartRange(time, nowMs, timeZone),
      category: category ?? undefined,
      includeFull,
    },
  STABLE_RESULT_OPTIONS,
);

/** The plans that are stored for a cold start. */
export function selectCachedPlanIds(state: RootState): string[] {
  return state.explore.loadedPlanIds;
}

/** The plans whose cards are on screen. */
export const selectVisiblePlanIds = createSelector(
  [(state: RootState) => state.explore.visiblePlanIds],
  planIdsByList => [...new Set(Object.values(planIdsByList).flat())],
  STABLE_RESULT_OPTIONS,
);
