import type {Coordinates, Place} from '@nowish/contract';
import {useTranslation} from '../../hooks/useTranslation';
import {isSamePoint} from '../../store/planForm/placeRules';
import {PLACE_TYPE_ICONS} from '../PlacePicker/placeTypeIcons';
import Chip from '../shared/Chip';
import ChipScroller from './ChipScroller';

interface VenueChipsProps {
  venues: Place[];
  selectedPoint: Coordinates;
  onSelect: (venue: Place) => void;
}

const MAX_CHIP_COUNT = 6;

export default function VenueChips({
  venues,
  selectedPoint,
  onSelect,
}: VenueChipsProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <ChipScroller role="radiogroup" aria-label={t('planForm.nearbyVenues')}>
      {venues.slice(0, MAX_CHIP_COUNT).map(venue => (
        <Chip
          key={venue.id}
          label={venue.name}
          icon={PLACE_TYPE_ICONS[venue.placeType]}
          isSelected={isSamePoint(venue, selectedPoint)}
          onPress={() => onSelect(venue)}
        />
      ))}
    </ChipScroller>
  );
}
