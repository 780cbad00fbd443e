import {userSummarySchema, type UserSummary} from '@nowish/contract';
import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';
import {declareAccountSlice} from '../persistence/sliceDeclaration';
import {entitiesReceived} from '../requests/entities';

interface UsersState {
  byId: Record<string, UserSummary>;
}

const initialState: UsersState = {byId: {}};

function mergeUsers(state: UsersState, users: UserSummary[]): void {
  for (const {id, displayName, photoUrl} of users) {
    // Assigning to the draft retains the object's identity when no field changes.
    state.byId[id] = Object.assign(state.byId[id] ?? {}, {id, displayName, photoUrl});
  }
}

const slice = createSlice({
  name: 'users',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(entitiesReceived, (state, {payload}) => mergeUsers(state, payload.users)),
});

export default declareAccountSlice(slice, {
  version: 1,
  schema: z.object({byId: z.record(z.string(), userSummarySchema)}),
});
