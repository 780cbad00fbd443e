import {FlashList, type FlashListRef, type ListRenderItem} from '@shopify/flash-list';
import {memo, useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type NativeScrollEvent} from 'react-native';
import {useAppSelector, useAppStore} from '../../hooks/useStore';
import {selectOpenChat, selectReadSequenceNumber} from '../../store/chat/selectors';
import {chatRead} from '../../store/chat/slice';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {selectIsForeground} from '../../store/device/selectors';
import {SIZES, SPACING} from '../../theme';
import Spinner from '../shared/Spinner';
import {getSequenceNumber, type ChatRow} from './chatRows';
import MessageRow from './MessageRow';
import {isFollowingAfterScroll, type ScrollPosition} from './scrollPosition';
import ScrollToEndButton from './ScrollToEndButton';
import {useAdjacentPages} from './useAdjacentPages';
import type {ScrollRequest} from './useScrollTarget';
import type {UnreadMarkerState} from './useUnreadMarker';

interface MessageListProps extends Pick<ScrollRequest, 'target' | 'setTarget'> {
  planId: string;
  rows: ChatRow[];
  /** Shown above the chat's first message. Null while there are older messages. */
  header: React.JSX.Element | null;
  /** True while `rows` end before the chat's newest messages. */
  isExcerpt: boolean;
  marker: UnreadMarkerState;
}

const POSITION_OPTIONS = {startRenderingFromBottom: true};
const HIGHLIGHT_DURATION_MS = 1500;

function isIncoming(row: ChatRow): boolean {
  return !row.isOwn && !row.attendanceEvents;
}

function getRowId(row: ChatRow): string {
  return row.id;
}

function getRowType(row: ChatRow): string {
  if (row.attendanceEvents) return 'attendance';
  return row.isOwn ? 'own' : 'received';
}

export default memo(function MessageList({
  planId,
  rows,
  header,
  isExcerpt,
  marker,
  target,
  setTarget,
}: MessageListProps): React.JSX.Element {
  const {t} = useTranslation();
  const store = useAppStore();
  const list = useRef<FlashListRef<ChatRow>>(null);
  const scrollPosition = useRef<ScrollPosition>(null);
  const isLoaded = useRef(false);
  const pages = useAdjacentPages(planId, rows);
  const isOffline = useAppSelector(selectIsOffline);
  const isReading = useAppSelector(
    state =>
      marker.isFinal && selectIsForeground(state) && selectOpenChat(state)?.planId === planId,
  );

  const unreadIndex =
    marker.unreadCount > 0
      ? rows.findIndex(row => isIncoming(row) && getSequenceNumber(row) > marker.readSequenceNumber)
      : -1;
  const messageIndex =
    typeof target === 'number' ? rows.findIndex(row => getSequenceNumber(row) >= target) : -1;
  const targetIndex = target === 'unread' ? unreadIndex : messageIndex;
  const [initialIndex] = useState(targetIndex < 0 ? undefined : targetIndex);
  const [isAtEnd, setIsAtEnd] = useState(initialIndex === undefined);
  const [highlightedId, setHighlightedId] = useState<string>();
  const isFollowing = isAtEnd && !isExcerpt && targetIndex < 0;

  function followEnd(): void {
    if (isFollowing && isLoaded.current) list.current?.scrollToEnd({animated: false});
  }

  function handleVisibleRows(): void {
    if (!isLoaded.current || !list.current || targetIndex >= 0) return;
    const visibleRange = list.current.computeVisibleIndices();
    pages.fetchNear(visibleRange);
    const lastSeenRow = rows
      .slice(0, isFollowing ? undefined : visibleRange.endIndex + 1)
      .filter(isIncoming)
      .at(-1);
    const sequenceNumber = lastSeenRow ? getSequenceNumber(lastSeenRow) : 0;
    if (isReading && sequenceNumber > selectReadSequenceNumber(store.getState(), planId))
      store.dispatch(chatRead({planId, sequenceNumber}));
  }

  function completeScroll(): void {
    setIsAtEnd(list.current?.computeVisibleIndices().endIndex === rows.length - 1);
    setHighlightedId(rows[messageIndex]?.id);
    setTarget(null);
  }

  function handleLoad(): void {
    isLoaded.current = true;
    if (initialIndex === undefined) scrollToTarget();
    else completeScroll();
    handleVisibleRows();
  }

  function scrollToTarget(): void {
    if (!isLoaded.current) return;
    if (target === 'end') {
      setIsAtEnd(true);
      setTarget(null);
    } else if (targetIndex >= 0) {
      void list.current
        ?.scrollToIndex({index: targetIndex, viewPosition: target === 'unread' ? 0 : 0.3})
        .then(completeScroll);
    }
  }

  function handleScroll({contentOffset, contentSize, layoutMeasurement}: NativeScrollEvent): void {
    const position = {
      offset: contentOffset.y,
      contentHeight: contentSize.height,
      viewportHeight: layoutMeasurement.height,
    };
    setIsAtEnd(
      isFollowingAfterScroll(isAtEnd, scrollPosition.current ?? position, position) && !isExcerpt,
    );
    scrollPosition.current = position;
    handleVisibleRows();
  }

  const handleTargetChange = useEffectEvent(scrollToTarget);
  useEffect(() => handleTargetChange(), [target, targetIndex]);

  const handleRowsChange = useEffectEvent(() => {
    followEnd();
    handleVisibleRows();
  });
  useEffect(() => handleRowsChange(), [rows, isFollowing, isOffline, isReading, target]);

  useEffect(() => {
    if (!highlightedId) return undefined;
    const timer = setTimeout(() => setHighlightedId(undefined), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  const unreadId = rows[unreadIndex]?.id;
  const {unreadCount} = marker;
  const renderRow = useCallback<ListRenderItem<ChatRow>>(
    ({item: row}) => (
      <MessageRow
        {...row}
        unreadCount={row.id === unreadId ? unreadCount : undefined}
        isHighlighted={row.id === highlightedId}
      />
    ),
    [highlightedId, unreadCount, unreadId],
  );

  return (
    // The keyboard and a growing composer shrink the list, which must not hide the latest message.
    <View onLayout={followEnd} style={styles.container}>
      <FlashList
        ref={list}
        role="log"
        aria-label={t('chat.messages')}
        data={rows}
        keyExtractor={getRowId}
        getItemType={getRowType}
        renderItem={renderRow}
        initialScrollIndex={initialIndex}
        ListHeaderComponent={
          <View style={styles.header}>{header ?? (pages.isPending && <Spinner />)}</View>
        }
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        keyboardShouldPersistTaps="handled"
        onLoad={handleLoad}
        onContentSizeChange={followEnd}
        onScroll={({nativeEvent}) => handleScroll(nativeEvent)}
      />
      {!isFollowing && targetIndex < 0 && (
        <ScrollToEndButton planId={planId} onPress={() => setTarget('end')} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: {flex: 1},
  header: {minHeight: SIZES.touchTarget, justifyContent: 'flex-end'},
  content: {paddingBottom: SPACING.md},
});
