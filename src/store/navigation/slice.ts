import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {accountCleared, sessionStarted} from '../lifecycleActions';
import {declareDeviceSlice} from '../persistence/sliceDeclaration';
import {sessionExpired} from '../session/slice';

const routeSchema = z.object({
  key: z.string().optional(),
  name: z.string(),
  params: z.record(z.string(), z.unknown()).optional(),
});
export type SavedRoute = z.infer<typeof routeSchema>;

const navigationSchema = z.object({
  /** A link that waits for a member to be signed in. */
  pendingUrl: z.string().nullable(),
  /** The open screens of each session phase, for restoration after an expiry or process death. */
  routesByPhase: z.record(z.string(), z.array(routeSchema)),
  /** The values of `useScreenState`, by route key and name. */
  screenValues: z.record(z.string(), z.unknown()).default({}),
  /** The saved screens outlast any restart until their user has signed in again. */
  isAwaitingSignIn: z.boolean().default(false),
  backgroundedAtMs: z.number().nullable(),
});

const initialState: z.infer<typeof navigationSchema> = {
  pendingUrl: null,
  routesByPhase: {},
  screenValues: {},
  isAwaitingSignIn: false,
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
    screenValueChanged(state, {payload}: PayloadAction<{key: string; value: unknown}>) {
      state.screenValues[payload.key] = payload.value;
    },
    screenValueDiscarded(state, {payload: key}: PayloadAction<string>) {
      delete state.screenValues[key];
    },
    savedRoutesDiscarded(state) {
      delete state.routesByPhase.guest;
      if (state.isAwaitingSignIn) return;
      state.routesByPhase = {};
      state.screenValues = {};
    },
    backgroundTimeRecorded(state, {payload}: PayloadAction<number | null>) {
      // A launch in the background does not extend the time for which screens are restored.
      state.backgroundedAtMs = payload && (state.backgroundedAtMs ?? payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, state => {
        delete state.routesByPhase.guest;
        state.isAwaitingSignIn = false;
      })
      .addCase(sessionExpired, state => {
        state.isAwaitingSignIn = true;
      })
      .addCase(accountCleared, state => {
        delete state.routesByPhase.profileSetup;
        delete state.routesByPhase.member;
        state.screenValues = {};
        state.isAwaitingSignIn = false;
      }),
});

export const {
  linkOpened,
  linkHandled,
  routesChanged,
  screenValueChanged,
  screenValueDiscarded,
  savedRoutesDiscarded,
  backgroundTimeRecorded,
} = slice.actions;
export default declareDeviceSlice(slice, {version: 1, schema: navigationSchema});
