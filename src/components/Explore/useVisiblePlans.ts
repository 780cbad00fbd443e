import {useIsFocused} from '@react-navigation/native';
import {useEffect, useId} from 'react';
import {useAppDispatch} from '../../hooks/useStore';
import {visiblePlansChanged} from '../../store/explore/slice';

/** Loads `planIds` whole and keeps them current, while the calling screen or tab has the focus. */
export function useVisiblePlans(planIds: string[]): void {
  const dispatch = useAppDispatch();
  const listKey = useId();
  const joinedIds = useIsFocused() ? planIds.join() : '';

  useEffect(() => {
    dispatch(visiblePlansChanged({listKey, planIds: joinedIds ? joinedIds.split(',') : []}));
  }, [dispatch, listKey, joinedIds]);

  useEffect(
    () => () => void dispatch(visiblePlansChanged({listKey, planIds: []})),
    [dispatch, listKey],
  );
}
