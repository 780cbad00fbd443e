import {useEffect} from 'react';
import {api} from '../store/requests/api';
import {selectPlan} from '../store/plans/selectors';
import {planUnwatched, planWatched} from '../store/plans/slice';
import type {RequestFailure} from '../types/RequestFailure';
import type {StoredPlan} from '../types/StoredPlan';
import {useQuery} from './useQuery';
import {useAppDispatch, useAppSelector} from './useStore';

interface WatchedPlan {
  plan: StoredPlan | undefined;
  failure: RequestFailure | undefined;
  refetch: () => void;
}

/** Reads a stored plan. */
export function usePlan(planId: string): StoredPlan | undefined {
  return useAppSelector(state => selectPlan(state, planId));
}

/** Returns the stored plan at once, loads its details, and keeps them live while the caller is mounted. */
export function useWatchedPlan(planId: string): WatchedPlan {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(planWatched(planId));
    return () => void dispatch(planUnwatched(planId));
  }, [dispatch, planId]);
  const {failure, refetch} = useQuery(api.getPlan, {planId});
  return {plan: usePlan(planId), failure, refetch};
}
