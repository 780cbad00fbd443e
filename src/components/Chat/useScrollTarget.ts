import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {useCommand} from '../../hooks/useCommand';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {ChatHistory} from '../../store/chat/history';
import {excerptClosed} from '../../store/chat/slice';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {api} from '../../store/requests/api';
import type {UnreadMarkerState} from './useUnreadMarker';

/** A sequence number, the first unread message or the end of the chat. */
export type ScrollTarget = number | 'unread' | 'end';

export interface ScrollRequest {
  /** Null while its messages load, and once the list has reached it. */
  target: ScrollTarget | null;
  isLoadingTarget: boolean;
  isLoadingUnread: boolean;
  /** Changes when the shown messages are replaced by others that are not adjacent to them. */
  listKey: number;
  setTarget: (target: ScrollTarget | null) => void;
}

const CONTEXT_MESSAGE_COUNT = 20;

/** Tracks where the list must scroll to, starting with the first unread message, and loads it. */
export function useScrollTarget(
  planId: string,
  history: ChatHistory,
  marker: UnreadMarkerState,
): ScrollRequest {
  const dispatch = useAppDispatch();
  const excerptPage = useCommand(api.listMessages, {scope: `${planId}/excerpt`});
  const isOffline = useAppSelector(selectIsOffline);
  const [{target, isFetched, listKey}, setRequest] = useState({
    target: 'unread' as ScrollTarget | null,
    isFetched: false,
    listKey: 0,
  });
  const setTarget = useCallback(
    (newTarget: ScrollTarget | null) =>
      setRequest(request => ({...request, target: newTarget, isFetched: false})),
    [],
  );

  const {messages, hasOlderMessages, excerpt} = history;
  const isUnreadFetchable = target === 'unread' && marker.unreadCount > 0 && !isOffline;
  const unreadNumber = isUnreadFetchable ? marker.readSequenceNumber + 1 : Infinity;
  const sequenceNumber = typeof target === 'number' ? target : unreadNumber;
  const isInHistory = !hasOlderMessages || sequenceNumber > (messages[0]?.sequenceNumber ?? 0);
  const isShown = excerpt
    ? sequenceNumber > excerpt.afterSequenceNumber &&
      sequenceNumber <= (excerpt.messages.at(-1)?.sequenceNumber ?? 0)
    : isInHistory;
  // The page of an earlier target replaces the shown messages when it arrives.
  const isMissing = target !== null && (excerptPage.isPending || (!isShown && !isFetched));

  const loadTarget = useEffectEvent(() => {
    const replaceList = (): void =>
      setRequest(request => ({
        ...request,
        isFetched: request.target === target,
        listKey: request.listKey + 1,
      }));
    const dropTarget = (): void =>
      setRequest(request => (request.target === target ? {...request, target: null} : request));
    if (isInHistory) {
      dispatch(excerptClosed(planId));
      replaceList();
    } else {
      excerptPage.run(
        {planId, afterSequenceNumber: Math.max(0, sequenceNumber - CONTEXT_MESSAGE_COUNT)},
        {onSuccess: replaceList, onFailure: dropTarget},
      );
    }
  });
  // Until the marker is final, the newest page may still replace the history and drop an excerpt.
  const isLoadable = isMissing && marker.isFinal && !excerptPage.isPending;
  useEffect(() => {
    if (isLoadable) loadTarget();
  }, [isLoadable]);

  return {
    target: isMissing ? null : target,
    isLoadingTarget: isMissing,
    isLoadingUnread: isMissing && target === 'unread',
    listKey,
    setTarget,
  };
}
