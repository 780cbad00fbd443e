import {getPlanStartMs, HOUR_MS, LIMITS} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import {DateTime} from 'luxon';
import type {StoredPlan} from '../../types/StoredPlan';
import {getDayEnd, toTimestamp} from '../../utils/dayEnd';
import {selectCurrentMinuteMs, selectNowMs} from '../device/selectors';
import {selectOwnLivePlans} from '../plans/selectors';
import type {RootState} from '../rootReducer';
import {STABLE_RESULT_OPTIONS} from '../selectorOptions';
import {getNowEnd} from './filters';
import {selectSearchTimeZone} from './selectors';

const IMMINENT_LEAD_MS = HOUR_MS;
const NEXT_PLAN_LEAD_MS = 3 * HOUR_MS;

const selectLocalTime = createSelector(
  [selectCurrentMinuteMs, selectSearchTimeZone],
  (nowMs, zone) => DateTime.fromMillis(nowMs, {zone}),
  STABLE_RESULT_OPTIONS,
);

export const selectNowEnd = createSelector(
  [selectCurrentMinuteMs],
  getNowEnd,
  STABLE_RESULT_OPTIONS,
);

/** Before this timestamp a time of day is unambiguous: it is today or tonight, and within 24 hours. */
export const selectTodayEnd = createSelector([selectLocalTime], now =>
  toTimestamp(DateTime.min(getDayEnd(now), now.plus({days: 1}))),
);

/** The end of each calendar day on which a plan can start, from today. */
export const selectMidnights = createSelector(
  [selectLocalTime],
  now =>
    Array.from({length: LIMITS.start.maxFutureDays + 2}, (_value, index) =>
      toTimestamp(now.plus({days: index + 1}).startOf('day')),
    ),
  STABLE_RESULT_OPTIONS,
);

/** Returns the user's plan that is about to start, else the latest under way, else one that starts soon. */
export function selectNextPlan(state: RootState): StoredPlan | undefined {
  const plans = selectOwnLivePlans(state);
  const nowMs = selectNowMs(state);
  const startedPlans = plans.filter(plan => getPlanStartMs(plan) <= nowMs);
  const upcomingPlan = plans[startedPlans.length];
  const maxLeadMs = startedPlans.length > 0 ? IMMINENT_LEAD_MS : NEXT_PLAN_LEAD_MS;
  return upcomingPlan && getPlanStartMs(upcomingPlan) - nowMs <= maxLeadMs
    ? upcomingPlan
    : startedPlans.at(-1);
}
