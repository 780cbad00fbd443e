import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {faCalendarXmark} from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import {faComment} from '@fortawesome/free-solid-svg-icons/faComment';
import {faEnvelope} from '@fortawesome/free-solid-svg-icons/faEnvelope';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faUserPlus} from '@fortawesome/free-solid-svg-icons/faUserPlus';
import {useState} from 'react';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useCommand} from '../../hooks/useCommand';
import {useQuery} from '../../hooks/useQuery';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import {usePlatform} from '../../platform/PlatformContext';
import {selectIsForeground} from '../../store/device/selectors';
import {
  fetchNotificationPermission,
  requestNotificationPermission,
} from '../../store/settings/requests';
import ListGroup from '../shared/ListGroup';
import ListRow from '../shared/ListRow';
import SectionLabel from '../shared/SectionLabel';
import AccountSwitchRow from './AccountSwitchRow';
import Footnote from './Footnote';

const NOTIFICATION_TYPES = [
  {name: 'planJoined', icon: faUserPlus},
  {name: 'chatMessage', icon: faComment},
  {name: 'planChanged', icon: faCalendarXmark},
  {name: 'planReminder', icon: faBell},
  {name: 'email', icon: faEnvelope},
] as const;

export default function NotificationSection(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {linkingGateway} = usePlatform();
  const {notificationSettings, nearbyAlert} = useCurrentUser();
  // Disabling the query in the background repeats it on the return from system settings.
  const permission = useQuery(
    fetchNotificationPermission,
    useAppSelector(selectIsForeground) ? undefined : null,
  );
  const permissionRequest = useCommand(requestNotificationPermission);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  function enableNotifications(): void {
    if (isPermissionDenied) void linkingGateway.openSystemSettings();
    else
      permissionRequest.run(undefined, {onSuccess: isGranted => setIsPermissionDenied(!isGranted)});
  }

  return (
    <>
      <SectionLabel label={t('settings.notifications')} />
      <ListGroup>
        {permission.result === false && (
          <ListRow
            icon={faBellSlash}
            title={t('settings.systemNotificationsOff')}
            titleColor="text"
            subtitle={t(
              isPermissionDenied ? 'common.openSystemSettings' : 'settings.allowNotifications',
            )}
            isDestructive
            onPress={enableNotifications}
          />
        )}
        {NOTIFICATION_TYPES.map(({name, icon}) => (
          <AccountSwitchRow
            key={name}
            icon={icon}
            title={t(`settings.notificationTypes.${name}`)}
            isOn={notificationSettings[name]}
            createUpdate={isOn => ({notificationSettings: {[name]: isOn}})}
          />
        ))}
        <ListRow
          icon={faLocationDot}
          title={t('nearbyAlerts.title')}
          value={t(nearbyAlert ? 'settings.on' : 'settings.off')}
          onPress={() => navigation.navigate('NearbyAlerts')}
        />
      </ListGroup>
      <Footnote text={t('settings.deliveryLimit')} />
    </>
  );
}
