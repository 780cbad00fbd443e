import type {ServerEventName, ServerEventPayload} from '@nowish/contract';
import {createAction, createSlice, isAnyOf, type PayloadActionCreator} from '@reduxjs/toolkit';
import {foregroundChanged} from '../device/slice';
import {resyncRequested} from '../lifecycleActions';
import {declareTransientSlice} from '../persistence/sliceDeclaration';

export const socketConnected = createAction('socket/connected');
export const socketDisconnected = createAction<{isRejected: boolean}>('socket/disconnected');
/** The session has ended, so no connection follows. */
export const socketStopped = createAction('socket/stopped');
/** Replaces a connection that appears open but no longer responds. */
export const reconnectRequested = createAction('socket/reconnectRequested');
export const resumeTokenReceived = createAction<string>('socket/resumeTokenReceived');
/** The next connection has to resync everything. */
export const resumeTokenDiscarded = createAction('socket/resumeTokenDiscarded');

/** Returns the creator of the action that is dispatched for each server event called `name`. */
export function getServerEventAction<Name extends ServerEventName>(
  name: Name,
): PayloadActionCreator<ServerEventPayload<Name>> {
  return createAction<ServerEventPayload<Name>>(`socket/received/${name}`);
}

interface SocketState {
  isConnected: boolean;
  hasResynced: boolean;
  /** Held from an announced restart, while nothing has happened that only a resync repairs. */
  resumeToken: string | null;
}

const initialState: SocketState = {isConnected: false, hasResynced: false, resumeToken: null};

const slice = createSlice({
  name: 'socket',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(socketConnected, state => ({...state, isConnected: true}))
      .addCase(socketDisconnected, state => ({...state, isConnected: false}))
      .addCase(resyncRequested, state => ({...state, hasResynced: true}))
      .addCase(resumeTokenReceived, (state, {payload}) => ({...state, resumeToken: payload}))
      .addCase(socketStopped, () => initialState)
      .addMatcher(isAnyOf(resumeTokenDiscarded, resyncRequested, foregroundChanged), state => {
        state.resumeToken = null;
      }),
});

export default declareTransientSlice(slice);
