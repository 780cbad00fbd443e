import {useDeferredValue} from 'react';
import {useAppSelector} from '../../hooks/useStore';
import {selectFeedPlanIds} from '../../store/explore/resultSelectors';
import {selectFilters} from '../../store/explore/selectors';

/**
 * Returns the ids of the feed's plans, or null in the first render. The first ids and those of new
 * filters are deferred, so that an input can interrupt the rendering of their cards.
 *
 * Other changes must preserve the scroll position, and are never deferred: FlashList adopts new data
 * while it renders, so a scroll that ends before the commit anchors it to the wrong card.
 */
export function useFeedPlanIds(): string[] | null {
  const planIds = useAppSelector(selectFeedPlanIds);
  const filters = useAppSelector(selectFilters);
  const deferredPlanIds = useDeferredValue(planIds, null);
  const deferredFilters = useDeferredValue(filters, null);
  return deferredFilters === filters ? planIds : deferredPlanIds;
}
