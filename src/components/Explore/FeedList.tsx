import {FlashList, type FlashListRef, type ListRenderItemInfo} from '@shopify/flash-list';
import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {usePlatform} from '../../platform/PlatformContext';
import {pageRequested, refreshRequested} from '../../store/explore/slice';
import {SPACING, useTheme} from '../../theme';
import NearbyPeopleStrip from '../People/NearbyPeopleStrip';
import EmptyFeed from './EmptyFeed';
import FeedFooter from './FeedFooter';
import FeedRow from './FeedRow';

interface FeedListProps {
  ref: React.Ref<FlashListRef<string>>;
  planIds: string[];
}

// FlashList holds its first visible item in position. With the header as an item, a plan that is
// inserted first appears in an unscrolled feed, and moves nothing in a scrolled one.
const HEADER_KEY = 'header';
const FLOATING_BUTTON_CLEARANCE = 96;
/** A change of filter renders every mounted card, so only about three off-screen ones are mounted. */
const DRAW_DISTANCE = 250;

function getItemKey(item: string): string {
  return item;
}

function getItemType(item: string): string {
  return item === HEADER_KEY ? HEADER_KEY : 'plan';
}

function renderItem({item}: ListRenderItemInfo<string>): React.JSX.Element {
  if (item !== HEADER_KEY) return <FeedRow planId={item} />;
  return (
    <View style={styles.header}>
      <NearbyPeopleStrip />
    </View>
  );
}

export default memo(function FeedList({ref, planIds}: FeedListProps): React.JSX.Element {
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const {RefreshControl} = usePlatform();
  const isRefreshing = useAppSelector(state => state.explore.isRefreshing);
  const items = useMemo(() => (planIds.length > 0 ? [HEADER_KEY, ...planIds] : []), [planIds]);

  return (
    <FlashList
      ref={ref}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      drawDistance={DRAW_DISTANCE}
      ListEmptyComponent={EmptyFeed}
      ListFooterComponent={items.length > 0 ? FeedFooter : undefined}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={() => dispatch(refreshRequested())}
          tintColor={colors.accentText}
          colors={[colors.accentText]}
          progressBackgroundColor={colors.card}
        />
      }
      onEndReached={() => dispatch(pageRequested())}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE},
  header: {minHeight: SPACING.xs},
});
