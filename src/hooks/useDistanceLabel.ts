import {getDistanceKm, type Coordinates} from '@nowish/contract';
import {selectIsMapMoved, selectSearchArea} from '../store/explore/selectors';
import {selectLastKnownPosition} from '../store/location/selectors';
import {isInSearchArea} from '../utils/mapRegion';
import {useFormatter} from './useFormatter';
import {useAppSelector} from './useStore';
import {useTranslation} from './useTranslation';

const MAX_DEVICE_DISTANCE_KM = 100;

/** "1.5 km" from the device, or "1.5 km from centre" when the device is far from the search centre. */
export function useDistanceLabel(destination: Coordinates): string | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const position = useAppSelector(selectLastKnownPosition);
  const area = useAppSelector(selectSearchArea);
  const isMapMoved = useAppSelector(selectIsMapMoved);

  if (
    area &&
    isInSearchArea(destination, area) &&
    !(position && getDistanceKm(position, area) <= MAX_DEVICE_DISTANCE_KM)
  ) {
    return t(isMapMoved ? 'explore.distanceFromMapCenter' : 'explore.distanceFromCityCenter', {
      distance: formatter.formatDistance(getDistanceKm(area, destination)),
    });
  }
  return position && formatter.formatDistance(getDistanceKm(position, destination));
}
