import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectUnreadNotificationCount} from '../../store/notifications/selectors';
import IconButton from '../shared/IconButton';

export default function NotificationsButton(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const count = useAppSelector(selectUnreadNotificationCount);
  const label = count > 0 ? t('notifications.buttonUnread', {count}) : t('notifications.title');
  return (
    <IconButton
      icon={faBell}
      label={label}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
