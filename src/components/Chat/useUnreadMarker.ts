import {useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useAppSelector, useAppStore} from '../../hooks/useStore';
import {
  selectChatHistory,
  selectChatListStatus,
  selectOpenChat,
  selectReadSequenceNumber,
  selectUnreadCount,
} from '../../store/chat/selectors';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {selectIsForeground, selectNowMs} from '../../store/device/selectors';
import type {RootState} from '../../store/rootReducer';

export interface UnreadMarkerState {
  readSequenceNumber: number;
  unreadCount: number;
  /** False while the values come from the cache alone. Nothing is marked as read until then. */
  isFinal: boolean;
}

/** Returns the server's time if the loaded chats list shows the chat as read, otherwise Infinity. */
function selectKnownReadAtMs(state: RootState, planId: string): number {
  const isListLoaded = selectChatListStatus(state).nextCursor !== undefined;
  // In the background, the store's time does not advance.
  const isCurrent = isListLoaded && selectIsForeground(state);
  return isCurrent && selectUnreadCount(state, planId) === 0 ? selectNowMs(state) : Infinity;
}

/**
 * Returns the chat's last message at its opening. The first page also has the messages sent since
 * then, which only `sentAt` identifies. The clock has an error of seconds, so it decides only for a
 * chat that was known to be read.
 */
function selectOpeningSequenceNumber(
  state: RootState,
  planId: string,
  knownReadAtMs: number,
): number {
  const openChat = selectOpenChat(state);
  const firstLaterMessage = selectChatHistory(state, planId).messages.find(
    ({sentAt}) => Date.parse(sentAt) > knownReadAtMs,
  );
  return Math.min(
    openChat?.planId === planId ? (openChat.openingSequenceNumber ?? Infinity) : Infinity,
    (firstLaterMessage?.sequenceNumber ?? Infinity) - 1,
  );
}

/** Returns what was unread when the chat opened. */
export function useUnreadMarker(planId: string): UnreadMarkerState {
  const store = useAppStore();
  const [knownReadAtMs] = useState(() => selectKnownReadAtMs(store.getState(), planId));
  const [finalMarker, setFinalMarker] = useState<UnreadMarkerState>();
  const marker = useAppSelector(state => {
    const openChat = selectOpenChat(state);
    // The chats list has the count of the unread messages that are not loaded.
    const isSettled =
      openChat?.planId === planId && openChat.isSettled && !selectChatListStatus(state).isFetching;
    return (
      finalMarker ?? {
        readSequenceNumber: selectReadSequenceNumber(state, planId),
        unreadCount: selectUnreadCount(
          state,
          planId,
          selectOpeningSequenceNumber(state, planId, knownReadAtMs),
        ),
        isFinal: isSettled || selectIsOffline(state),
      }
    );
  }, shallowEqual);
  if (marker.isFinal && !finalMarker) setFinalMarker(marker);
  return marker;
}
