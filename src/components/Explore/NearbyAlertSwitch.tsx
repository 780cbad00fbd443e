import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {CATEGORIES, LIMITS, type NearbyAlert} from '@nowish/contract';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {useCurrentUser} from '../../hooks/useUsers';
import {selectIsMapMoved} from '../../store/explore/selectors';
import AccountSwitchRow from '../Settings/AccountSwitchRow';

const ALERT: NearbyAlert = {categories: [...CATEGORIES], radiusKm: LIMITS.radiusKm.default};

/** Turns on Nearby alerts for every category. They do not follow a moved map, and then say so. */
export default function NearbyAlertSwitch(): React.JSX.Element {
  const {t} = useTranslation();
  const {nearbyAlert, city} = useCurrentUser();
  const isMapMoved = useAppSelector(selectIsMapMoved);
  const area = city
    ? t('nearbyAlerts.aroundCity', {city: city.name})
    : t('nearbyAlerts.aroundLocation');
  return (
    <AccountSwitchRow
      icon={faBell}
      title={t('explore.tellMe')}
      subtitle={isMapMoved ? area : undefined}
      isOn={nearbyAlert !== null}
      createUpdate={isOn => ({nearbyAlert: isOn ? ALERT : null})}
    />
  );
}
