import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RequestFailure} from '../../types/RequestFailure';
import {resyncRequested, sessionStarted} from '../lifecycleActions';
import {declareTransientSlice} from '../persistence/sliceDeclaration';
import type {Request} from './createRequest';

const MAX_UNMOUNTED_ENTRY_COUNT = 30;

export interface RequestEntry {
  /** The id of the latest request with this key, while it is in flight. */
  pendingId?: string;
  result?: unknown;
  failure?: RequestFailure;
}

interface RequestsState {
  entries: Record<string, RequestEntry>;
  /** One element for each mounted hook. */
  mountedKeys: string[];
  /** Keys whose results stay cached for the next mount, most recent first. */
  unmountedKeys: string[];
  invalidationCounts: Record<string, number>;
  resyncCount: number;
}

export interface RequestInvocation<Args = unknown, Result = unknown> {
  request: Request<Args, Result>;
  args: Args;
  key: string;
}

export interface QueryInvocation<Args = unknown, Result = unknown> extends RequestInvocation<
  Args,
  Result
> {
  /** Adapts the request to the cached result that it refetches. */
  mapRequest?(
    this: void,
    request: Request<Args, Result>,
    cachedResult: Result,
  ): Request<Args, Result>;
  /** Maps the response to the result that is cached. */
  mapResult?(result: Result): Result;
}

export interface CommandCallbacks<Result> {
  onSuccess?(this: void, result: Result): void;
  onFailure?(this: void, failure: RequestFailure): void;
  /** True once an event shows that the command was applied. A lost response then needs no Retry. */
  isApplied?(this: void): boolean;
}

export interface CommandInvocation<Args = unknown, Result = unknown>
  extends RequestInvocation<Args, Result>, CommandCallbacks<Result> {
  /** `notice`, the default, shows a failure with Retry. With `inline`, the caller shows it. */
  failureDisplay?: 'notice' | 'inline';
}

export const queryRequested = createAction<QueryInvocation>('requests/queryRequested');
export const commandRequested = createAction<CommandInvocation>('requests/commandRequested');

const initialState: RequestsState = {
  entries: {},
  mountedKeys: [],
  unmountedKeys: [],
  invalidationCounts: {},
  resyncCount: 0,
};

function evictUnmountedEntries(state: RequestsState, retainedCount: number): void {
  for (const key of state.unmountedKeys.splice(retainedCount)) {
    if (!state.entries[key]?.pendingId) delete state.entries[key];
  }
}

const slice = createSlice({
  name: 'requests',
  initialState,
  reducers: {
    requestStarted(state, {payload}: PayloadAction<{key: string; pendingId: string}>) {
      state.entries[payload.key] = {
        pendingId: payload.pendingId,
        result: state.entries[payload.key]?.result,
      };
    },
    requestSettled(state, {payload: {key, ...entry}}: PayloadAction<{key: string} & RequestEntry>) {
      state.entries[key] = {result: state.entries[key]?.result, ...entry};
    },
    requestMounted(state, {payload: key}: PayloadAction<string>) {
      state.mountedKeys.push(key);
      state.unmountedKeys = state.unmountedKeys.filter(unmountedKey => unmountedKey !== key);
    },
    requestUnmounted(state, {payload: key}: PayloadAction<string>) {
      const index = state.mountedKeys.indexOf(key);
      if (index >= 0) state.mountedKeys.splice(index, 1);
      const entry = state.entries[key];
      if (!entry || state.mountedKeys.includes(key)) return;
      delete entry.failure;
      state.unmountedKeys.unshift(key);
      evictUnmountedEntries(state, MAX_UNMOUNTED_ENTRY_COUNT);
    },
    queryInvalidated(state, {payload: name}: PayloadAction<string>) {
      state.invalidationCounts[name] = (state.invalidationCounts[name] ?? 0) + 1;
      evictUnmountedEntries(state, 0);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, state => {
        for (const entry of Object.values(state.entries))
          if (entry.failure?.code === 'UNAUTHENTICATED') delete entry.failure;
      })
      .addCase(resyncRequested, state => {
        state.resyncCount += 1;
        evictUnmountedEntries(state, 0);
      }),
});

export const {requestStarted, requestSettled, requestMounted, requestUnmounted, queryInvalidated} =
  slice.actions;
export default declareTransientSlice(slice);
