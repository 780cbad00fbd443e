import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
  type ViewToken,
} from '@shopify/flash-list';
import {memo, useCallback, useLayoutEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {usePlatform} from '../../platform/PlatformContext';
import {selectFeedItems, type FeedItem} from '../../store/explore/feedSelectors';
import {selectAreaPins} from '../../store/explore/resultSelectors';
import {selectFilters, selectViewport} from '../../store/explore/selectors';
import {refreshRequested} from '../../store/explore/slice';
import {useTheme} from '../../theme';
import NearbyPeopleStrip from '../People/NearbyPeopleStrip';
import DayHeading from './DayHeading';
import EmptyFeed from './EmptyFeed';
import FeedFooter from './FeedFooter';
import FeedRow from './FeedRow';
import {useFocusedSelector} from './useFocusedSelector';
import {useVisiblePlans} from './useVisiblePlans';

// FlashList holds its first visible item in position. With the header as an item, a plan that is
// inserted first appears in an unscrolled feed, and moves nothing in a scrolled one.
const HEADER_KEY = 'header';
const FLOATING_BUTTON_CLEARANCE = 96;
/** A change of filter renders every mounted card, so only about two off-screen ones are mounted. */
const DRAW_DISTANCE = 120;
/** The subscribed rows advance in blocks, so that scrolling changes the subscription rarely. */
const BLOCK_ROW_COUNT = 6;
const VIEWABILITY_CONFIG = {minimumViewTime: 0};

function getItemKey(item: FeedItem): string {
  return typeof item === 'string' ? item : `day-${item.dayOffset}`;
}

function getItemType(item: FeedItem): string {
  return item === HEADER_KEY ? HEADER_KEY : typeof item;
}

function renderItem({item}: ListRenderItemInfo<FeedItem>): React.JSX.Element {
  if (typeof item !== 'string') return <DayHeading {...item} />;
  return item === HEADER_KEY ? <NearbyPeopleStrip /> : <FeedRow planId={item} />;
}

export default memo(function FeedList(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const {RefreshControl} = usePlatform();
  const isRefreshing = useAppSelector(state => state.explore.isRefreshing);
  const filters = useFocusedSelector(selectFilters);
  const viewport = useFocusedSelector(selectViewport);
  const feedItems = useFocusedSelector(selectFeedItems);
  // The header stays while a filter hides every plan, because it loads its people when it mounts.
  const hasHeader = useFocusedSelector(state => selectAreaPins(state).length > 0);
  const items = useMemo(
    () => (hasHeader ? [HEADER_KEY, ...feedItems] : []),
    [feedItems, hasHeader],
  );
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const [blockIndex, setBlockIndex] = useState(0);

  useScrollToTop(listRef);
  useLayoutEffect(() => listRef.current?.scrollToTop({animated: false}), [filters, viewport]);
  useVisiblePlans(
    feedItems
      .slice(Math.max(0, blockIndex - 1) * BLOCK_ROW_COUNT, (blockIndex + 3) * BLOCK_ROW_COUNT)
      .filter(item => typeof item === 'string'),
  );

  const handleViewableItemsChange = useCallback(
    ({viewableItems: [firstItem]}: {viewableItems: ViewToken<FeedItem>[]}) =>
      setBlockIndex(Math.floor((firstItem?.index ?? 0) / BLOCK_ROW_COUNT)),
    [],
  );

  // With stable props, FlashList does not render and measure itself when another screen takes the focus.
  const refreshControl = useMemo(
    () => (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={() => dispatch(refreshRequested())}
        tintColor={colors.accentText}
        colors={[colors.accentText]}
        progressBackgroundColor={colors.card}
      />
    ),
    [RefreshControl, colors, dispatch, isRefreshing],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
      ListFooterComponent={feedItems.length > 0 ? FeedFooter : EmptyFeed}
      refreshControl={refreshControl}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChange}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE},
});
