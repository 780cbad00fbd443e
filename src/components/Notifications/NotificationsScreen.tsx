import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {LIMITS} from '@nowish/contract';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCommand} from '../../hooks/useCommand';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {selectIsForeground} from '../../store/device/selectors';
import {api} from '../../store/requests/api';
import {queryInvalidated} from '../../store/requests/slice';
import EmptyState from '../shared/EmptyState';
import PagedList from '../shared/PagedList';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';
import NotificationRow from './NotificationRow';

export default function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const query = usePagedQuery(api.listNotifications, {});
  const {run: markRead, isPending} = useCommand(api.markNotificationsRead, {
    failureDisplay: 'inline',
  });
  const isFocused = useIsFocused();
  const isVisible = useAppSelector(selectIsForeground) && isFocused;
  // These are read on the server, but stay highlighted until the screen closes.
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string>>(new Set());

  useEffect(() => {
    const unreadIds = query.items
      .filter(({id, isRead}) => !isRead && !markedIds.has(id))
      .slice(0, LIMITS.pageSize.max)
      .map(({id}) => id);
    if (!isVisible || isPending || query.isFetching || unreadIds.length === 0) return;
    setMarkedIds(new Set([...markedIds, ...unreadIds]));
    markRead({notificationIds: unreadIds});
  }, [isPending, isVisible, markRead, markedIds, query.isFetching, query.items]);

  // The cached page predates the marking, so the next visit would show its rows as unread again.
  useEffect(() => () => void dispatch(queryInvalidated(api.listNotifications.name)), [dispatch]);

  return (
    <Screen header={<StackHeader title={t('notifications.title')} />}>
      <PagedList
        query={query}
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            isUnread={!notification.isRead || markedIds.has(notification.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={faBell}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{
              label: t('notifications.setUpAlerts'),
              onPress: () => navigation.navigate('NearbyAlerts'),
            }}
          />
        }
      />
    </Screen>
  );
}
