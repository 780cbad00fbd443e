import type {Coordinates, Place} from '@nowish/contract';
import {isNearbyVenue} from '../store/planForm/placeRules';
import {api} from '../store/requests/api';
import {useQuery} from './useQuery';

const PLACE_COUNT = 20;

/** Returns the venues around `center`, nearest first. */
export function useNearbyVenues({lat, lng}: Coordinates): {venues: Place[]; isLoading: boolean} {
  const {result, isLoading} = useQuery(
    api.searchPlaces,
    {lat, lng, limit: PLACE_COUNT},
    {isSearch: true},
  );
  return {venues: result?.items.filter(isNearbyVenue) ?? [], isLoading};
}
