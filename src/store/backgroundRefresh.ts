import {SECOND_MS} from '@nowish/contract';
import {all, call, delay, put, race, select, take} from 'typed-redux-saga';
import {selectIsForeground} from './device/selectors';
import {clockTicked, localeRead} from './device/slice';
import {fetchNotifications} from './notifications/requests';
import {persistState} from './persistence/sagas';
import {api} from './requests/api';
import {getServices, waitUntil, type Saga} from './sagaEffects';
import {selectPendingMessages} from './sendQueue/selectors';
import {selectSessionPhase} from './session/selectors';
import {reconnectRequested} from './socket/slice';

// iOS ends a background task after 30 seconds.
const REFRESH_TIMEOUT_MS = 25 * SECOND_MS;
const IDLE_DURATION_MS = 2 * SECOND_MS;

function* waitForResync(): Saga {
  yield* all([take(fetchNotifications.succeeded.match), take(api.listChats.succeeded.match)]);
  yield* waitUntil(state => selectPendingMessages(state).length === 0);
  // The responses cause further requests, tray changes and acknowledgements.
  let isIdle = false;
  while (!isIdle)
    isIdle = 'idle' in (yield* race({idle: delay(IDLE_DURATION_MS), action: take('*')}));
}

function* reconnectAndResync(): Saga {
  const {clock, platform} = yield* getServices();
  const wasSuspended = (yield* select(selectSessionPhase)) !== 'restoring';
  yield* waitUntil(state => selectSessionPhase(state) !== 'restoring');
  if ((yield* select(selectSessionPhase)) !== 'member' || (yield* select(selectIsForeground)))
    return;
  if (wasSuspended) {
    yield* put(clockTicked(clock.getNowMs()));
    yield* put(localeRead(platform.localeProvider.getLocale()));
    // The connection of a suspended process still appears open.
    yield* put(reconnectRequested());
  }
  yield* waitForResync();
  yield* persistState();
}

/** Returns when the running sagas have sent the queue, and updated the tray and the reminders. */
export function* backgroundRefreshSaga(): Saga {
  yield* race([call(reconnectAndResync), delay(REFRESH_TIMEOUT_MS)]);
}
