import type {NearbyPerson, Page} from '@nowish/contract';
import {usePagedQuery, type PagedQuery} from '../../hooks/usePagedQuery';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useAppSelector} from '../../hooks/useStore';
import {selectSearchArea} from '../../store/explore/selectors';
import {fetchNearbyPeople} from '../../store/people/requests';

/** Queries the attendees of plans in Explore's search area. */
export function useNearbyPeople(limit?: number): PagedQuery<Page<NearbyPerson>> {
  const area = useAppSelector(selectSearchArea);
  const query = usePagedQuery(fetchNearbyPeople, area && {...area, limit}, {isSearch: true});
  useRefetchOnFocus(query.refetch);
  return query;
}
