import {all, put, select} from 'typed-redux-saga';
import {fetchNotifications} from '../notifications/requests';
import {selectNotificationChangeNumber} from '../notifications/selectors';
import {notificationsChanged} from '../notifications/slice';
import {runRequestWithRetry} from '../requests/sagas';
import {watchResync, type Saga} from '../sagaEffects';
import {takeEveryServerEvent} from './serverEvents';

function* refreshNotifications(): Saga {
  const changeNumber = yield* select(selectNotificationChangeNumber);
  yield* runRequestWithRetry(fetchNotifications, {changeNumber});
}

export function* notificationSyncSaga(): Saga {
  yield* all([
    watchResync(refreshNotifications, {scope: 'notifications'}),
    takeEveryServerEvent('notification', ({unreadCount, ...notification}) =>
      // Every connected device presents it, also when another one has already acknowledged it.
      put(
        notificationsChanged({
          items: [{...notification, isAcknowledged: false}],
          removedCollapseIds: [],
          unreadCount,
        }),
      ),
    ),
    takeEveryServerEvent('notifications_changed', changes => put(notificationsChanged(changes))),
  ]);
}
