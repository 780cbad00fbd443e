import type {NearbyPerson, Page} from '@nowish/contract';
import {usePagedQuery, type PagedQuery} from '../../hooks/usePagedQuery';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {selectSearchArea} from '../../store/explore/selectors';
import {api} from '../../store/requests/api';
import {useFocusedSelector} from '../Explore/useFocusedSelector';

/** Queries the attendees of plans in Explore's search area. */
export function useNearbyPeople(): PagedQuery<Page<NearbyPerson>> {
  const area = useFocusedSelector(selectSearchArea);
  const query = usePagedQuery(api.listNearbyPeople, area, {isSearch: true});
  useRefetchOnFocus(query.refetch);
  return query;
}
