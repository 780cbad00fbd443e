import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {accountCleared} from '../lifecycleActions';
import {declareDeviceSlice} from '../persistence/sliceDeclaration';
import {sessionStarted} from '../session/slice';

const routeSchema = z.object({
  name: z.string(),
  params: z.record(z.string(), z.unknown()).optional(),
});
export type SavedRoute = z.infer<typeof routeSchema>;

const navigationSchema = z.object({
  /** A link that waits for a member to be signed in. */
  pendingUrl: z.string().nullable(),
  /** The open screens of each session phase, for restoration after an expiry or process death. */
  routesByPhase: z.record(z.string(), z.array(routeSchema)),
  backgroundedAtMs: z.number().nullable(),
});

const initialState: z.infer<typeof navigationSchema> = {
  pendingUrl: null,
  routesByPhase: {},
  backgroundedAtMs: null,
};

const slice = createSlice({
  name: 'navigation',
  initialState,
  reducers: {
    linkOpened(state, {payload: url}: PayloadAction<string>) {
      state.pendingUrl = url;
    },
    linkHandled(state) {
      state.pendingUrl = null;
    },
    routesChanged(state, {payload}: PayloadAction<{phase: string; routes: SavedRoute[]}>) {
      state.routesByPhase[payload.phase] = payload.routes;
    },
    savedRoutesDiscarded(state) {
      state.routesByPhase = {};
    },
    backgroundTimeRecorded(state, {payload}: PayloadAction<number | null>) {
      state.backgroundedAtMs = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, state => {
        delete state.routesByPhase.guest;
      })
      .addCase(accountCleared, state => {
        delete state.routesByPhase.profileSetup;
        delete state.routesByPhase.member;
      }),
});

export const {
  linkOpened,
  linkHandled,
  routesChanged,
  savedRoutesDiscarded,
  backgroundTimeRecorded,
} = slice.actions;
export default declareDeviceSlice(slice, {version: 1, schema: navigationSchema});
