import type {Notification, Page} from '@nowish/contract';
import {useCallback, useEffect} from 'react';
import {useCommand} from '../../hooks/useCommand';
import type {PagedQuery} from '../../hooks/usePagedQuery';
import {useAppSelector, useAppStore} from '../../hooks/useStore';
import {fetchNotifications} from '../../store/notifications/requests';
import {
  selectListedNotifications,
  selectNotificationChangeNumber,
} from '../../store/notifications/selectors';

/** The stored list, which events keep current. It fetches only for a refresh or an older page. */
export function useNotificationList(): PagedQuery<Page<Notification>> {
  const store = useAppStore();
  const items = useAppSelector(selectListedNotifications);
  const isHeld = useAppSelector(state => state.notifications.items !== null);
  const nextCursor = useAppSelector(state => state.notifications.nextCursor);
  const {run, isPending, failure} = useCommand(fetchNotifications, {failureDisplay: 'inline'});
  const fetchPage = useCallback(
    (cursor?: string) =>
      run({cursor, changeNumber: selectNotificationChangeNumber(store.getState())}),
    [run, store],
  );

  useEffect(() => {
    if (!isHeld) fetchPage();
  }, [fetchPage, isHeld]);

  return {
    key: fetchNotifications.name,
    result: isHeld ? {items, nextCursor} : undefined,
    items,
    isLoading: !isHeld && !failure,
    isFetching: isPending,
    failure,
    refetch: () => fetchPage(),
    hasNextPage: nextCursor !== null,
    fetchNextPage: () => nextCursor !== null && fetchPage(nextCursor),
  };
}
