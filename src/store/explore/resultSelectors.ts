import {hasRemainingCapacity, LIMITS, type PlanPin} from '@nowish/contract';
import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {isInSearchArea} from '../../utils/mapRegion';
import {selectAvailability} from '../availability/selectors';
import {selectIsOffline} from '../connectivity/selectors';
import {selectNowMs} from '../device/selectors';
import {selectOwnLivePlans, selectPlansById} from '../plans/selectors';
import type {RootState} from '../rootReducer';
import {STABLE_RESULT_OPTIONS} from '../selectorOptions';
import {isInStartRange, type Filters} from './filters';
import {
  comparePinsByStart,
  convertToPin,
  isCapacityMatch,
  isCategoryMatch,
  isFilterMatch,
} from './pins';
import {selectPlanQuery, selectSubscribedArea} from './selectors';

export type SearchStatus = 'loading' | 'loaded' | 'failed' | 'offline';

export function selectSearchStatus(state: RootState): SearchStatus {
  if (selectIsOffline(state)) return 'offline';
  if (state.explore.searchFailure) return 'failed';
  const {loadedArea} = state.explore;
  return loadedArea && shallowEqual(loadedArea, selectSubscribedArea(state)) ? 'loaded' : 'loading';
}

function selectPinsById(state: RootState): Record<string, PlanPin> {
  return state.explore.pinsById;
}

/** The plans that a response has reported ahead of their pins, or with a place that the pin hides. */
const selectOverridingPlans = createSelector(
  [selectPlansById, selectPinsById],
  (plansById, pinsById) =>
    Object.values(plansById).filter(({id, version, rsvpState, accessLevel}) => {
      const pin = pinsById[id];
      if (!pin) return rsvpState === 'going';
      return version === pin.version
        ? pin.isPlaceHidden && accessLevel === 'full'
        : version > pin.version;
    }),
  STABLE_RESULT_OPTIONS,
);

const selectSortedPins = createSelector(
  [selectPinsById, selectOverridingPlans, selectSubscribedArea],
  (pinsById, plans, area) => {
    const overriddenIds = new Set(plans.map(({id}) => id));
    return Object.values(pinsById)
      .filter(({id}) => !overriddenIds.has(id))
      .concat(plans.map(convertToPin))
      .filter(pin => area && isInSearchArea(pin, area))
      .sort(comparePinsByStart);
  },
  {memoize: lruMemoize},
);

/** Every live plan of the subscribed area, by start time. */
export const selectAreaPins = createSelector(
  [selectSortedPins, selectNowMs],
  (pins, nowMs) => {
    const now = new Date(nowMs).toISOString();
    return pins.filter(({endAt}) => endAt > now);
  },
  STABLE_RESULT_OPTIONS,
);

const selectOwnPlanIds = createSelector(
  [selectOwnLivePlans],
  plans => plans.map(({id}) => id),
  STABLE_RESULT_OPTIONS,
);

/** The matches of the filters, by start time. Both tabs show these. */
export const selectMatchingPins = createSelector(
  [selectAreaPins, selectPlanQuery, selectOwnPlanIds],
  (pins, query, ownPlanIds) =>
    pins.filter(
      pin => query && isFilterMatch(pin, query, ownPlanIds) && isInSearchArea(pin, query),
    ),
  STABLE_RESULT_OPTIONS,
);

/** The known matches of every filter but the distance. */
export const selectWiderPins = createSelector(
  [
    selectAreaPins,
    (state: RootState) => state.explore.widerPins,
    selectPlanQuery,
    selectOwnPlanIds,
  ],
  (areaPins, widerPins, query, ownPlanIds) =>
    [...areaPins, ...widerPins].filter(pin => query && isFilterMatch(pin, query, ownPlanIds)),
);

export function selectResultCount(state: RootState): number {
  return selectMatchingPins(state).length;
}

/** `filtered`: the area has plans, and the filters hide them all. Null while there are or may be matches. */
export function selectEmptyReason(state: RootState): 'noPlans' | 'filtered' | null {
  const status = selectSearchStatus(state);
  if (selectResultCount(state) > 0 || status === 'loading' || status === 'failed') return null;
  if (selectAreaPins(state).length > 0) return 'filtered';
  return status === 'offline' ? null : 'noPlans';
}

/** The smallest change of the filters that shows a plan of the area. Null if it has none. */
export const selectRevealingFilters = createSelector(
  [selectAreaPins, selectPlanQuery, selectOwnPlanIds],
  (pins, query, ownPlanIds): Partial<Filters> | null => {
    if (!query) return null;
    const changes = pins.map(pin => ({
      ...(!isCategoryMatch(pin, query) && {category: null}),
      ...(!isInStartRange(pin, query) && {time: 'any' as const}),
      ...(!isInSearchArea(pin, query) && {radiusKm: null}),
      ...(!isCapacityMatch(pin, query, ownPlanIds) && {includeFull: true}),
    }));
    // A plan that can be joined is preferred to a full one.
    const getCost = (change: Partial<Filters>): number =>
      Object.keys(change).length + (change.includeFull ? 0.5 : 0);
    return changes.sort((first, second) => getCost(first) - getCost(second))[0] ?? null;
  },
);

/** The first plan with a free spot that suits the user's "I'm free". */
export const selectAvailabilityMatchPin = createSelector(
  [selectAreaPins, selectAvailability, selectOwnPlanIds],
  (pins, availability, ownPlanIds) =>
    availability
      ? pins.find(
          pin =>
            pin.startAt < availability.endsAt &&
            availability.categories.includes(pin.category) &&
            hasRemainingCapacity(pin) &&
            !ownPlanIds.includes(pin.id) &&
            isInSearchArea(pin, {...availability, radius: LIMITS.availability.radiusKm}),
        )
      : undefined,
);
