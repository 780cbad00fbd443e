import {createSelector} from '@reduxjs/toolkit';
import {selectCachedSenderIds} from '../chat/selectors';
import {selectCachedPlanIds} from '../explore/selectors';
import {selectPlansById} from '../plans/selectors';
import type {RootState} from '../rootReducer';

const selectStoredPlans = createSelector(
  [selectPlansById, selectCachedPlanIds],
  (plansById, feedPlanIds) =>
    Object.fromEntries(
      Object.entries(plansById).filter(
        ([planId, plan]) => plan.rsvpState === 'going' || feedPlanIds.includes(planId),
      ),
    ),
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
);

/** Omits the plans and users that no stored screen refers to. */
export function selectStorableState(state: RootState): RootState {
  return {
    ...state,
    plans: {...state.plans, byId: selectStoredPlans(state)},
    users: {byId: selectStoredUsers(state)},
  };
}
