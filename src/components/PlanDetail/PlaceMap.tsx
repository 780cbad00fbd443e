import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import type {Category, Plan} from '@nowish/contract';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from '../../hooks/useTranslation';
import {usePlatform} from '../../platform/PlatformContext';
import {getTint, MaxFontScaleContext, PINNED_MAX_FONT_SCALE, SHADOWS, useTheme} from '../../theme';
import {getRegionAround, HIDDEN_PLACE_RADIUS_M} from '../../utils/mapRegion';
import PlanPin from '../Map/PlanPin';
import ApproximateArea from '../PlacePicker/ApproximateArea';
import StatusPill from '../shared/StatusPill';

interface PlaceMapProps {
  place: Pick<Plan['place'], 'name' | 'lat' | 'lng' | 'isApproximate'>;
  category: Category;
  /** Draws the area that contains the place, instead of a pin. */
  isPlaceHidden?: boolean;
  height?: number;
}

const POINTS_PER_KM = 560;
/** The radius of the map around a hidden place. */
const AREA_MAP_RADIUS_KM = 0.72;

export default function PlaceMap({
  place,
  category,
  isPlaceHidden = false,
  height = 124,
}: PlaceMapProps): React.JSX.Element {
  const {t} = useTranslation();
  const {MapView} = usePlatform();
  const {colorScheme, colors} = useTheme();
  const {lat, lng} = place;
  const area = {
    id: 'area',
    lat,
    lng,
    radiusM: HIDDEN_PLACE_RADIUS_M,
    fillColor: getTint(colors.text),
    strokeColor: colors.secondary,
  };
  return (
    <View style={[styles.container, {minHeight: height}]}>
      <MapView
        key={`${lat},${lng},${isPlaceHidden}`}
        isStatic
        accessibilityLabel={t('planDetail.mapLabel', {place: place.name})}
        initialRegion={getRegionAround(
          place,
          isPlaceHidden ? AREA_MAP_RADIUS_KM : height / 2 / POINTS_PER_KM,
        )}
        markers={[]}
        circles={isPlaceHidden ? [area] : undefined}
        colorScheme={colorScheme}
        style={StyleSheet.absoluteFill}
      />
      {isPlaceHidden ? (
        <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
          <StatusPill
            icon={faLock}
            label={t('planDetail.inThisArea')}
            style={[styles.areaLabel, {backgroundColor: colors.card}]}
          />
        </MaxFontScaleContext>
      ) : (
        <>
          {place.isApproximate && <ApproximateArea />}
          <PlanPin category={category} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none'},
  areaLabel: {alignSelf: 'center', boxShadow: SHADOWS.overlay},
});
