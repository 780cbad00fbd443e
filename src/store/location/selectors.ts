import {getDistanceKm, roundLastLocation, type City, type Coordinates} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import type {DevicePosition, LocationPermission} from '../../platform/LocationGateway';
import {selectIsOffline} from '../connectivity/selectors';
import {selectDeviceLocale} from '../device/selectors';
import type {RootState} from '../rootReducer';
import {STABLE_RESULT_OPTIONS} from '../selectorOptions';
import {selectCurrentUser} from '../session/selectors';
import type {PositionStatus} from './slice';

type LocationProblem = Exclude<LocationPermission, 'granted'> | 'unavailable';

const CITY_SUGGESTION_DISTANCE_KM = 50;
const SUGGESTED_COUNTRY_COUNT = 3;

export function selectLocationPermission(state: RootState): LocationPermission | null {
  return state.location.permission;
}

export function selectPositionStatus(state: RootState): PositionStatus {
  return state.location.status;
}

/** The latest fix. Null without permission or after a failed fix. */
export function selectDevicePosition(state: RootState): DevicePosition | null {
  return state.location.position;
}

/** Outlasts a failed fix and a restart. */
export function selectLastKnownPosition(state: RootState): Coordinates | null {
  return state.location.lastKnownPosition;
}

/**
 * A position from before a restart may be days old, so it lasts only until a fix fails. Offline it
 * is retained, because it locates the cached plans and no city can be chosen.
 */
export function selectIsRestoredPositionExpired(state: RootState): boolean {
  const {status, hasReceivedFix} = state.location;
  return status === 'unavailable' && !hasReceivedFix && !selectIsOffline(state);
}

/** The value that is saved as the profile's `lastLocation`. */
export const selectRoundedPosition = createSelector(
  [selectLastKnownPosition],
  position => position && roundLastLocation(position),
  STABLE_RESULT_OPTIONS,
);

export function selectChosenCity(state: RootState): City | null {
  return selectCurrentUser(state)?.city ?? null;
}

/** The chosen city, else the nearest one. Both are stored, so a cold start needs no request. */
export function selectLastCity(state: RootState): City | null {
  return selectChosenCity(state) ?? state.location.nearestCity;
}

export function selectRecentCities(state: RootState): City[] {
  return state.location.recentCities;
}

/** The city that the device is near, while it is far from the chosen one. */
export function selectSuggestedCity(state: RootState): City | null {
  const chosenCity = selectChosenCity(state);
  const {position, nearestCity} = state.location;
  if (!chosenCity || !position || !nearestCity) return null;
  const isFarFrom = (city: City): boolean =>
    getDistanceKm(position, city) > CITY_SUGGESTION_DISTANCE_KM;
  return isFarFrom(chosenCity) && !isFarFrom(nearestCity) ? nearestCity : null;
}

/** The search centre before any panning: the chosen city, else the device. */
export const selectHomeCenter = createSelector(
  [(state: RootState) => selectChosenCity(state) ?? selectLastKnownPosition(state)],
  (center): Coordinates | null => center && {lat: center.lat, lng: center.lng},
  STABLE_RESULT_OPTIONS,
);

export function selectIsCityRequired(state: RootState): boolean {
  return selectHomeCenter(state) === null && selectPositionStatus(state) !== 'pending';
}

/** The reason that the last attempt produced no position. */
export function selectLocationProblem({location}: RootState): LocationProblem | null {
  const {status, permission} = location;
  if (status === 'pending' || status === 'located') return null;
  if (status !== 'permissionDenied') return status;
  return permission === 'blocked' || permission === 'servicesDisabled' ? permission : 'denied';
}

/** The device's region first, then the countries of its position and of the recent cities. */
export const selectSuggestedCountryCodes = createSelector(
  [selectDeviceLocale, (state: RootState) => state.location.nearestCity, selectRecentCities],
  (locale, nearestCity, recentCities) => {
    const codes = [locale, nearestCity, ...recentCities].flatMap(
      source => source?.countryCode || [],
    );
    return [...new Set(codes)].slice(0, SUGGESTED_COUNTRY_COUNT);
  },
);
