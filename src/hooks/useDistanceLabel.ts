import {getDistanceKm, type Coordinates} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {selectIsMapMoved, selectSearchArea} from '../store/explore/selectors';
import {selectLastKnownPosition} from '../store/location/selectors';
import {isInSearchArea} from '../utils/mapRegion';
import {useFormatter} from './useFormatter';
import {useAppSelector} from './useStore';

/** "1.5 km" from the device, or "1.5 km from centre" in a search area that the device is outside. */
export function useDistanceLabel(destination: Coordinates): string | null {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const position = useAppSelector(selectLastKnownPosition);
  const area = useAppSelector(selectSearchArea);
  const isMapMoved = useAppSelector(selectIsMapMoved);

  if (area && isInSearchArea(destination, area) && !(position && isInSearchArea(position, area))) {
    return t(isMapMoved ? 'explore.distanceFromMapCenter' : 'explore.distanceFromCityCenter', {
      distance: formatter.formatDistance(getDistanceKm(area, destination)),
    });
  }
  return position && formatter.formatDistance(getDistanceKm(position, destination));
}
