import {getDistanceKm} from '@nowish/contract';
import {memo} from 'react';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {selectPositionStatus} from '../../store/location/selectors';
import {VENUE_RADIUS_KM} from '../../store/planForm/placeRules';
import {selectDevicePlace} from '../../store/planForm/selectors';
import type {PlaceChoice} from '../../types/PlanFormValues';
import AreaQuestion from './AreaQuestion';
import FormRow from './FormRow';
import FormSection from './FormSection';
import NearbyVenueRow from './NearbyVenueRow';
import ValueButton from './ValueButton';

interface PlaceFieldProps {
  value: PlaceChoice | null;
  placeName: string;
  isPublic: boolean;
  error: string | undefined;
  onChange: (place: PlaceChoice) => void;
  onOpenPicker: () => void;
}

export default memo(function PlaceField({
  value,
  placeName,
  isPublic,
  error,
  onChange,
  onOpenPicker,
}: PlaceFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const devicePlace = useAppSelector(selectDevicePlace);
  const isLocating = useAppSelector(selectPositionStatus) === 'pending';
  const exactPinKey = isPublic ? 'planForm.exactPin' : 'planForm.privatePin';

  function renderValue(): React.JSX.Element {
    if (value)
      return (
        <ValueButton
          value={placeName}
          description={t(value.isApproximate ? 'planForm.approximatePin' : exactPinKey)}
          actionLabel={t('planForm.change')}
          onPress={onOpenPicker}
        />
      );
    if (devicePlace)
      return (
        <AreaQuestion
          onChooseDevice={() => onChange(devicePlace)}
          onChooseBrowsedArea={onOpenPicker}
        />
      );
    return (
      <ValueButton
        value={t('placePicker.title')}
        description={t(isLocating ? 'planForm.locating' : 'planForm.noPosition')}
        actionLabel={t('planForm.openMap')}
        onPress={onOpenPicker}
      />
    );
  }

  return (
    <FormSection error={error}>
      <FormRow label={t('planForm.place')}>{renderValue()}</FormRow>
      {value && devicePlace && getDistanceKm(value, devicePlace) <= VENUE_RADIUS_KM && (
        <NearbyVenueRow value={value} devicePlace={devicePlace} onChange={onChange} />
      )}
    </FormSection>
  );
});
