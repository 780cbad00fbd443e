import type {ClientEventName, ClientEventPayload, ClientEventResult} from '@nowish/contract';
import {call, delay, put} from 'typed-redux-saga';
import {getBackoffDelayMs, isRetryableFailure} from '../../utils/retry';
import type {RequestOutcome} from '../requests/createRequest';
import type {RootState} from '../rootReducer';
import {getServices, toRequestFailure, watchSelector, type Saga} from '../sagaEffects';
import {selectIsSocketConnected} from './selectors';
import {reconnectRequested, resumeTokenDiscarded} from './slice';

type EmitOutcome<Name extends ClientEventName> = Exclude<
  RequestOutcome<ClientEventResult<Name>>,
  {status: 'superseded'}
>;

/** Emits an event and returns its acknowledgement. Never throws. */
export function* emitSocketEvent<Name extends ClientEventName>(
  name: Name,
  payload: ClientEventPayload<Name>,
): Saga<EmitOutcome<Name>> {
  const {socketClient} = yield* getServices();
  try {
    return yield* call(async () => ({
      status: 'succeeded' as const,
      result: await socketClient.emit(name, payload),
    }));
  } catch (error) {
    const failure = yield* toRequestFailure(error);
    yield* put(resumeTokenDiscarded());
    if (failure.code === 'TIMEOUT') yield* put(reconnectRequested());
    return {status: 'failed', failure};
  }
}

/** Repeats an idempotent event after each transient failure. */
export function* emitWithRetry<Name extends ClientEventName>(
  name: Name,
  payload: ClientEventPayload<Name>,
): Saga<EmitOutcome<Name>> {
  for (let retryCount = 0; ; retryCount += 1) {
    const outcome = yield* emitSocketEvent(name, payload);
    if (outcome.status === 'succeeded' || !isRetryableFailure(outcome.failure)) return outcome;
    yield* delay(getBackoffDelayMs(retryCount));
  }
}

/** Keeps a server-side subscription equal to the selected payload, across reconnections. */
export function* maintainSubscription<Name extends ClientEventName>(
  name: Name,
  selectPayload: (state: RootState) => ClientEventPayload<Name> | null,
  onResult?: (result: ClientEventResult<Name>) => Saga<unknown>,
): Saga {
  yield* watchSelector(
    state => (selectIsSocketConnected(state) ? selectPayload(state) : null),
    function* emitSubscription(payload): Saga {
      const outcome = payload && (yield* emitWithRetry(name, payload));
      if (outcome?.status === 'succeeded' && onResult) yield* onResult(outcome.result);
    },
  );
}
