import {LIMITS, SECOND_MS, type Notification} from '@nowish/contract';
import {isAnyOf} from '@reduxjs/toolkit';
import {
  all,
  call,
  put,
  select,
  takeEvery,
  takeLatest,
  takeLeading,
  throttle,
} from 'typed-redux-saga';
import {api} from '../requests/api';
import {chatAccessLost, chatRead} from '../chat/slice';
import {selectIsForeground} from '../device/selectors';
import {noticeShown} from '../notices/slice';
import {postPlan} from '../planForm/requests';
import {runRequest, runRequestWithRetry} from '../requests/sagas';
import {queryInvalidated} from '../requests/slice';
import type {RootState} from '../rootReducer';
import {getServices, waitUntil, watchResync, type Saga} from '../sagaEffects';
import {fetchNotificationPermission, requestNotificationPermission} from '../settings/requests';
import {emitSocketEvent} from '../socket/sagas';
import {selectIsSocketConnected} from '../socket/selectors';
import {getServerEventAction} from '../socket/slice';
import {createLocalNotification, getCollapseId} from './localNotifications';
import {remindersSaga} from './reminderSagas';
import {registerPushToken} from './requests';

/** A busy chat causes two notifications a second, and a request for each would near the read limit. */
const UNREAD_COUNT_INTERVAL_MS = 2 * SECOND_MS;

/** Returns false when this device cannot tell the user, in which case the server falls back to mail. */
function* presentNotification(notification: Notification): Saga<boolean> {
  const {
    platform: {pushGateway},
    i18n,
  } = yield* getServices();
  const isForeground = yield* select(selectIsForeground);
  // The device schedules its own reminders, and an open app shows chat as unread counts.
  if (
    notification.type === 'plan_reminder' ||
    (notification.type === 'chat_message' && isForeground)
  )
    return true;
  if (yield* call(() => pushGateway.hasPermission())) {
    yield* call(() => pushGateway.display(createLocalNotification(i18n.t, notification)));
    return true;
  }
  if (isForeground)
    yield* put(noticeShown({message: `${notification.title}\n${notification.body}`}));
  return isForeground;
}

function* receiveNotifications(): Saga {
  // The socket and the fetch after a reconnection can both deliver a notification.
  const presentedIds = new Set<string>();

  function* handleNotifications(notifications: Notification[]): Saga {
    for (const notification of notifications) {
      if (presentedIds.has(notification.id)) continue;
      presentedIds.add(notification.id);
      if (!(yield* presentNotification(notification))) presentedIds.delete(notification.id);
    }
    const notificationIds = notifications.map(({id}) => id).filter(id => presentedIds.has(id));
    if (notificationIds.length > 0) yield* emitSocketEvent('notification_ack', {notificationIds});
  }

  yield* all([
    takeEvery(getServerEventAction('notification').match, function* handleEvent({payload}): Saga {
      yield* put(queryInvalidated(api.listNotifications.name));
      yield* handleNotifications([payload]);
    }),
    takeEvery(api.listNotifications.succeeded.match, ({payload: {args, result}}) =>
      handleNotifications(args.unacknowledged ? [...result.items].reverse() : []),
    ),
    watchResync(() =>
      runRequestWithRetry(api.listNotifications, {
        unacknowledged: true,
        limit: LIMITS.pageSize.max,
      }),
    ),
  ]);
}

function* requestPermissionOnce(): Saga {
  const {hasPermission, hasRequestedPermission} = yield* select(
    (state: RootState) => state.notifications,
  );
  if (!hasPermission && !hasRequestedPermission)
    yield* runRequest(requestNotificationPermission, undefined);
}

function* registerDevice(): Saga {
  yield* waitUntil(selectIsSocketConnected);
  yield* runRequestWithRetry(registerPushToken, undefined);
}

function* refreshUnreadCount(): Saga {
  yield* runRequest(api.listNotifications, {limit: 1});
}

export function* notificationsSaga(): Saga {
  const {pushGateway} = (yield* getServices()).platform;
  const dismissChatNotification = (planId: string): Promise<void> =>
    pushGateway.cancel(getCollapseId('chat_message', planId));

  yield* all([
    receiveNotifications(),
    remindersSaga(),
    registerDevice(),
    watchResync(() => runRequest(fetchNotificationPermission, undefined)),
    throttle(
      UNREAD_COUNT_INTERVAL_MS,
      isAnyOf(
        getServerEventAction('notification'),
        getServerEventAction('notifications_read'),
        // Reading a chat on another device reads its notification too.
        getServerEventAction('chats_changed'),
      ),
      refreshUnreadCount,
    ),
    takeLatest(
      isAnyOf(api.markNotificationsRead.succeeded, api.updateChat.succeeded),
      refreshUnreadCount,
    ),
    takeLeading(
      isAnyOf(api.joinPlan.succeeded, postPlan.succeeded, api.createCapacityAlert.succeeded),
      requestPermissionOnce,
    ),
    takeEvery(chatRead.match, ({payload}) => dismissChatNotification(payload.planId)),
    takeEvery(chatAccessLost.match, ({payload: planId}) => dismissChatNotification(planId)),
  ]);
}
