import type {Category} from '@nowish/contract';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {selectSearchArea} from '../store/explore/selectors';
import {
  createApproximatePlace,
  createVenuePlace,
  findSuggestedVenue,
} from '../store/planForm/placeRules';
import {selectDefaultPlace} from '../store/planForm/selectors';
import type {PlanFormValues} from '../types/PlanFormValues';
import {useNearbyVenues} from './useNearbyVenues';
import {useAppSelector} from './useStore';

/** Returns a pitch and a nearby venue for `category`, so that the form can be posted unchanged. */
export function useSuggestedValues(category: Category | undefined): Partial<PlanFormValues> {
  const {t} = useTranslation();
  const defaultPlace = useAppSelector(selectDefaultPlace);
  const searchArea = useAppSelector(selectSearchArea);
  const center = category ? (defaultPlace ?? searchArea) : null;
  const {venues} = useNearbyVenues(center);
  const venue = category && findSuggestedVenue(venues, category);
  const place = useMemo(
    () => (venue ? createVenuePlace(venue) : center && createApproximatePlace(center)),
    [venue, center],
  );
  return category ? {category, pitch: t(`pitchSuggestions.${category}.first`), place} : {};
}
