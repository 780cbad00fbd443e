import {isAnyOf} from '@reduxjs/toolkit';
import {all, call, delay, fork, put, race, select, take, takeEvery} from 'typed-redux-saga';
import {RECONNECTION_WAIT_TIMEOUT_MS, SOCKET_WAIT_TIMEOUT_MS} from '../../config/timeouts';
import {getBackoffDelayMs} from '../../utils/retry';
import {selectIsOffline} from '../connectivity/selectors';
import {serverResponded, transportFailed} from '../connectivity/slice';
import {selectIsForeground} from '../device/selectors';
import {foregroundChanged} from '../device/slice';
import {resyncRequested} from '../lifecycleActions';
import {api} from '../requests/api';
import {runRequest} from '../requests/sagas';
import {forwardEvents, getServices, waitUntil, type Saga} from '../sagaEffects';
import {selectIsSocketConnected} from '../socket/selectors';
import {
  reconnectRequested,
  socketConnected,
  socketDisconnected,
  socketStopped,
} from '../socket/slice';

/** The server rejects an expired token. An HTTP call then refreshes the token or ends the session. */
function* reconnectAfterRejection(): Saga {
  let retryCount = 0;
  while (true) {
    const action = yield* take(isAnyOf(socketConnected, socketDisconnected));
    if (!socketDisconnected.match(action)) retryCount = 0;
    else if (action.payload.isRejected) {
      if (retryCount > 0) yield* delay(getBackoffDelayMs(retryCount));
      retryCount += 1;
      yield* runRequest(api.getCurrentUser, undefined);
      if (!(yield* select(selectIsSocketConnected))) yield* put(reconnectRequested());
    }
  }
}

/** A connection causes its own resync, so this requests one only when the connection is late. */
function* resyncAfterConnectionTimeout(timeoutMs: number): Saga {
  const {timeout} = yield* race({
    resync: take(resyncRequested.match),
    timeout: delay(timeoutMs),
  });
  if (timeout) yield* put(resyncRequested());
}

function* connectAndResync(): Saga {
  yield* all([
    call(resyncAfterConnectionTimeout, RECONNECTION_WAIT_TIMEOUT_MS),
    put(reconnectRequested()),
  ]);
}

function* resyncOnForeground(): Saga {
  while (true) {
    yield* waitUntil(state => !selectIsForeground(state));
    yield* waitUntil(selectIsForeground);
    if (yield* select(selectIsSocketConnected)) yield* put(resyncRequested());
    else yield* fork(resyncAfterConnectionTimeout, SOCKET_WAIT_TIMEOUT_MS);
  }
}

/** A connection that outlives a loss of connectivity appears open until its ping times out. */
function* reconnectOnConnectivityChange(): Saga {
  while (true) {
    yield* waitUntil(selectIsOffline);
    yield* put(reconnectRequested());
    let hasConnectedSinceFailure = false;
    while (yield* select(selectIsOffline)) {
      const action = yield* take(
        isAnyOf(socketConnected, socketDisconnected, transportFailed, serverResponded),
      );
      if (!serverResponded.match(action)) hasConnectedSinceFailure = socketConnected.match(action);
    }
    if (!hasConnectedSinceFailure) yield* fork(connectAndResync);
  }
}

function* skipReconnectionBackoff(): Saga {
  if (!(yield* select(selectIsSocketConnected))) yield* put(reconnectRequested());
}

/** Android pauses timers in the background, and with them Socket.IO's own reconnection. */
function* reconnectInBackground(): Saga {
  while (true) {
    yield* waitUntil(selectIsSocketConnected);
    const {payload} = yield* take(socketDisconnected.match);
    if (payload.isRejected) continue;
    // A disconnection and a network change each send a probe.
    yield* take(serverResponded.match);
    if (!(yield* select(selectIsForeground))) yield* skipReconnectionBackoff();
  }
}

export function* connectionSaga(): Saga {
  const {socketClient} = yield* getServices();
  try {
    yield* all([
      forwardEvents(socketClient.events, 'connected', () => socketConnected()),
      forwardEvents(socketClient.events, 'disconnected', socketDisconnected),
      takeEvery(reconnectRequested.match, () => socketClient.reconnect()),
      call(reconnectAfterRejection),
      call(reconnectInBackground),
      takeEvery(foregroundChanged.match, skipReconnectionBackoff),
      call(resyncOnForeground),
      call(reconnectOnConnectivityChange),
      put(reconnectRequested()),
    ]);
  } finally {
    socketClient.disconnect();
    yield* put(socketStopped());
  }
}
