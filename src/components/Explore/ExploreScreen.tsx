import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {useSheet} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {selectAvailability} from '../../store/availability/selectors';
import {selectIsCityRequired} from '../../store/location/selectors';
import {MaxFontScaleContext, PINNED_MAX_FONT_SCALE} from '../../theme';
import OfflineBanner from '../AppShell/OfflineBanner';
import NextPlanRow from '../Attendance/NextPlanRow';
import AvailabilityRow from '../Availability/AvailabilityRow';
import AvailabilitySheet from '../Availability/AvailabilitySheet';
import {OpenAvailabilitySheetContext} from '../Availability/OpenAvailabilitySheetContext';
import WrapUpOffer from '../PlanDetail/WrapUpOffer';
import Divider from '../shared/Divider';
import Screen from '../shared/Screen';
import CategoryChips from './CategoryChips';
import CitySuggestion from './CitySuggestion';
import ExploreHeader from './ExploreHeader';
import ExploreTabs from './ExploreTabs';

export default function ExploreScreen({navigation}: ScreenProps<'Explore'>): React.JSX.Element {
  const isCityRequired = useAppSelector(selectIsCityRequired);
  const availability = useAppSelector(selectAvailability);
  const availabilitySheet = useSheet('availability');
  const hasOpenedCityPicker = useRef(false);

  // The picker opens once per loss of the search centre, and never over a linked screen.
  useEffect(() => {
    if (!isCityRequired) hasOpenedCityPicker.current = false;
  }, [isCityRequired]);
  // Unlike useIsFocused, this does not render the screen when another one covers it.
  useFocusEffect(
    useCallback(() => {
      if (!isCityRequired || hasOpenedCityPicker.current) return;
      hasOpenedCityPicker.current = true;
      navigation.navigate('CityPicker');
    }, [isCityRequired, navigation]),
  );

  return (
    <Screen surface="card" hasBottomInset={false} header={<ExploreHeader />}>
      <CategoryChips />
      <Divider />
      <OpenAvailabilitySheetContext value={availabilitySheet.open}>
        <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
          <OfflineBanner />
          <NextPlanRow />
          <WrapUpOffer />
          {availability && <AvailabilityRow availability={availability} />}
          <CitySuggestion />
        </MaxFontScaleContext>
        <ExploreTabs />
      </OpenAvailabilitySheetContext>
      <AvailabilitySheet {...availabilitySheet.props} />
    </Screen>
  );
}
