import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DeviceLocale} from '../../platform/LocaleProvider';
import {declareDeviceSlice} from '../persistence/sliceDeclaration';

interface DeviceState {
  isForeground: boolean;
  locale: DeviceLocale;
  nowMs: number;
}

// deviceSaga replaces these values before the first screen renders.
const initialState: DeviceState = {
  isForeground: true,
  locale: {languageTags: [], countryCode: '', timeZone: 'UTC', uses24HourClock: true},
  nowMs: 0,
};

const slice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    foregroundChanged(state, {payload}: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    localeRead(state, {payload}: PayloadAction<DeviceLocale>) {
      if (JSON.stringify(payload) !== JSON.stringify(state.locale)) state.locale = payload;
    },
    clockTicked(state, {payload}: PayloadAction<number>) {
      state.nowMs = payload;
    },
  },
});

export const {foregroundChanged, localeRead, clockTicked} = slice.actions;
export default declareDeviceSlice(slice);
