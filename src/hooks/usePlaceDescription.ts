import type {ReverseGeocodeResult} from '@nowish/contract';
import {generatePlaceName} from '../store/planForm/placeRules';
import {api} from '../store/requests/api';
import type {PlaceChoice} from '../types/PlanFormValues';
import {useQueryResult} from './useQuery';
import {useTranslation} from './useTranslation';

interface PlaceDescription {
  /** The host's name for the place, else a generated one. */
  placeName: string;
  geocode: ReverseGeocodeResult | undefined;
}

export function usePlaceDescription(place: PlaceChoice | null): PlaceDescription {
  const {t} = useTranslation();
  const geocode = useQueryResult(api.reverseGeocode, place && {lat: place.lat, lng: place.lng});
  return {placeName: place?.name ?? generatePlaceName(geocode?.nearestName ?? null, t), geocode};
}
