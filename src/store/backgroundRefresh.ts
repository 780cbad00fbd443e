import {LIMITS, SECOND_MS} from '@nowish/contract';
import {all, call, delay, put, race, select, take} from 'typed-redux-saga';
import {selectIsForeground} from './device/selectors';
import {clockTicked, localeRead} from './device/slice';
import {fetchNotifications} from './notifications/requests';
import {selectUnacknowledgedIds} from './notifications/selectors';
import {flushTray} from './notifications/traySaga';
import {persistState} from './persistence/sagas';
import {selectOwnLivePlans} from './plans/selectors';
import {api} from './requests/api';
import {runRequest} from './requests/sagas';
import {getServices, waitUntil, type Saga} from './sagaEffects';
import {selectPendingMessages} from './sendQueue/selectors';
import {selectSessionPhase} from './session/selectors';
import {reconnectRequested} from './socket/slice';

// iOS ends a background task after 30 seconds.
const REFRESH_TIMEOUT_MS = 25 * SECOND_MS;

/** The chat list omits a plan from which the user was removed. */
function* refreshOwnPlans(): Saga {
  const plans = (yield* select(selectOwnLivePlans)).slice(0, LIMITS.planIdBatchSize);
  if (plans.length > 0)
    yield* runRequest(api.listPlansByIds, {ids: plans.map(({id}) => id).join(',')});
}

/** No step waits for a timer, because Android pauses them while the app's activity is stopped. */
function* waitForResync(): Saga {
  yield* all([take(fetchNotifications.succeeded.match), take(api.listChats.succeeded.match)]);
  yield* refreshOwnPlans();
  yield* flushTray();
  yield* waitUntil(
    state => selectUnacknowledgedIds(state).length + selectPendingMessages(state).length === 0,
  );
}

function* reconnectAndResync(): Saga {
  const {clock, platform} = yield* getServices();
  const wasSuspended = (yield* select(selectSessionPhase)) !== 'restoring';
  yield* waitUntil(state => selectSessionPhase(state) !== 'restoring');
  if (yield* select(selectIsForeground)) return;
  if (wasSuspended) {
    yield* put(clockTicked(clock.getNowMs()));
    yield* put(localeRead(platform.localeProvider.getLocale()));
    // The connection of a suspended process still appears open.
    yield* put(reconnectRequested());
  }
  yield* race([call(waitForResync), waitUntil(state => selectSessionPhase(state) !== 'member')]);
  yield* persistState();
}

/** Returns when the running sagas have sent the queue, and updated the tray and the reminders. */
export function* backgroundRefreshSaga(): Saga {
  yield* race([call(reconnectAndResync), delay(REFRESH_TIMEOUT_MS)]);
}
