import {isPlanLive} from '@nowish/contract';
import {useEffect} from 'react';
import {shallowEqual} from 'react-redux';
import {selectCurrentMinuteMs} from '../store/device/selectors';
import {comparePlansByStart, selectPlansById} from '../store/plans/selectors';
import {planUnwatched, planWatched} from '../store/plans/slice';
import type {StoredPlan} from '../types/StoredPlan';
import {useAppDispatch, useAppSelector} from './useStore';

/** Returns the stored live plans that match, soonest first, and keeps them current while mounted. */
export function useLivePlans(isMatch: (plan: StoredPlan) => boolean): StoredPlan[] {
  const dispatch = useAppDispatch();
  const plans = useAppSelector(
    state =>
      Object.values(selectPlansById(state))
        .filter(plan => isMatch(plan) && isPlanLive(plan, selectCurrentMinuteMs(state)))
        .sort(comparePlansByStart),
    shallowEqual,
  );
  const joinedIds = plans.map(({id}) => id).join();
  useEffect(() => {
    const planIds = joinedIds.split(',').filter(Boolean);
    planIds.forEach(planId => dispatch(planWatched(planId)));
    return () => planIds.forEach(planId => dispatch(planUnwatched(planId)));
  }, [dispatch, joinedIds]);
  return plans;
}
