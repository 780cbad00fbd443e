import {SECOND_MS, type NearbyPerson, type Page} from '@nowish/contract';
import {useEffect, useEffectEvent, useState} from 'react';
import {usePagedQuery, type PagedQuery} from '../../hooks/usePagedQuery';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {selectSearchArea} from '../../store/explore/selectors';
import {api} from '../../store/requests/api';
import {useFocusedSelector} from '../Explore/useFocusedSelector';

const REFETCH_DELAY_MS = 5 * SECOND_MS;

/** Queries the attendees of plans in Explore's search area. */
export function useNearbyPeople(): PagedQuery<Page<NearbyPerson>> {
  const area = useFocusedSelector(selectSearchArea);
  const query = usePagedQuery(api.listNearbyPeople, area, {isSearch: true});
  useRefetchOnFocus(query.refetch);
  return query;
}

/** Also refetches when the area gains or loses plans, once for all changes within the delay. */
export function useLiveNearbyPeople(): PagedQuery<Page<NearbyPerson>> {
  const query = useNearbyPeople();
  const planCount = useFocusedSelector(state => Object.keys(state.explore.pinsById).length);
  const [fetchedPlanCount, setFetchedPlanCount] = useState(planCount);
  const isStale = planCount !== fetchedPlanCount;
  const refetchPeople = useEffectEvent(() => {
    setFetchedPlanCount(planCount);
    query.refetch();
  });
  useEffect(() => {
    if (!isStale) return undefined;
    const timer = setTimeout(() => refetchPeople(), REFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isStale]);
  return query;
}
