import type {Category, Plan} from '@nowish/contract';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../platform/PlatformContext';
import {useTheme} from '../../theme';
import {getRegionAround} from '../../utils/mapRegion';
import PlanPin from '../Map/PlanPin';
import ApproximateArea from '../PlacePicker/ApproximateArea';

interface PlaceMapProps {
  place: Pick<Plan['place'], 'name' | 'lat' | 'lng' | 'isApproximate'>;
  category: Category;
  height?: number;
}

const POINTS_PER_KM = 560;

export default function PlaceMap({
  place,
  category,
  height = 112,
}: PlaceMapProps): React.JSX.Element {
  const {t} = useTranslation();
  const {MapView} = usePlatform();
  const {colorScheme} = useTheme();
  return (
    <View style={[styles.container, {height}]}>
      <MapView
        key={`${place.lat},${place.lng}`}
        isStatic
        accessibilityLabel={t('planDetail.mapLabel', {place: place.name})}
        initialRegion={getRegionAround(place, height / 2 / POINTS_PER_KM)}
        markers={[]}
        colorScheme={colorScheme}
        style={StyleSheet.absoluteFill}
      />
      {place.isApproximate && <ApproximateArea />}
      <PlanPin category={category} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
});
