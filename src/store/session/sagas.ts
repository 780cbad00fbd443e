import {SECOND_MS, type AuthResult} from '@nowish/contract';
import {isAnyOf} from '@reduxjs/toolkit';
import {all, call, delay, put, race, select, take, takeEvery} from 'typed-redux-saga';
import {getBackoffDelayMs} from '../../utils/retry';
import {serverResponded} from '../connectivity/slice';
import {selectIsForeground} from '../device/selectors';
import {accountCleared, sessionStarted} from '../lifecycleActions';
import {persistState, readStorage} from '../persistence/sagas';
import {api} from '../requests/api';
import {createRequest} from '../requests/createRequest';
import {runRequest} from '../requests/sagas';
import {forwardEvents, getServices, watchSelector, type Saga} from '../sagaEffects';
import {selectCurrentUser, selectCurrentUserId, selectSessionPhase} from './selectors';
import {accountClosed} from './signInSlice';
import {sessionExpired, signOutRequested} from './slice';

const PROFILE_POLL_INTERVAL_MS = 3 * SECOND_MS;

const revokeDetachedSessions = createRequest('session/revokeDetachedSessions', ({apiClient}) =>
  apiClient.revokeDetachedSessions(),
);

export function* restoreSession(): Saga {
  const {apiClient} = yield* getServices();
  const user = yield* select(selectCurrentUser);
  const hasTokens = yield* readStorage(({isUnreadableDataDiscarded}) => {
    const restorePromise = apiClient.restoreSession();
    return isUnreadableDataDiscarded ? restorePromise.catch(() => false) : restorePromise;
  });
  // Without a stored user, tokens and account data have no owner. They remain after an offline or
  // interrupted sign-out, a corrupt entry, or a reinstall, which the iOS keychain outlives.
  if (!user) yield* put(signOutRequested());
  else yield* put(hasTokens ? sessionStarted(user) : sessionExpired());
}

function* clearAccount(): Saga {
  const {fileGateway, pushGateway} = (yield* getServices()).platform;
  yield* put(accountCleared());
  yield* all([
    call(persistState),
    call(() => pushGateway.cancelAll()),
    call(() => fileGateway.deleteSharedFiles()),
    call(async () => {
      const fileNames = await fileGateway.listStoredFiles();
      await Promise.all(fileNames.map(fileName => fileGateway.deleteStoredFile(fileName)));
    }),
  ]);
}

function* startSession({user, accessToken, refreshToken}: AuthResult): Saga {
  const {apiClient} = yield* getServices();
  const previousUserId = yield* select(selectCurrentUserId);
  if (previousUserId && previousUserId !== user.id) yield* clearAccount();
  yield* all([
    call(() => apiClient.startSession({accessToken, refreshToken})),
    put(sessionStarted(user)),
  ]);
  yield* persistState();
}

function* revokeUntilConfirmed(): Saga {
  let retryCount = 0;
  while ((yield* runRequest(revokeDetachedSessions, undefined)).status !== 'succeeded') {
    yield* race([delay(getBackoffDelayMs(retryCount)), take(serverResponded.match)]);
    retryCount += 1;
  }
}

/** Signs out on this device at once, and on the server as soon as it is reachable. */
function* signOut(): Saga {
  (yield* getServices()).apiClient.detachSession();
  yield* all([call(clearAccount), call(revokeUntilConfirmed)]);
}

/** Another device can finish Profile setup, and an account without a profile has no socket. */
function* pollCurrentUser(isEnabled: boolean): Saga {
  while (isEnabled) {
    yield* delay(PROFILE_POLL_INTERVAL_MS);
    yield* runRequest(api.getCurrentUser, undefined);
  }
}

export function* sessionSaga(): Saga {
  const {apiClient} = yield* getServices();
  yield* all([
    takeEvery(api.verifyAuth.succeeded.match, ({payload}) => startSession(payload.result)),
    takeEvery(isAnyOf(signOutRequested, accountClosed, api.deleteAccount.succeeded), signOut),
    forwardEvents(apiClient.events, 'sessionExpired', () => sessionExpired()),
    forwardEvents(apiClient.events, 'accountClosed', accountClosed),
    watchSelector(
      state => selectSessionPhase(state) === 'profileSetup' && selectIsForeground(state),
      pollCurrentUser,
    ),
  ]);
}
