import type {Category} from '@nowish/contract';
import {useMemo} from 'react';
import {selectAvailabilityPoint} from '../store/availability/selectors';
import {
  createApproximatePlace,
  createVenuePlace,
  findSuggestedVenue,
} from '../store/planForm/placeRules';
import {selectDefaultPlace} from '../store/planForm/selectors';
import type {PlanFormValues} from '../types/PlanFormValues';
import {useNearbyVenues} from './useNearbyVenues';
import {useAppSelector} from './useStore';
import {useTranslation} from './useTranslation';

/** Returns a pitch and a nearby venue for `category`, so that the form can be posted unchanged. */
export function useSuggestedValues(category: Category | undefined): Partial<PlanFormValues> {
  const {t} = useTranslation();
  const defaultPlace = useAppSelector(selectDefaultPlace);
  // The free people are around this point, whichever area Explore shows.
  const availabilityPoint = useAppSelector(selectAvailabilityPoint);
  const center = category ? (defaultPlace ?? availabilityPoint) : null;
  const {venues} = useNearbyVenues(center);
  const venue = category && findSuggestedVenue(venues, category);
  const place = useMemo(
    () => (venue ? createVenuePlace(venue) : center && createApproximatePlace(center)),
    [venue, center],
  );
  return category ? {category, pitch: t(`pitchSuggestions.${category}.first`), place} : {};
}
