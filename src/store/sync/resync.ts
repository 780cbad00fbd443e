import {all, delay, put, select, takeLatest} from 'typed-redux-saga';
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
function* resyncAfterConnection(): Saga {
  const resumeToken = yield* select(selectResumeToken);
  if (!resumeToken) {
    yield* put(resyncRequested());
    return;
  }
  yield* put(resumeTokenDiscarded());
  const outcome = yield* emitWithRetry('resume', {resumeToken});
  yield* put(resyncRequested(outcome.status === 'succeeded' ? outcome.result.scopes : undefined));
}

export function* resyncSaga(): Saga {
  yield* all([
    takeLatest(socketConnected.match, resyncAfterConnection),
    takeLatest(restartAnnounced.match, holdResumeToken),
    takeEveryServerEvent('resync', function* answerResync({scopes, maxDelayMs}): Saga {
      yield* delayWhileForeground(Math.random() * maxDelayMs);
      yield* put(resyncRequested(scopes));
    }),
  ]);
}
