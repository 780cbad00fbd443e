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

/** Returns the content of each reminder that is in place, so that the next run can skip it. */
function* reconcileReminders(
  {plans, userId, hasPermission, language, deviceLocale}: ReturnType<typeof selectReminderInputs>,
  previousContents: ReadonlySet<string>,
): Saga<Set<string>> {
  const {
    platform: {pushGateway},
    clock,
    i18n,
  } = yield* getServices();
  const t = i18n.getFixedT(language);
  const formatter = new Formatter(t, language, deviceLocale);
  const obsoleteIds = new Set(yield* call(() => pushGateway.getScheduledIds()));
  const contents = new Set<string>();
  for (const plan of plans) {
    const reminder = createReminder(t, formatter, plan, plan.hostId === userId);
    // A reminder that is already due stays scheduled, because an inexact alarm fires late.
    obsoleteIds.delete(reminder.id);
    const serverFireAtMs = getPlanStartMs(plan) - LIMITS.reminderLeadMinutes * MINUTE_MS;
    if (!hasPermission || serverFireAtMs <= clock.getNowMs()) continue;
    const fireAtMs = clock.toDeviceTimeMs(serverFireAtMs);
    const content = JSON.stringify([reminder, fireAtMs]);
    if (!previousContents.has(content)) yield* call(() => pushGateway.schedule(reminder, fireAtMs));
    contents.add(content);
  }
  for (const id of obsoleteIds) yield* call(() => pushGateway.cancel(id));
  return contents;
}

/** The device schedules reminders, because no push vendor can wake a suspended app. Runs never overlap. */
export function* remindersSaga(): Saga {
  let contents = new Set<string>();
  while (true) {
    const inputs = yield* select(selectReminderInputs);
    contents = yield* reconcileReminders(inputs, contents);
    yield* waitUntil(state => selectReminderInputs(state) !== inputs);
  }
}
