import type {ServerEventName, ServerEventPayload} from '@nowish/contract';
import {createAction, createSlice, type PayloadActionCreator} from '@reduxjs/toolkit';
import {declareTransientSlice} from '../persistence/sliceDeclaration';

export const socketConnected = createAction('socket/connected');
export const socketDisconnected = createAction<{isRejected: boolean}>('socket/disconnected');
/** Replaces a connection that appears open but no longer responds. */
export const reconnectRequested = createAction('socket/reconnectRequested');

/** Returns the creator of the action that is dispatched for each server event called `name`. */
export function getServerEventAction<Name extends ServerEventName>(
  name: Name,
): PayloadActionCreator<ServerEventPayload<Name>> {
  return createAction<ServerEventPayload<Name>>(`socket/received/${name}`);
}

const slice = createSlice({
  name: 'socket',
  initialState: {isConnected: false},
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(socketConnected, () => ({isConnected: true}))
      .addCase(socketDisconnected, () => ({isConnected: false})),
});

export default declareTransientSlice(slice);
