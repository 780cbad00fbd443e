import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {useEffect, useState} from 'react';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useAppDispatch} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import type {ScreenProps} from '../../navigation/routes';
import {notificationsViewed} from '../../store/notifications/slice';
import EmptyState from '../shared/EmptyState';
import PagedList from '../shared/PagedList';
import Screen from '../shared/Screen';
import StackHeader from '../shared/StackHeader';
import NotificationRow from './NotificationRow';
import {useNotificationList} from './useNotificationList';

export default function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const query = useNotificationList();
  const isVisible = useIsScreenVisible();
  // These are read, but stay highlighted until the screen closes.
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string>>(new Set());

  useEffect(() => {
    const unreadIds = query.items.filter(({isRead}) => !isRead).map(({id}) => id);
    if (!isVisible || unreadIds.every(id => markedIds.has(id))) return;
    setMarkedIds(new Set([...markedIds, ...unreadIds]));
    dispatch(notificationsViewed(unreadIds));
  }, [dispatch, isVisible, markedIds, query.items]);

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
