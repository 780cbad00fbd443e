import {MINUTE_MS} from '@nowish/contract';
import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {declareDeviceSlice} from '../persistence/sliceDeclaration';

interface ConnectivityState {
  isOffline: boolean;
  lastResponseAtMs: number | null;
}

/** Connectivity may have changed, which a request has to confirm. */
export const probeRequested = createAction('connectivity/probeRequested');
export const transportFailed = createAction('connectivity/transportFailed');

const initialState: ConnectivityState = {isOffline: false, lastResponseAtMs: null};

const slice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    serverResponded(state, {payload: nowMs}: PayloadAction<number>) {
      state.isOffline = false;
      // Truncation limits storage writes to one a minute.
      state.lastResponseAtMs = nowMs - (nowMs % MINUTE_MS);
    },
    probeFailed(state) {
      state.isOffline = true;
    },
  },
});

export const {serverResponded, probeFailed} = slice.actions;
export default declareDeviceSlice(slice, {
  version: 1,
  schema: z.object({lastResponseAtMs: z.number().nullable()}),
});
