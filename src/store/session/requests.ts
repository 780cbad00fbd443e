import type {
  AuthStart,
  AuthVerification,
  CurrentUser,
  CurrentUserUpdate,
  UserSummary,
} from '@nowish/contract';
import {createRequest} from '../requests/createRequest';

function getUsers({id, displayName, photoUrl}: CurrentUser): UserSummary[] {
  return displayName === null ? [] : [{id, displayName, photoUrl}];
}

export const startAuth = createRequest('session/startAuth', ({authService}, body: AuthStart) =>
  authService.startAuth(body),
);

export const verifyAuth = createRequest(
  'session/verifyAuth',
  ({authService}, body: AuthVerification) => authService.verifyAuth(body),
);

export const revokeSession = createRequest('session/revoke', ({authService}) =>
  authService.signOut(),
);

export const fetchCurrentUser = createRequest(
  'session/fetchCurrentUser',
  ({userService}) => userService.getCurrentUser(),
  {getUsers},
);

export const updateCurrentUser = createRequest(
  'session/updateCurrentUser',
  ({userService}, update: CurrentUserUpdate) => userService.updateCurrentUser(update),
  {getUsers},
);

export const deleteAccount = createRequest('session/deleteAccount', ({userService}) =>
  userService.deleteAccount(),
);
