import {RESYNC_SCOPES, type ResyncScope} from '@nowish/contract';
import {all, call, delay, put, select, takeLatest} from 'typed-redux-saga';
import {RESUMPTION_TIMEOUT_MS} from '../../config/timeouts';
import {selectIsForeground} from '../device/selectors';
import {resyncRequested} from '../lifecycleActions';
import {delayWhileForeground, type Saga} from '../sagaEffects';
import {emitWithRetry} from '../socket/sagas';
import {selectResumeToken} from '../socket/selectors';
import {resumeTokenDiscarded, resumeTokenReceived, socketConnected} from '../socket/slice';
import {getServerEventAction, takeEveryServerEvent} from './serverEvents';

const restartAnnounced = getServerEventAction('restarting');

/** In the background, a reconnection depends on the probe that a held token suppresses. */
function* holdResumeToken({payload}: ReturnType<typeof restartAnnounced>): Saga {
  if (!(yield* select(selectIsForeground))) return;
  yield* put(resumeTokenReceived(payload.resumeToken));
  yield* delay(RESUMPTION_TIMEOUT_MS);
  yield* put(resumeTokenDiscarded());
}

/** After an announced restart, the server names the scopes that changed meanwhile. */
function* resyncOnConnection(): Saga {
  // The token of a connection that never resumed covers neither its outage nor its subscriptions.
  let isResuming = false;
  yield* takeLatest(socketConnected.match, function* resumeOrResync(): Saga {
    const resumeToken = isResuming ? null : yield* select(selectResumeToken);
    let scopes: readonly ResyncScope[] = RESYNC_SCOPES;
    if (resumeToken) {
      isResuming = true;
      yield* put(resumeTokenDiscarded());
      const outcome = yield* emitWithRetry('resume', {resumeToken});
      if (outcome.status === 'succeeded') scopes = outcome.result.scopes;
    }
    isResuming = false;
    yield* put(resyncRequested(scopes));
  });
}

export function* resyncSaga(): Saga {
  yield* all([
    call(resyncOnConnection),
    takeLatest(restartAnnounced.match, holdResumeToken),
    takeEveryServerEvent('resync', function* handleResync({scopes, maxDelayMs}): Saga {
      yield* delayWhileForeground(Math.random() * maxDelayMs);
      yield* put(resyncRequested(scopes));
    }),
  ]);
}
