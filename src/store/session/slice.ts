import {currentUserSchema, type CurrentUser, type HourCycle} from '@nowish/contract';
import {createAction, createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {accountCleared, sessionStarted} from '../lifecycleActions';
import {declareAccountSlice} from '../persistence/sliceDeclaration';
import {stateReadFailed, stateReadRequested} from '../persistence/actions';
import {preferencesChanged} from '../preferences/slice';
import {api} from '../requests/api';

interface SessionState {
  /** An expired session retains `user` and the account's state until someone signs in. */
  status: 'restoring' | 'unreadable' | 'signedOut' | 'expired' | 'signedIn';
  user: CurrentUser | null;
  isLanguageUnsaved: boolean;
  /** This device's clock format when the account last had it. */
  savedHourCycle: HourCycle | null;
}

export const signOutRequested = createAction('session/signOutRequested');

const initialState: SessionState = {
  status: 'restoring',
  user: null,
  isLanguageUnsaved: false,
  savedHourCycle: null,
};

function storeUser(state: SessionState, user: CurrentUser): void {
  if (user.id === state.user?.id && user.version >= state.user.version) state.user = user;
}

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    currentUserReceived: (state, {payload: user}: PayloadAction<CurrentUser>) =>
      storeUser(state, user),
    localeSaved(state, {payload}: PayloadAction<{hourCycle?: HourCycle}>) {
      state.isLanguageUnsaved = false;
      state.savedHourCycle = payload.hourCycle ?? state.savedHourCycle;
    },
    sessionExpired(state) {
      if (state.user) state.status = 'expired';
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, {payload: user}) => {
        state.status = 'signedIn';
        state.user = user;
      })
      .addCase(accountCleared, state => {
        state.status = 'signedOut';
      })
      .addCase(stateReadFailed, state => {
        state.status = 'unreadable';
      })
      .addCase(stateReadRequested, state => {
        if (state.status === 'unreadable') state.status = 'restoring';
      })
      .addCase(preferencesChanged, (state, {payload}) => {
        if (payload.language) state.isLanguageUnsaved = true;
      })
      .addMatcher(
        isAnyOf(api.getCurrentUser.succeeded, api.updateCurrentUser.succeeded),
        (state, {payload}) => storeUser(state, payload.result),
      ),
});

export const {sessionExpired, currentUserReceived, localeSaved} = slice.actions;
export default declareAccountSlice(slice, {
  version: 1,
  schema: z.object({
    user: currentUserSchema.nullable(),
    isLanguageUnsaved: z.boolean().default(false),
    savedHourCycle: currentUserSchema.shape.hourCycle.nullable().default(null),
  }),
});
