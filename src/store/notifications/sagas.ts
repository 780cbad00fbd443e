import {all, call, put, select} from 'typed-redux-saga';
import {noticeShown} from '../notices/slice';
import {api} from '../requests/api';
import {runRequest, runRequestWithRetry} from '../requests/sagas';
import type {RootState} from '../rootReducer';
import {getServices, waitUntil, watchResync, watchSelector, type Saga} from '../sagaEffects';
import {selectCurrentUser} from '../session/selectors';
import {fetchNotificationPermission} from '../settings/requests';
import {emitWithRetry} from '../socket/sagas';
import {selectIsSocketConnected} from '../socket/selectors';
import {permissionSaga} from './permissionSaga';
import {selectUnacknowledgedIds, selectUnsyncedReadIds} from './selectors';
import {notificationsAcknowledged} from './slice';
import {traySaga} from './traySaga';

/** Runs `send` with the selected ids whenever they change, and after each reconnection. */
function sendWhileConnected(
  selectIds: (state: RootState) => string[],
  send: (notificationIds: string[]) => Saga<unknown>,
): Saga {
  return watchSelector(
    state => (selectIsSocketConnected(state) ? selectIds(state) : null),
    function* sendIds(notificationIds): Saga {
      if (notificationIds?.length) yield* send(notificationIds);
    },
  );
}

function* acknowledgeNotifications(notificationIds: string[]): Saga {
  const {status} = yield* emitWithRetry('notification_ack', {notificationIds});
  if (status === 'succeeded') yield* put(notificationsAcknowledged(notificationIds));
}

function* registerPushToken(): Saga {
  const token = yield* call((yield* getServices()).platform.pushGateway.registerToken);
  if (token === (yield* select((state: RootState) => state.notifications.pushToken))) return;
  yield* waitUntil(selectIsSocketConnected);
  yield* runRequestWithRetry(api.setPushToken, {token});
}

/** Nearby alerts follow the chosen city, which the user may have chosen only to look around. */
function* announceMovedAlerts(): Saga {
  const {i18n} = yield* getServices();
  while (true) {
    const previousUser = yield* select(selectCurrentUser);
    yield* waitUntil(state => selectCurrentUser(state) !== previousUser);
    const user = yield* select(selectCurrentUser);
    if (!previousUser?.nearbyAlert || !user?.nearbyAlert || user.cityId === previousUser.cityId)
      continue;
    const message = user.city
      ? i18n.t('nearbyAlerts.movedToCity', {city: user.city.name})
      : i18n.t('nearbyAlerts.movedToLocation');
    yield* put(noticeShown({message}));
  }
}

export function* notificationsSaga(): Saga {
  yield* all([
    traySaga(),
    permissionSaga(),
    registerPushToken(),
    announceMovedAlerts(),
    sendWhileConnected(selectUnacknowledgedIds, acknowledgeNotifications),
    sendWhileConnected(selectUnsyncedReadIds, notificationIds =>
      runRequestWithRetry(api.markNotificationsRead, {notificationIds}),
    ),
    watchResync(() => runRequest(fetchNotificationPermission, undefined), {isImmediate: true}),
  ]);
}
