import type {ReverseGeocodeResult} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {generatePlaceName} from '../store/planForm/placeRules';
import {api} from '../store/requests/api';
import type {PlaceChoice} from '../types/PlanFormValues';
import {useQuery} from './useQuery';

interface PlaceDescription {
  /** The host's name for the place, else a generated one. */
  placeName: string;
  geocode: ReverseGeocodeResult | undefined;
}

export function usePlaceDescription(place: PlaceChoice | null): PlaceDescription {
  const {t} = useTranslation();
  const geocode = useQuery(api.reverseGeocode, place && {lat: place.lat, lng: place.lng}).result;
  return {placeName: place?.name ?? generatePlaceName(geocode?.nearestName ?? null, t), geocode};
}
