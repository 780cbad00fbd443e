import {useMemo} from 'react';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import type {MapMarker} from '../../platform/MapView';
import {selectDevicePosition} from '../../store/location/selectors';
import UserDot from './UserDot';

/** Returns the marker of the device position, or no marker without a fix. */
export function useUserMarkers(): MapMarker[] {
  const {t} = useTranslation();
  const position = useAppSelector(selectDevicePosition);
  return useMemo(() => {
    if (!position) return [];
    const {lat, lng} = position;
    return [{id: 'user', lat, lng, accessibilityLabel: t('map.userDot'), content: <UserDot />}];
  }, [position, t]);
}
