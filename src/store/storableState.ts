import {getPlanStartMs, LIMITS} from '@nowish/contract';
import {createSelector} from '@reduxjs/toolkit';
import {selectCachedSenderIds} from './chat/selectors';
import {selectCachedPlanIds} from './explore/selectors';
import {selectFollowedPlanIds, selectPlansById} from './plans/selectors';
import type {RootState} from './rootReducer';
import {STABLE_RESULT_OPTIONS} from './selectorOptions';

/** The user's plans with the latest starts are stored, which bounds the history that accumulates. */
const MAX_STORED_OWN_PLAN_COUNT = LIMITS.pageSize.max;

const selectStoredPlans = createSelector(
  [selectPlansById, selectCachedPlanIds, selectFollowedPlanIds],
  (plansById, feedPlanIds, followedIds) => {
    const ownPlans = Object.values(plansById)
      .filter(plan => plan.rsvpState === 'going')
      .sort((first, second) => getPlanStartMs(second) - getPlanStartMs(first))
      .slice(0, MAX_STORED_OWN_PLAN_COUNT);
    const otherPlans = [...feedPlanIds, ...followedIds].flatMap(planId => plansById[planId] ?? []);
    return Object.fromEntries([...ownPlans, ...otherPlans].map(plan => [plan.id, plan]));
  },
  STABLE_RESULT_OPTIONS,
);

const selectStoredUsers = createSelector(
  [(state: RootState) => state.users.byId, selectStoredPlans, selectCachedSenderIds],
  (usersById, plansById, senderIds) => {
    const userIds = new Set([
      ...senderIds,
      ...Object.values(plansById).flatMap(plan => [plan.hostId, ...plan.attendeeIds]),
    ]);
    return Object.fromEntries(Object.entries(usersById).filter(([userId]) => userIds.has(userId)));
  },
  STABLE_RESULT_OPTIONS,
);

/** Omits the plans and users that no stored screen refers to. */
export function selectStorableState(state: RootState): RootState {
  return {
    ...state,
    plans: {...state.plans, byId: selectStoredPlans(state)},
    users: {byId: selectStoredUsers(state)},
  };
}
