import {useScrollToTop} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {selectFilters, selectSearchArea, selectViewport} from '../../store/explore/selectors';
import CreatePlanButton from './CreatePlanButton';
import FeedList from './FeedList';
import FilterBar from './FilterBar';
import MissingSearchArea from './MissingSearchArea';
import SearchError from './SearchError';
import {useFeedPlanIds} from './useFeedPlanIds';

export default function FeedTab(): React.JSX.Element {
  const hasSearchArea = useAppSelector(state => selectSearchArea(state) !== null);
  const filters = useAppSelector(selectFilters);
  const viewport = useAppSelector(selectViewport);
  const planIds = useFeedPlanIds();
  const listRef = useRef<FlashListRef<string>>(null);

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({animated: false}), [filters, viewport]);

  if (!hasSearchArea) return <MissingSearchArea />;
  return (
    <View style={styles.tab}>
      <FilterBar hasMapAreaChip hasResultSummary />
      <SearchError />
      {planIds && <FeedList ref={listRef} planIds={planIds} />}
      <CreatePlanButton />
    </View>
  );
}

const styles = StyleSheet.create({tab: {flex: 1}});
