import {combineSlices, type UnknownAction} from '@reduxjs/toolkit';
import {accountCleared, stateRestored} from './lifecycleActions';
import availability from './availability/slice';
import chat from './chat/slice';
import connectivity from './connectivity/slice';
import device from './device/slice';
import explore from './explore/slice';
import formDrafts from './formDrafts/slice';
import groups from './groups/slice';
import location from './location/slice';
import navigation from './navigation/slice';
import notices from './notices/slice';
import notifications from './notifications/slice';
import planDetail from './planDetail/slice';
import planForm from './planForm/slice';
import plans from './plans/slice';
import preferences from './preferences/slice';
import report from './report/slice';
import requests from './requests/slice';
import sendQueue from './sendQueue/slice';
import signIn from './session/signInSlice';
import session from './session/slice';
import socket from './socket/slice';
import users from './users/slice';

export const sliceDeclarations = [
  availability,
  chat,
  connectivity,
  device,
  explore,
  formDrafts,
  groups,
  location,
  navigation,
  notices,
  notifications,
  planDetail,
  planForm,
  plans,
  preferences,
  report,
  requests,
  sendQueue,
  session,
  signIn,
  socket,
  users,
] as const;

const combinedReducer = combineSlices(...sliceDeclarations);
export type RootState = ReturnType<typeof combinedReducer>;

function mapSlices(
  mapSlice: (declaration: (typeof sliceDeclarations)[number]) => object | undefined,
): Partial<RootState> {
  return Object.fromEntries(
    sliceDeclarations.map(declaration => [declaration.reducerPath, mapSlice(declaration)]),
  );
}

function applyLifecycleAction(state: RootState, action: UnknownAction): Partial<RootState> {
  if (accountCleared.match(action)) {
    return mapSlices(({reducerPath, scope}) =>
      scope === 'device' ? state[reducerPath] : undefined,
    );
  }
  if (stateRestored.match(action)) {
    return mapSlices(({reducerPath}) => ({...state[reducerPath], ...action.payload[reducerPath]}));
  }
  return state;
}

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  return combinedReducer(state && applyLifecycleAction(state, action), action);
}
