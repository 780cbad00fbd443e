import {StyleSheet} from 'react-native';
import {useNearbyVenues} from '../../hooks/useNearbyVenues';
import {useTranslation} from '../../hooks/useTranslation';
import {createVenuePlace, isSamePoint} from '../../store/planForm/placeRules';
import {SIZES} from '../../theme';
import type {PlaceChoice} from '../../types/PlanFormValues';
import Placeholder from '../shared/Placeholder';
import PlaceholderGroup from '../shared/PlaceholderGroup';
import FormRow from './FormRow';
import VenueChips from './VenueChips';

interface NearbyVenueRowProps {
  value: PlaceChoice;
  devicePlace: PlaceChoice;
  onChange: (place: PlaceChoice) => void;
}

/** Offers the venues around the device. Pressing the selected one returns to `devicePlace`. */
export default function NearbyVenueRow({
  value,
  devicePlace,
  onChange,
}: NearbyVenueRowProps): React.JSX.Element | null {
  const {t} = useTranslation();
  const {venues, isLoading} = useNearbyVenues(devicePlace);
  if (!isLoading && venues.length === 0) return null;
  return (
    <FormRow label={t('planForm.orAt')} isSecondary>
      {isLoading ? (
        <PlaceholderGroup style={styles.placeholders}>
          <Placeholder width={110} height={SIZES.chip} />
          <Placeholder width={90} height={SIZES.chip} />
        </PlaceholderGroup>
      ) : (
        <VenueChips
          venues={venues}
          selectedPoint={value}
          onSelect={venue =>
            onChange(isSamePoint(venue, value) ? devicePlace : createVenuePlace(venue))
          }
        />
      )}
    </FormRow>
  );
}

const styles = StyleSheet.create({
  placeholders: {height: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6},
});
