import type {Page} from '@nowish/contract';
import {FlashList} from '@shopify/flash-list';
import {useState} from 'react';
import type {PagedQuery} from '../../hooks/usePagedQuery';
import {usePlatform} from '../../platform/PlatformContext';
import {useTheme} from '../../theme';
import Divider from './Divider';
import QueryStatus from './QueryStatus';

interface PagedListProps<Item> {
  query: PagedQuery<Page<Item>>;
  renderItem: (item: Item) => React.JSX.Element;
  header?: React.ReactNode;
  emptyState: React.ReactNode;
  hasDividers?: boolean;
  /** False when the first item starts with a section label. */
  hasTopDivider?: boolean;
}

/** A virtualised list with paging, pull to refresh, and loading, failure and empty states. */
export default function PagedList<Item extends {id: string}>({
  query,
  renderItem,
  header,
  emptyState,
  hasDividers = true,
  hasTopDivider = true,
}: PagedListProps<Item>): React.JSX.Element {
  const {RefreshControl} = usePlatform();
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (isRefreshing && !query.isFetching) setIsRefreshing(false);
  const hasItems = query.items.length > 0;
  const edgeDivider = hasDividers && hasItems && <Divider />;

  function refreshList(): void {
    query.refetch();
    setIsRefreshing(true);
  }

  return (
    <FlashList
      data={query.items}
      keyExtractor={item => item.id}
      renderItem={({item}) => renderItem(item)}
      ItemSeparatorComponent={hasDividers ? Divider : undefined}
      ListHeaderComponent={
        <>
          {header}
          {hasTopDivider && edgeDivider}
        </>
      }
      ListFooterComponent={
        <>
          {edgeDivider}
          <QueryStatus query={query} />
          {!hasItems && !query.isLoading && !query.failure && emptyState}
        </>
      }
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.secondary}
          onRefresh={refreshList}
        />
      }
      onEndReached={query.fetchNextPage}
    />
  );
}
