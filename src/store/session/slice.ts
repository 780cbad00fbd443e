import {currentUserSchema, type CurrentUser} from '@nowish/contract';
import {createAction, createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {accountCleared} from '../lifecycleActions';
import {declareAccountSlice} from '../persistence/sliceDeclaration';
import {api} from '../requests/api';

interface SessionState {
  /** An expired session retains `user` and the account's state until someone signs in. */
  status: 'restoring' | 'signedOut' | 'expired' | 'signedIn';
  user: CurrentUser | null;
}

export const signOutRequested = createAction('session/signOutRequested');

const initialState: SessionState = {status: 'restoring', user: null};

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, {payload: user}: PayloadAction<CurrentUser>): SessionState => ({
      status: 'signedIn',
      user,
    }),
    sessionExpired(state) {
      if (state.user) state.status = 'expired';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountCleared, state => {
        state.status = 'signedOut';
      })
      .addMatcher(
        isAnyOf(api.getCurrentUser.succeeded, api.updateCurrentUser.succeeded),
        (state, {payload: {result: user}}) => {
          if (user.id === state.user?.id && user.version >= state.user.version) state.user = user;
        },
      ),
});

export const {sessionStarted, sessionExpired} = slice.actions;
export default declareAccountSlice(slice, {
  version: 1,
  schema: z.object({user: currentUserSchema.nullable()}),
});
