import {put} from 'typed-redux-saga';
import {resyncRequested} from '../lifecycleActions';
import {delayWhileForeground, type Saga} from '../sagaEffects';
import {takeEveryServerEvent} from './serverEvents';

export function resyncSaga(): Saga {
  return takeEveryServerEvent('resync', function* answerResync({scopes, maxDelayMs}): Saga {
    yield* delayWhileForeground(Math.random() * maxDelayMs);
    yield* put(resyncRequested(scopes));
  });
}
