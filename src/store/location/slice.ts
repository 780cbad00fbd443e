import {
  citySchema,
  coordinatesSchema,
  getDistanceKm,
  type City,
  type Coordinates,
} from '@nowish/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {z} from 'zod';
import type {DevicePosition, PositionResult} from '../../platform/LocationGateway';
import {declareAccountSlice} from '../persistence/sliceDeclaration';
import {api} from '../requests/api';
import {fetchDevicePosition, requestLocationPermission} from './requests';

const MIN_MOVEMENT_KM = 0.1;
const MAX_RECENT_CITY_COUNT = 3;

const storedLocationSchema = z.object({
  /** The result of the last request, or null before the first and after a grant ends. */
  permission: z.enum(['granted', 'denied', 'blocked', 'servicesDisabled']).nullable(),
  /** Ignores movements below `MIN_MOVEMENT_KM`, so that GPS noise starts no search. */
  lastKnownPosition: coordinatesSchema.nullable(),
  nearestCity: citySchema.nullable(),
  /** The rounded position that the profile holds, and that `nearestCity` was looked up for. */
  reportedPosition: coordinatesSchema.nullable().default(null),
  /** Most recently chosen first. */
  recentCities: z.array(citySchema),
});

export type PositionStatus = PositionResult['status'] | 'pending';

interface LocationState extends z.infer<typeof storedLocationSchema> {
  status: PositionStatus;
  position: DevicePosition | null;
  /** Whether a fix has succeeded since the app started. */
  hasReceivedFix: boolean;
}

const initialState: LocationState = {
  permission: null,
  lastKnownPosition: null,
  nearestCity: null,
  reportedPosition: null,
  recentCities: [],
  status: 'pending',
  position: null,
  hasReceivedFix: false,
};

function setPosition(state: LocationState, position: DevicePosition): void {
  const {lastKnownPosition} = state;
  state.hasReceivedFix = true;
  if (!shallowEqual(state.position, position)) state.position = position;
  if (!lastKnownPosition || getDistanceKm(lastKnownPosition, position) >= MIN_MOVEMENT_KM)
    state.lastKnownPosition = {lat: position.lat, lng: position.lng};
}

function clearLastKnownPosition(state: LocationState): void {
  state.lastKnownPosition = null;
  state.nearestCity = null;
  state.reportedPosition = null;
}

const slice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    restoredPositionExpired: clearLastKnownPosition,
    positionReported(state, {payload}: PayloadAction<Coordinates | null>) {
      state.reportedPosition = payload;
    },
    recentCityAdded(state, {payload: city}: PayloadAction<City>) {
      const otherCities = state.recentCities.filter(({id}) => id !== city.id);
      state.recentCities = [city, ...otherCities].slice(0, MAX_RECENT_CITY_COUNT);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(requestLocationPermission.succeeded, (state, {payload}) => {
        state.permission = payload.result;
      })
      .addCase(fetchDevicePosition.succeeded, (state, {payload: {result}}) => {
        state.status = result.status;
        if (result.status === 'located') return setPosition(state, result.position);
        state.position = null;
        // A missed fix, as in a tunnel, retains the search centre. Withdrawn access erases it.
        if (result.status === 'unavailable') return;
        if (result.status === 'permissionDenied' && state.permission === 'granted') {
          // A one-time grant has expired, after which the system allows another prompt.
          state.permission = null;
          state.status = 'pending';
        }
        clearLastKnownPosition(state);
      })
      .addCase(fetchDevicePosition.failed, state => {
        state.status = 'unavailable';
        state.position = null;
      })
      .addCase(api.reverseGeocode.succeeded, (state, {payload}) => {
        state.nearestCity = payload.result.city;
      }),
});

export const {positionReported, recentCityAdded, restoredPositionExpired} = slice.actions;
export default declareAccountSlice(slice, {version: 1, schema: storedLocationSchema});
