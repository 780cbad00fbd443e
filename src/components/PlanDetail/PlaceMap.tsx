import type {Category, Plan} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../platform/PlatformContext';
import {useTheme} from '../../theme';
import {getRegionAround} from '../../utils/mapRegion';
import PlanPin from '../Map/PlanPin';
import ApproximateArea from '../PlacePicker/ApproximateArea';

interface PlaceMapProps {
  place: Plan['place'];
  category: Category;
}

const VISIBLE_RADIUS_KM = 0.1;

export default function PlaceMap({place, category}: PlaceMapProps): React.JSX.Element {
  const {t} = useTranslation();
  const {MapView} = usePlatform();
  const {isDark} = useTheme();
  return (
    <View style={styles.container}>
      <MapView
        isStatic
        accessibilityLabel={t('planDetail.mapLabel', {place: place.name})}
        initialRegion={getRegionAround(place, VISIBLE_RADIUS_KM)}
        markers={[]}
        colorScheme={isDark ? 'dark' : 'light'}
        style={StyleSheet.absoluteFill}
      />
      {place.isApproximate && <ApproximateArea />}
      <PlanPin category={category} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {height: 112, alignItems: 'center', justifyContent: 'center'},
});
