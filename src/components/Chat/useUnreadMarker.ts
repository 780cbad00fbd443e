import {useState} from 'react';
import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../hooks/useStore';
import {
  selectChatListStatus,
  selectOpenChat,
  selectReadSequenceNumber,
  selectUnreadCount,
} from '../../store/chat/selectors';
import {selectIsOffline} from '../../store/connectivity/selectors';

export interface UnreadMarkerState {
  readSequenceNumber: number;
  unreadCount: number;
  /** False while the values come from the cache alone. Nothing is marked as read until then. */
  isFinal: boolean;
}

/** Returns what was unread when the chat opened. */
export function useUnreadMarker(planId: string): UnreadMarkerState {
  const [finalMarker, setFinalMarker] = useState<UnreadMarkerState>();
  const marker = useAppSelector(state => {
    const openChat = selectOpenChat(state);
    // The chats list has the count of the unread messages that are not loaded.
    const isSettled =
      openChat?.planId === planId && openChat.isSettled && !selectChatListStatus(state).isFetching;
    return (
      finalMarker ?? {
        readSequenceNumber: selectReadSequenceNumber(state, planId),
        unreadCount: selectUnreadCount(state, planId),
        isFinal: isSettled || selectIsOffline(state),
      }
    );
  }, shallowEqual);
  if (marker.isFinal && !finalMarker) setFinalMarker(marker);
  return marker;
}
