import {getPlanStartMs, LIMITS, MINUTE_MS} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import {call, select} from 'typed-redux-saga';
import Formatter from '../../utils/Formatter';
import {selectDeviceLocale} from '../device/selectors';
import {selectOwnLivePlans} from '../plans/selectors';
import {selectLanguage} from '../preferences/selectors';
import type {RootState} from '../rootReducer';
import {getServices, waitUntil, type Saga} from '../sagaEffects';
import {selectCurrentUser} from '../session/selectors';
import {createReminder} from './localNotifications';

const selectReminderInputs = createSelector(
  [
    selectOwnLivePlans,
    selectCurrentUser,
    (state: RootState) => state.notifications.hasPermission,
    selectLanguage,
    selectDeviceLocale,
  ],
  (plans, user, hasPermission, language, deviceLocale) => ({
    plans: user?.notificationSettings.planReminder ? plans : [],
    userId: user?.id,
    hasPermission,
    language,
    deviceLocale,
  }),
);

function* reconcileReminders(
  {plans, userId, hasPermission, language, deviceLocale}: ReturnType<typeof selectReminderInputs>,
  contentById: Map<string, string>,
): Saga {
  const {
    platform: {pushGateway},
    clock,
    i18n,
  } = yield* getServices();
  const t = i18n.getFixedT(language);
  const formatter = new Formatter(t, language, deviceLocale);
  const obsoleteIds = new Set(yield* call(() => pushGateway.getScheduledIds()));
  for (const plan of plans) {
    const reminder = createReminder(t, formatter, plan, plan.hostId === userId);
    // A reminder that is already due stays scheduled, because an inexact alarm fires late.
    const isScheduled = obsoleteIds.delete(reminder.id);
    const serverFireAtMs = getPlanStartMs(plan) - LIMITS.reminderLeadMinutes * MINUTE_MS;
    if (!hasPermission || serverFireAtMs <= clock.getNowMs()) continue;
    const fireAtMs = clock.toDeviceTimeMs(serverFireAtMs);
    const content = JSON.stringify([reminder, fireAtMs]);
    if (isScheduled && contentById.get(reminder.id) === content) continue;
    yield* call(() => pushGateway.schedule(reminder, fireAtMs));
    contentById.set(reminder.id, content);
  }
  for (const id of obsoleteIds) yield* call(() => pushGateway.cancel(id));
}

/** The device schedules reminders, because no push vendor can wake a suspended app. Runs never overlap. */
export function* remindersSaga(): Saga {
  const contentById = new Map<string, string>();
  while (true) {
    const inputs = yield* select(selectReminderInputs);
    yield* reconcileReminders(inputs, contentById);
    yield* waitUntil(state => selectReminderInputs(state) !== inputs);
  }
}
