import {isAnyOf} from '@reduxjs/toolkit';
import {all, call, delay, put, race, select, take} from 'typed-redux-saga';
import {getBackoffDelayMs} from '../../utils/retry';
import {foregroundChanged} from '../device/slice';
import {forwardActions, forwardEvents, getServices, type Saga} from '../sagaEffects';
import {selectResumeToken} from '../socket/selectors';
import {socketConnected, socketDisconnected} from '../socket/slice';
import {probeFailed, probeRequested, transportFailed, serverResponded} from './slice';

/** Sends probes until it is cancelled by a response to any request. */
function* probeServer(): Saga {
  const {httpTransport} = yield* getServices();
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      yield* call(() => httpTransport.send({url: '/health/live'}));
    } catch {
      yield* put(probeFailed());
    }
    yield* delay(getBackoffDelayMs(retryCount));
  }
}

/** The app is offline from a failed probe until the next response, whatever the system reports. */
function* watchReachability(): Saga {
  while (true) {
    const action = yield* take(isAnyOf(probeRequested, transportFailed, socketDisconnected));
    // An announced restart explains the disconnection, and a probe would double the TLS handshakes.
    if (socketDisconnected.match(action) && (yield* select(selectResumeToken))) continue;
    let hasResponse = false;
    while (!hasResponse) {
      const {response} = yield* race({
        response: take(serverResponded.match),
        restart: take(isAnyOf(probeRequested, foregroundChanged, socketConnected)),
        probe: call(probeServer),
      });
      hasResponse = response !== undefined;
    }
  }
}

/** The monitor first reports the current state. If that is online, a launch's own requests confirm it. */
function* probeOnNetworkChange(): Saga {
  const {networkMonitor} = (yield* getServices()).platform;
  let isFirstReport = true;
  yield* forwardActions(emit =>
    networkMonitor.subscribe(isConnected => {
      if (!isFirstReport || !isConnected) emit(probeRequested());
      isFirstReport = false;
    }),
  );
}

export function* connectivitySaga(): Saga {
  const {httpTransport, clock} = yield* getServices();
  yield* all([
    call(watchReachability),
    forwardEvents(httpTransport.events, 'requestSettled', ({hasResponse}) =>
      hasResponse ? serverResponded(clock.getNowMs()) : transportFailed(),
    ),
    call(probeOnNetworkChange),
  ]);
}
