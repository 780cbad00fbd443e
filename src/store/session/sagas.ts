import {SECOND_MS, type AuthResult} from '@nowish/contract';
import {
  all,
  call,
  delay,
  put,
  race,
  select,
  takeEvery,
  takeLatest,
  takeLeading,
} from 'typed-redux-saga';
import {accountCleared} from '../lifecycleActions';
import {persistState} from '../persistence/sagas';
import {selectNotificationLocale, type NotificationLocale} from '../preferences/selectors';
import {runRequest, runRequestWithRetry} from '../requests/sagas';
import {forwardEvents, getServices, watchResync, watchSelector, type Saga} from '../sagaEffects';
import {getServerEventAction} from '../socket/slice';
import {api} from '../requests/api';
import {selectCurrentUser, selectCurrentUserId} from './selectors';
import {sessionExpired, sessionStarted, signOutRequested} from './slice';

const REVOCATION_TIMEOUT_MS = 2 * SECOND_MS;

export function* restoreSession(): Saga {
  const {apiClient, platform} = yield* getServices();
  const user = yield* select(selectCurrentUser);
  let hasTokens = false;
  try {
    // Without a stored user, any account data has no owner: the iOS keychain outlives a reinstall,
    // and an interrupted sign-out or a corrupt entry leaves the other slices in storage.
    if (user) hasTokens = yield* call(() => apiClient.restoreSession());
    else yield* call(clearAccount);
  } catch (error) {
    platform.crashReporter.reportError(error);
  }
  if (user) yield* put(hasTokens ? sessionStarted(user) : sessionExpired());
}

function* clearAccount(): Saga {
  const {apiClient, platform} = yield* getServices();
  const {fileGateway, pushGateway} = platform;
  yield* put(accountCleared());
  yield* all([
    call(() => apiClient.endSession()),
    call(persistState),
    call(() => pushGateway.cancelAll()),
    call(async () => {
      const fileNames = await fileGateway.listStoredFiles();
      await Promise.all(fileNames.map(fileName => fileGateway.deleteStoredFile(fileName)));
    }),
  ]);
}

function* startSession({user, ...tokens}: AuthResult): Saga {
  const {apiClient} = yield* getServices();
  const previousUserId = yield* select(selectCurrentUserId);
  if (previousUserId && previousUserId !== user.id) yield* clearAccount();
  yield* all([call(() => apiClient.startSession(tokens)), put(sessionStarted(user))]);
  yield* persistState();
}

/** Signs out on this device even when the server is unreachable. */
function* signOut(): Saga {
  yield* race([runRequest(api.signOut, undefined), delay(REVOCATION_TIMEOUT_MS)]);
  yield* clearAccount();
}

export function* sessionSaga(): Saga {
  const {apiClient} = yield* getServices();
  yield* all([
    takeEvery(api.verifyAuth.succeeded.match, ({payload}) => startSession(payload.result)),
    takeLeading(signOutRequested.match, signOut),
    takeEvery(api.deleteAccount.succeeded.match, clearAccount),
    forwardEvents(apiClient.events, 'sessionExpired', () => sessionExpired()),
  ]);
}

function* refreshCurrentUser(): Saga {
  yield* runRequestWithRetry(api.getCurrentUser, undefined);
}

function* syncCurrentUser(locale: NotificationLocale): Saga {
  yield* refreshCurrentUser();
  const user = yield* select(selectCurrentUser);
  if (user?.language !== locale.language || user.hourCycle !== locale.hourCycle)
    yield* runRequestWithRetry(api.updateCurrentUser, locale);
}

/** Keeps the stored account current, and the locale of its notifications equal to the app's. */
export function* currentUserSaga(): Saga {
  yield* all([
    watchSelector(selectNotificationLocale, locale => watchResync(() => syncCurrentUser(locale))),
    takeLatest(getServerEventAction('current_user_changed').match, refreshCurrentUser),
  ]);
}
