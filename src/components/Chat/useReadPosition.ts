import {useEffect} from 'react';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {
  selectChatHistory,
  selectOpenChat,
  selectReadSequenceNumber,
} from '../../store/chat/selectors';
import {chatRead} from '../../store/chat/slice';
import {selectIsForeground} from '../../store/device/selectors';

/** Marks the chat as read while its latest message is on screen, and returns the read position. */
export function useReadPosition(planId: string, isAtBottom: boolean): number {
  const dispatch = useAppDispatch();
  const isVisible = useAppSelector(
    state => selectIsForeground(state) && selectOpenChat(state)?.planId === planId,
  );
  const sequenceNumber = useAppSelector(
    state => selectChatHistory(state, planId).messages.at(-1)?.sequenceNumber ?? 0,
  );
  const readSequenceNumber = useAppSelector(state => selectReadSequenceNumber(state, planId));

  const hasUnreadMessages = sequenceNumber > 0 && sequenceNumber !== readSequenceNumber;

  useEffect(() => {
    if (isVisible && isAtBottom && hasUnreadMessages) dispatch(chatRead({planId, sequenceNumber}));
  }, [dispatch, hasUnreadMessages, isAtBottom, isVisible, planId, sequenceNumber]);

  return readSequenceNumber;
}
