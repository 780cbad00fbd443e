import {LIMITS, type Category, type PlanFilterQuery, type SearchArea} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import {selectCurrentMinuteMs, selectDeviceLocale} from '../device/selectors';
import {selectHomeCenter, selectLastCity} from '../location/selectors';
import type {RootState} from '../rootReducer';
import {STABLE_RESULT_OPTIONS} from '../selectorOptions';
import {getStartRange, type Filters} from './filters';
import {CACHED_PLAN_COUNT} from './slice';

export interface Search {
  /** Identifies the area and the filters. Unlike `query`, it does not change as time passes. */
  key: string;
  query: PlanFilterQuery;
}

export function selectFilters(state: RootState): Filters {
  return state.explore.filters;
}

/** Null while the All chip is selected. */
export function selectActiveCategory(state: RootState): Category | null {
  return state.explore.filters.category;
}

export function selectViewport(state: RootState): SearchArea | null {
  return state.explore.viewport;
}

export function selectIsMapMoved(state: RootState): boolean {
  return state.explore.viewport !== null;
}

/** Null until there is a city or a position. */
export const selectSearchArea = createSelector(
  [selectViewport, selectHomeCenter, selectFilters],
  (viewport, homeCenter, {radiusKm}): SearchArea | null => {
    const center = viewport ?? homeCenter;
    const radius = Math.min(LIMITS.radiusKm.max, Math.max(radiusKm, viewport?.radius ?? 0));
    return center && {lat: center.lat, lng: center.lng, radius};
  },
  STABLE_RESULT_OPTIONS,
);

function selectSearchTimeZone(state: RootState): string {
  return (selectLastCity(state) ?? selectDeviceLocale(state)).timeZone;
}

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

const selectSearchKey = createSelector([selectSearchArea, selectFilters], (area, filters) =>
  JSON.stringify([area, filters.category, filters.time, filters.includeFull]),
);

export const selectSearch = createSelector(
  [selectSearchKey, selectPlanQuery],
  (key, query): Search | null => query && {key, query},
  STABLE_RESULT_OPTIONS,
);

export function selectLoadedPlanIds(state: RootState): string[] {
  return state.explore.loadedPlanIds;
}

/** The plans that are stored for a cold start. */
export const selectCachedPlanIds = createSelector([selectLoadedPlanIds], planIds =>
  planIds.slice(0, CACHED_PLAN_COUNT),
);
