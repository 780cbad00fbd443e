import {getPlanDeepLink} from '@nowish/contract';
import {put, select, takeLeading} from 'typed-redux-saga';
import {linkOpened} from '../navigation/slice';
import {showActionNotice} from '../notices/sagas';
import {api} from '../requests/api';
import {selectWatchedPlanIds} from '../plans/selectors';
import {runRequest} from '../requests/sagas';
import {getServices, type Saga} from '../sagaEffects';
import {selectHasJoinedPlan} from './selectors';
import {joinRecorded} from './slice';

function* offerSafetyTips(planId: string): Saga {
  if (yield* select(selectHasJoinedPlan)) return;
  // The account may have joined a plan on another device.
  const history = yield* runRequest(api.listOwnPlans, {role: 'going', limit: 2});
  const isFirstJoin = history.status !== 'succeeded' || history.result.items.length < 2;
  yield* put(joinRecorded({planId, isFirstJoin}));
  // An open Plan detail shows the tips itself.
  if (!isFirstJoin || (yield* select(selectWatchedPlanIds)).includes(planId)) return;

  const {i18n} = yield* getServices();
  const notice = {message: i18n.t('safetyTips.notice'), actionLabel: i18n.t('safetyTips.open')};
  if (yield* showActionNotice(notice)) yield* put(linkOpened(getPlanDeepLink(planId)));
}

export function* planDetailSaga(): Saga {
  yield* takeLeading(api.joinPlan.succeeded.match, ({payload}) =>
    offerSafetyTips(payload.args.planId),
  );
}
