import {
  getApproximatePin,
  getDistanceKm,
  getGraphemes,
  LIMITS,
  type Category,
  type Coordinates,
  type Place,
  type PlaceType,
  type SearchArea,
} from '@nowish/contract';
import type {TFunction} from 'i18next';
import type {DevicePosition} from '../../platform/LocationGateway';
import type {PlaceChoice} from '../../types/PlanFormValues';
import {isInSearchArea} from '../../utils/mapRegion';

const MAX_POSITION_ERROR_M = 200;
/** A map reports its centre rounded to a pixel. */
const POINT_TOLERANCE_KM = 0.002;
export const VENUE_RADIUS_KM = 1;
const CATEGORY_PLACE_TYPES: Record<Category, PlaceType[]> = {
  coffee: ['cafe'],
  nightlife: ['bar', 'pub', 'nightclub'],
  sports: ['sports', 'park'],
  other: ['park', 'square'],
};

export function truncatePlaceName(name: string): string {
  return getGraphemes(name).slice(0, LIMITS.placeName.max).join('');
}

export function isNearbyVenue({placeType, distanceKm}: Place): boolean {
  return placeType !== 'neighbourhood' && distanceKm <= VENUE_RADIUS_KM;
}

export function createApproximatePlace(position: Coordinates): PlaceChoice {
  return {...getApproximatePin(position), name: null, isApproximate: true};
}

export function createVenuePlace({name, lat, lng}: Place): PlaceChoice {
  return {name: truncatePlaceName(name), lat, lng, isApproximate: false};
}

/** Returns the first of `venues` that suits `category`, else the first. */
export function findSuggestedVenue(venues: Place[], category: Category): Place | undefined {
  return (
    venues.find(({placeType}) => CATEGORY_PLACE_TYPES[category].includes(placeType)) ?? venues[0]
  );
}

/** Returns the approximate pin of the device, or null if `position` is too inaccurate for one. */
export function getDevicePlace(position: DevicePosition | null): PlaceChoice | null {
  return position && position.accuracyM <= MAX_POSITION_ERROR_M
    ? createApproximatePlace(position)
    : null;
}

/** Returns null if the host has to choose: there is no `devicePlace`, or it is outside `browsedArea`. */
export function getDefaultPlace(
  devicePlace: PlaceChoice | null,
  browsedArea: SearchArea | null,
): PlaceChoice | null {
  if (!devicePlace || !browsedArea) return devicePlace;
  return isInSearchArea(devicePlace, browsedArea) ? devicePlace : null;
}

/** Returns "Near <the closest place>". */
export function generatePlaceName(nearestName: string | null, t: TFunction): string {
  return nearestName === null
    ? t('generatedPlace.unnamed')
    : truncatePlaceName(t('generatedPlace.near', {name: nearestName}));
}

export function isSamePoint(first: Coordinates, second: Coordinates): boolean {
  return getDistanceKm(first, second) < POINT_TOLERANCE_KM;
}
