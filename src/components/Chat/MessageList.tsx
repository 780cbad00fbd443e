import {faArrowDown} from '@fortawesome/free-solid-svg-icons/faArrowDown';
import {FlashList, type FlashListRef, type ListRenderItem} from '@shopify/flash-list';
import {memo, useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type NativeScrollEvent} from 'react-native';
import {useArrivalStatuses} from '../../hooks/useArrivalStatuses';
import {useCommand} from '../../hooks/useCommand';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {useAppSelector} from '../../hooks/useStore';
import {api} from '../../store/requests/api';
import {selectChatHistory} from '../../store/chat/selectors';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {SIZES, SPACING} from '../../theme';
import type {StoredPlan} from '../../types/StoredPlan';
import Button from '../shared/Button';
import IconButton from '../shared/IconButton';
import Spinner from '../shared/Spinner';
import {isQueuedMessage, type ChatEntry, type ChatRow} from './chatRows';
import MessageRow from './MessageRow';
import {useReadPosition} from './useReadPosition';

interface MessageListProps {
  plan: StoredPlan;
  rows: ChatRow[];
  /** The `clientId` of the last message that was submitted on this device. */
  submittedId: string | undefined;
  onOpenOptions: (entry: ChatEntry) => void;
}

/** Within this fraction of the viewport from the end, the list follows new messages. */
const BOTTOM_THRESHOLD = 0.2;
const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: BOTTOM_THRESHOLD,
  animateAutoScrollToBottom: false,
};

function isScrolledToBottom({
  contentOffset,
  contentSize,
  layoutMeasurement: {height},
}: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y - height <= BOTTOM_THRESHOLD * height;
}

export default memo(function MessageList({
  plan,
  rows,
  submittedId,
  onOpenOptions,
}: MessageListProps): React.JSX.Element {
  const {t} = useTranslation();
  const list = useRef<FlashListRef<ChatRow>>(null);
  const isMotionReduced = useReducedMotion();
  const isOffline = useAppSelector(selectIsOffline);
  const {messages, hasOlderMessages} = useAppSelector(state => selectChatHistory(state, plan.id));
  const olderPage = useCommand(api.listMessages, {scope: plan.id});
  const arrivalStatuses = useArrivalStatuses(plan);
  const [isAtBottom, setIsAtBottom] = useState(true);
  const readSequenceNumber = useReadPosition(plan.id, isAtBottom);
  const unreadCount = rows.filter(
    ({entry, isOwn}) =>
      !isOwn && !isQueuedMessage(entry) && entry.sequenceNumber > readSequenceNumber,
  ).length;

  // Sending a message reveals it, wherever the list was.
  useEffect(() => {
    if (submittedId) list.current?.scrollToEnd({animated: false});
  }, [submittedId]);

  const renderRow = useCallback<ListRenderItem<ChatRow>>(
    ({item: row}) => {
      const senderId = isQueuedMessage(row.entry) ? null : row.entry.senderId;
      return (
        <MessageRow
          {...row}
          arrivalStatus={arrivalStatuses?.[senderId ?? '']}
          onOpenOptions={onOpenOptions}
        />
      );
    },
    [arrivalStatuses, onOpenOptions],
  );

  function fetchOlderPage(): void {
    if (hasOlderMessages && !isOffline)
      olderPage.run({planId: plan.id, beforeSequenceNumber: messages[0]?.sequenceNumber});
  }

  function scrollToLatest(): void {
    list.current?.scrollToEnd({animated: !isMotionReduced});
  }

  // The keyboard and a growing composer shrink the list, which must not hide the latest message.
  function handleLayout(): void {
    if (isAtBottom) list.current?.scrollToEnd({animated: false});
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <FlashList
        ref={list}
        role="log"
        aria-label={t('chat.messages')}
        data={rows}
        keyExtractor={row => row.id}
        getItemType={row => (row.isOwn ? 'own' : 'received')}
        renderItem={renderRow}
        ListHeaderComponent={
          <View style={styles.header}>{olderPage.isPending && <Spinner />}</View>
        }
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        keyboardShouldPersistTaps="handled"
        onStartReached={fetchOlderPage}
        onStartReachedThreshold={0.5}
        onScroll={({nativeEvent}) => setIsAtBottom(isScrolledToBottom(nativeEvent))}
      />
      {!isAtBottom && (
        <View style={styles.scrollButton}>
          {unreadCount > 0 ? (
            <Button
              size="small"
              icon={faArrowDown}
              label={t('chat.newMessages', {count: unreadCount})}
              onPress={scrollToLatest}
            />
          ) : (
            <IconButton
              variant="overlay"
              icon={faArrowDown}
              label={t('chat.scrollToLatest')}
              onPress={scrollToLatest}
            />
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: {flex: 1},
  header: {height: SIZES.chip, justifyContent: 'flex-end'},
  content: {paddingBottom: SPACING.md},
  scrollButton: {position: 'absolute', right: SPACING.md, bottom: SPACING.md},
});
