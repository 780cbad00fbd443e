import {getPlanStartMs, LIMITS, MINUTE_MS} from '@nowish/contract';
import {createAction, createSelector} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {all, call, put, race, select, take} from 'typed-redux-saga';
import Formatter from '../../utils/Formatter';
import {selectDeviceLocale, selectIsForeground, selectNowMs} from '../device/selectors';
import {noticeShown} from '../notices/slice';
import {selectOwnLivePlans} from '../plans/selectors';
import {selectLanguage} from '../preferences/selectors';
import type {RootState} from '../rootReducer';
import {getServices, waitUntil, type Saga} from '../sagaEffects';
import {selectCurrentUser} from '../session/selectors';
import {selectNotifications} from './selectors';
import {notificationsPresented, remindersReconciled} from './slice';
import {getTrayChanges} from './trayChanges';

const trayFlushRequested = createAction('notifications/trayFlushRequested');
const trayReconciled = createAction('notifications/trayReconciled');

/** Increases when a reminder becomes due, and again when its plan starts. */
const selectPassedDeadlineCount = createSelector(
  [selectOwnLivePlans, selectNowMs],
  (plans, nowMs) =>
    plans
      .map(getPlanStartMs)
      .flatMap(startMs => [startMs - LIMITS.reminderLeadMinutes * MINUTE_MS, startMs])
      .filter(deadlineMs => deadlineMs <= nowMs).length,
);

const selectTrayState = createSelector(
  [
    selectNotifications,
    selectOwnLivePlans,
    selectCurrentUser,
    selectIsForeground,
    selectLanguage,
    selectDeviceLocale,
    // These only cause a run.
    selectPassedDeadlineCount,
    (state: RootState) => state.notifications.hasPermission,
  ],
  (notifications, plans, user, isForeground, language, deviceLocale) => ({
    notifications,
    plans: user?.notificationSettings.planReminder ? plans : [],
    userId: user?.id,
    isForeground,
    language,
    deviceLocale,
  }),
);

/** Returns a key for each reminder that is scheduled, so that the next run can skip it. */
function* reconcileTray(
  {language, deviceLocale, ...trayState}: ReturnType<typeof selectTrayState>,
  previousKeys: ReadonlySet<string>,
  alertTimesById: Map<string, number>,
): Saga<Set<string>> {
  const {platform, clock, i18n} = yield* getServices();
  const {pushGateway} = platform;
  const t = i18n.getFixedT(language);
  const [displayed, scheduledIds, hasPermission, canScheduleExactly] = yield* call(() =>
    Promise.all([
      pushGateway.getDisplayed(),
      pushGateway.getScheduledIds(),
      pushGateway.hasPermission(),
      pushGateway.canScheduleExactly(),
    ]),
  );
  const reminderStatuses = yield* select(
    (state: RootState) => state.notifications.reminderStatuses,
  );
  const changes = getTrayChanges({
    ...trayState,
    reminderStatuses,
    alertTimesById,
    displayedUrlsById: new Map(displayed.map(({id, url}) => [id, url])),
    scheduledIds: new Set(scheduledIds),
    hasPermission,
    nowMs: clock.getNowMs(),
    t,
    formatter: new Formatter(t, language, deviceLocale),
  });

  for (const id of [...displayed.map(notification => notification.id), ...scheduledIds]) {
    if (!changes.retainedIds.has(id)) yield* call(() => pushGateway.cancel(id));
  }
  for (const notification of changes.toPresent) {
    if (!notification.isSilent) alertTimesById.set(notification.id, clock.getNowMs());
    if (hasPermission) yield* call(() => pushGateway.display(notification));
    else yield* put(noticeShown({message: `${notification.title}\n${notification.body}`}));
  }
  const keys = new Set<string>();
  for (const {reminder, fireAtMs} of changes.toSchedule) {
    const deviceFireAtMs = clock.toDeviceTimeMs(fireAtMs);
    // A scheduled notification follows neither a new time zone nor a new alarm permission.
    const key = JSON.stringify([
      reminder,
      deviceFireAtMs,
      deviceLocale.timeZone,
      canScheduleExactly,
    ]);
    if (!previousKeys.has(key)) yield* call(() => pushGateway.schedule(reminder, deviceFireAtMs));
    keys.add(key);
  }
  if (changes.presentedIds.length > 0) yield* put(notificationsPresented(changes.presentedIds));
  if (!shallowEqual(changes.reminderStatuses, reminderStatuses))
    yield* put(remindersReconciled(changes.reminderStatuses));
  return keys;
}

/** The only writer of the tray while a member is signed in. Runs never overlap. */
export function* traySaga(): Saga {
  let scheduledKeys = new Set<string>();
  const alertTimesById = new Map<string, number>();
  while (true) {
    const trayState = yield* select(selectTrayState);
    if (trayState.isForeground) alertTimesById.clear();
    scheduledKeys = yield* reconcileTray(trayState, scheduledKeys, alertTimesById);
    if ((yield* select(selectTrayState)) === trayState) yield* put(trayReconciled());
    yield* race([
      waitUntil(state => selectTrayState(state) !== trayState),
      take(trayFlushRequested.match),
    ]);
  }
}

/** Returns once the tray matches the current state. */
export function* flushTray(): Saga {
  yield* all([take(trayReconciled.match), put(trayFlushRequested())]);
}
