import type {Coordinates, Place} from '@nowish/contract';
import {isNearbyVenue} from '../store/planForm/placeRules';
import {api} from '../store/requests/api';
import {useQuery} from './useQuery';

const PLACE_COUNT = 20;

/** Returns the venues around `center`, nearest first. */
export function useNearbyVenues(center: Coordinates | null): {venues: Place[]; isLoading: boolean} {
  const {result, isLoading} = useQuery(
    api.searchPlaces,
    center && {lat: center.lat, lng: center.lng, limit: PLACE_COUNT},
    {isSearch: true},
  );
  return {venues: result?.items.filter(isNearbyVenue) ?? [], isLoading};
}
