import {isAnyOf, type Action} from '@reduxjs/toolkit';
import {call, put, select, takeLeading} from 'typed-redux-saga';
import {showActionNotice} from '../notices/sagas';
import {postPlan} from '../planForm/requests';
import {selectOwnLivePlans, selectWatchedPlanIds} from '../plans/selectors';
import {api} from '../requests/api';
import {runRequest} from '../requests/sagas';
import type {RootState} from '../rootReducer';
import {getServices, waitUntil, type Saga} from '../sagaEffects';
import {requestNotificationPermission} from '../settings/requests';
import {exactAlarmsOffered, notificationPermissionNeeded} from './slice';

const isPlanAction = isAnyOf(
  notificationPermissionNeeded,
  postPlan.succeeded,
  api.joinPlan.succeeded,
  api.createJoinRequest.succeeded,
  api.acceptInvitation.succeeded,
);

/** An alert is useless without permission, so it asks again for as long as the system allows. */
function isAlertRequest(action: Action): boolean {
  return (
    isAnyOf(
      api.createCapacityAlert.succeeded,
      api.createInvitationCapacityAlert.succeeded,
      api.setAvailability.succeeded,
    )(action) ||
    (api.updateCurrentUser.succeeded.match(action) && Boolean(action.payload.args.nearbyAlert))
  );
}

/** The offer would replace another notice, or cover the safety tips of a first join. */
function selectCanShowOffer(state: RootState): boolean {
  return (
    state.notices.current === null &&
    !selectWatchedPlanIds(state).some(planId => planId === state.planDetail.safetyTipsPlanId)
  );
}

function* offerExactAlarmsOnce(): Saga {
  const {platform, i18n} = yield* getServices();
  const {hasPermission, hasOfferedExactAlarms} = yield* select(
    (state: RootState) => state.notifications,
  );
  if (!hasPermission || hasOfferedExactAlarms || (yield* select(selectOwnLivePlans)).length === 0)
    return;
  if (yield* call(platform.pushGateway.canScheduleExactly)) return;
  yield* waitUntil(selectCanShowOffer);
  yield* put(exactAlarmsOffered());
  const isAccepted = yield* showActionNotice({
    message: i18n.t('notifications.exactAlarmOffer'),
    actionLabel: i18n.t('notifications.allowExactAlarms'),
  });
  if (isAccepted) yield* call(platform.pushGateway.openAlarmSettings);
}

function* requestPermissions(action: Action): Saga {
  const {hasPermission, hasRequestedPermission} = yield* select(
    (state: RootState) => state.notifications,
  );
  if (!hasPermission && (!hasRequestedPermission || isAlertRequest(action)))
    yield* runRequest(requestNotificationPermission, undefined);
  if (isPlanAction(action)) yield* offerExactAlarmsOnce();
}

/** Asks the system for a permission when the user first has a reason to grant it. */
export function* permissionSaga(): Saga {
  yield* takeLeading(
    (action: Action) => isPlanAction(action) || isAlertRequest(action),
    requestPermissions,
  );
}
