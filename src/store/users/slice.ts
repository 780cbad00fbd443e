import {userSummarySchema, type UserSummary} from '@nowish/contract';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {declareAccountSlice} from '../persistence/sliceDeclaration';
import {plansReceived} from '../plans/slice';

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
  reducers: {
    usersReceived: (state, {payload}: PayloadAction<UserSummary[]>) => mergeUsers(state, payload),
  },
  extraReducers: builder =>
    builder.addCase(plansReceived, (state, {payload: plans}) =>
      mergeUsers(
        state,
        plans.flatMap(({host, attendees}) => (host ? [host, ...attendees] : attendees)),
      ),
    ),
});

export const {usersReceived} = slice.actions;
export default declareAccountSlice(slice, {
  version: 1,
  schema: z.object({byId: z.record(z.string(), userSummarySchema)}),
});
