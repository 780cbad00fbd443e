import type {ServerEventName, ServerEventPayload} from '@nowish/contract';
import {createAction, createSlice, type PayloadActionCreator} from '@reduxjs/toolkit';
import {resyncRequested} from '../lifecycleActions';
import {declareTransientSlice} from '../persistence/sliceDeclaration';

export const socketConnected = createAction('socket/connected');
export const socketDisconnected = createAction<{isRejected: boolean}>('socket/disconnected');
/** The session has ended, so no connection follows. */
export const socketStopped = createAction('socket/stopped');
/** Replaces a connection that appears open but no longer responds. */
export const reconnectRequested = createAction('socket/reconnectRequested');

/** Returns the creator of the action that is dispatched for each server event called `name`. */
export function getServerEventAction<Name extends ServerEventName>(
  name: Name,
): PayloadActionCreator<ServerEventPayload<Name>> {
  return createAction<ServerEventPayload<Name>>(`socket/received/${name}`);
}

const initialState = {isConnected: false, hasResynced: false};

const slice = createSlice({
  name: 'socket',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(socketConnected, state => ({...state, isConnected: true}))
      .addCase(socketDisconnected, state => ({...state, isConnected: false}))
      .addCase(resyncRequested, state => ({...state, hasResynced: true}))
      .addCase(socketStopped, () => initialState),
});

export default declareTransientSlice(slice);
