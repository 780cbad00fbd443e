import type {NearbyPerson, Page} from '@nowish/contract';
import {useEffect, useRef} from 'react';
import {usePagedQuery, type PagedQuery} from '../../hooks/usePagedQuery';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useAppSelector} from '../../hooks/useStore';
import {selectLoadedPlanIds, selectSearchArea} from '../../store/explore/selectors';
import {api} from '../../store/requests/api';

/** Queries the attendees of plans in Explore's search area. */
export function useNearbyPeople(limit?: number): PagedQuery<Page<NearbyPerson>> {
  const area = useAppSelector(selectSearchArea);
  const query = usePagedQuery(api.listNearbyPeople, area && {...area, limit}, {isSearch: true});
  const {refetch} = query;
  useRefetchOnFocus(refetch);

  // People enter and leave the list with their plans.
  const planCount = useAppSelector(state => selectLoadedPlanIds(state).length);
  const previousPlanCount = useRef(planCount);
  useEffect(() => {
    if (planCount !== previousPlanCount.current) refetch();
    previousPlanCount.current = planCount;
  }, [planCount, refetch]);

  return query;
}
