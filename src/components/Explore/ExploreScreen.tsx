import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useAppSelector} from '../../hooks/useStore';
import type {ScreenProps} from '../../navigation/routes';
import {selectIsCityRequired} from '../../store/location/selectors';
import {MaxFontScaleContext, PINNED_MAX_FONT_SCALE} from '../../theme';
import OfflineBanner from '../AppShell/OfflineBanner';
import NextPlanRow from '../Attendance/NextPlanRow';
import Divider from '../shared/Divider';
import Screen from '../shared/Screen';
import CategoryChips from './CategoryChips';
import CitySuggestion from './CitySuggestion';
import ExploreHeader from './ExploreHeader';
import ExploreTabs from './ExploreTabs';

export default function ExploreScreen({navigation}: ScreenProps<'Explore'>): React.JSX.Element {
  const isFocused = useIsFocused();
  const isCityRequired = useAppSelector(selectIsCityRequired);
  const hasOpenedCityPicker = useRef(false);

  // The picker opens once per loss of the search centre, and never over a linked screen.
  useEffect(() => {
    if (!isCityRequired) hasOpenedCityPicker.current = false;
    else if (isFocused && !hasOpenedCityPicker.current) {
      hasOpenedCityPicker.current = true;
      navigation.navigate('CityPicker');
    }
  }, [isCityRequired, isFocused, navigation]);

  return (
    <Screen surface="card" hasBottomInset={false} header={<ExploreHeader />}>
      <CategoryChips />
      <Divider />
      <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
        <OfflineBanner />
        <NextPlanRow />
        <CitySuggestion />
      </MaxFontScaleContext>
      <ExploreTabs />
    </Screen>
  );
}
