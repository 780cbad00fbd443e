import type {Availability, AvailabilityCounts, Coordinates} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import {selectIsOffline} from '../connectivity/selectors';
import {selectNowMs} from '../device/selectors';
import {selectChosenCity, selectRoundedPosition} from '../location/selectors';
import type {RootState} from '../rootReducer';
import {STABLE_RESULT_OPTIONS} from '../selectorOptions';
import {selectCurrentUser} from '../session/selectors';

/** The user's "I'm free", until it ends. */
export function selectAvailability(state: RootState): Availability | null {
  const availability = selectCurrentUser(state)?.availability;
  return availability && Date.parse(availability.endsAt) > selectNowMs(state) ? availability : null;
}

/** The rounded position, else the chosen city. */
export function selectAvailabilityPoint(state: RootState): Coordinates | null {
  return selectRoundedPosition(state) ?? selectChosenCity(state);
}

/** The centre of the counts. While "I'm free" is on, that is the cell in which the server matches it. */
export const selectAvailabilitySubscription = createSelector(
  [(state: RootState) => selectAvailability(state) ?? selectAvailabilityPoint(state)],
  (point): Coordinates | null => point && {lat: point.lat, lng: point.lng},
  STABLE_RESULT_OPTIONS,
);

/** The other people who are free nearby. Null until the first counts arrive, and while offline. */
export function selectAvailabilityCounts(state: RootState): AvailabilityCounts | null {
  return selectIsOffline(state) ? null : state.availability.counts;
}
