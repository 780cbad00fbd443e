import {FlashList, type FlashListRef, type ListRenderItem} from '@shopify/flash-list';
import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet, View, type NativeScrollEvent} from 'react-native';
import {useAppSelector, useAppStore} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectOpenChat, selectReadSequenceNumber} from '../../store/chat/selectors';
import {chatRead} from '../../store/chat/slice';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {selectIsForeground} from '../../store/device/selectors';
import {SIZES, SPACING} from '../../theme';
import Spinner from '../shared/Spinner';
import {getSequenceNumber, type ChatRow} from './chatRows';
import {getOverflowHeight, isSameOffset, scrollToRow, TARGET_POSITION} from './listScrolling';
import MessageRow from './MessageRow';
import {END_THRESHOLD, isFollowingAfterScroll, type ScrollPosition} from './scrollPosition';
import ScrollToEndButton from './ScrollToEndButton';
import {useAdjacentPages} from './useAdjacentPages';
import type {ScrollRequest} from './useScrollTarget';
import type {UnreadMarkerState} from './useUnreadMarker';

interface MessageListProps extends Pick<ScrollRequest, 'target' | 'setTarget' | 'isLoadingTarget'> {
  planId: string;
  rows: ChatRow[];
  /** Shown above the chat's first message. Null while there are older messages. */
  header: React.JSX.Element | null;
  /** True while `rows` end before the chat's newest messages. */
  isExcerpt: boolean;
  marker: UnreadMarkerState;
  queuedCount: number;
}

const POSITION_OPTIONS = {startRenderingFromBottom: true};
/** FlashList draws twice this distance in total, mostly in the direction of the scroll. */
const DRAW_DISTANCE = 150;
const HIGHLIGHT_DURATION_MS = 1500;

function isIncoming(row: ChatRow): boolean {
  return !row.isOwn && !row.attendanceEvents;
}

function getRowId(row: ChatRow): string {
  return row.id;
}

function getRowType(row: ChatRow): string {
  return row.attendanceEvents ? 'attendance' : 'message';
}

/** Not memoised: in a `memo` component, React 19.2 never updates a `useEffectEvent` callback. */
export default function MessageList({
  planId,
  rows,
  header,
  isExcerpt,
  marker,
  queuedCount,
  target,
  setTarget,
  isLoadingTarget,
}: MessageListProps): React.JSX.Element {
  const {t} = useTranslation();
  const store = useAppStore();
  const list = useRef<FlashListRef<ChatRow>>(null);
  const scrollPosition = useRef<ScrollPosition>(null);
  const committedRows = useRef<ChatRow[]>(null);
  /** The offset at which the scroll to the unread marker ended. */
  const markerOffset = useRef<number>(null);
  const previousQueuedCount = useRef(queuedCount);
  const [isLoaded, setIsLoaded] = useState(false);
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
  const [initialRowId, setInitialRowId] = useState(rows[targetIndex]?.id);
  // FlashList repeats its initial scroll for 100 ms, during which a page or a target can arrive.
  const initialIndex =
    targetIndex < 0 ? rows.findIndex(({id}) => id === initialRowId) : targetIndex;
  const [isAtEnd, setIsAtEnd] = useState(!initialRowId);
  const [highlightedId, setHighlightedId] = useState<string>();
  const isFollowing = isAtEnd && !isExcerpt && targetIndex < 0;

  // FlashList's own `scrollToEnd` waits for a timer, which can fire after a scroll to a target.
  function followEnd(): void {
    if (isFollowing && isLoaded) list.current?.getNativeScrollRef()?.scrollToEnd({animated: false});
  }

  /** Shows a new row in the frame that adds it, and a full screen of rows in the first frame. */
  function handleLayoutCommit(): void {
    // Until its first paint FlashList draws no row above the initial one, except for `scrollToIndex`.
    if (!committedRows.current && isFollowing)
      void list.current?.scrollToIndex({index: rows.length - 1});
    if (rows !== committedRows.current) followEnd();
    committedRows.current = rows;
  }

  function handleVisibleRows(): void {
    if (!isLoaded || !list.current || targetIndex >= 0) return;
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

  function handleScroll({contentOffset, contentSize, layoutMeasurement}: NativeScrollEvent): void {
    const position = {
      offset: contentOffset.y,
      contentHeight: contentSize.height,
      viewportHeight: layoutMeasurement.height,
    };
    const previousPosition = scrollPosition.current ?? position;
    setIsAtEnd(
      wasAtEnd => isFollowingAfterScroll(wasAtEnd, previousPosition, position) && !isExcerpt,
    );
    scrollPosition.current = position;
    handleVisibleRows();
  }

  const completeScroll = useEffectEvent(() => {
    if (!list.current) return;
    const offset = list.current.getAbsoluteLastScrollOffset();
    // With a tall last row partly in view, following the end would move the target out of view.
    setIsAtEnd(target === 'end' || getOverflowHeight(list.current) - offset <= END_THRESHOLD);
    markerOffset.current = target === 'unread' ? offset : null;
    setHighlightedId(rows[messageIndex]?.id);
    setInitialRowId(undefined);
    setTarget(null);
  });
  // Also runs on load, because the initial offset uses estimates for the rows above the target.
  useEffect(() => {
    if (isLoaded && target === 'end') completeScroll();
    if (!isLoaded || targetIndex < 0 || !list.current) return undefined;
    // A scroll would move a short chat by its bottom padding and back, which cancels a press.
    if (getOverflowHeight(list.current) <= 0) return completeScroll();
    // `scrollToIndex` resolves 200 ms after the scroll, when `target` can already be a newer one.
    let isCurrent = true;
    void scrollToRow(list.current, targetIndex, () => isCurrent).then(() => {
      if (isCurrent) completeScroll();
    });
    return () => {
      isCurrent = false;
    };
  }, [target, targetIndex, isLoaded]);

  // An older page is inserted with estimated heights, which moves a marker that the user is still at.
  const restoreMarkerPosition = useEffectEvent(() => {
    const offset = scrollPosition.current?.offset ?? 0;
    if (
      target === null &&
      !isLoadingTarget &&
      isSameOffset(offset, markerOffset.current ?? Infinity)
    )
      setTarget('unread');
  });
  const firstRowId = rows[0]?.id;
  useEffect(() => restoreMarkerPosition(), [firstRowId]);

  const handleRowsChange = useEffectEvent(() => {
    followEnd();
    handleVisibleRows();
  });
  useEffect(() => handleRowsChange(), [rows, isLoaded, isFollowing, isOffline, isReading, target]);

  // Sending a message reveals it, wherever the list was.
  useEffect(() => {
    if (queuedCount > previousQueuedCount.current && !isFollowing) setTarget('end');
    previousQueuedCount.current = queuedCount;
  }, [isFollowing, queuedCount, setTarget]);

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
        initialScrollIndex={initialIndex < 0 ? undefined : initialIndex}
        initialScrollIndexParams={initialIndex < 0 ? undefined : TARGET_POSITION}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={
          <View style={styles.header}>{header ?? (pages.isPending && <Spinner />)}</View>
        }
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        keyboardShouldPersistTaps="handled"
        onLoad={() => setIsLoaded(true)}
        onCommitLayoutEffect={handleLayoutCommit}
        onContentSizeChange={followEnd}
        onScroll={({nativeEvent}) => handleScroll(nativeEvent)}
      />
      {!isFollowing && targetIndex < 0 && (
        <ScrollToEndButton planId={planId} onPress={() => setTarget('end')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  header: {minHeight: SIZES.touchTarget, justifyContent: 'flex-end'},
  content: {paddingBottom: SPACING.md},
});
