import type {PlanPin, SearchArea} from '@nowish/contract';
import {useCallback, useEffect, useEffectEvent, useMemo, useState} from 'react';
import {StyleSheet, useWindowDimensions, View, type LayoutChangeEvent} from 'react-native';
import {useSheet} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import {usePlatform} from '../../platform/PlatformContext';
import {selectDeviceLocale} from '../../store/device/selectors';
import {selectEmptyReason, selectMatchingPins} from '../../store/explore/resultSelectors';
import {selectFilters} from '../../store/explore/selectors';
import {useTheme} from '../../theme';
import {getVisibleClusters, type Cluster, type Size} from '../../utils/clustering';
import {
  getBoundingRegion,
  getEnclosingArea,
  getOffsetFromTop,
  getRegionAround,
} from '../../utils/mapRegion';
import {useUserMarkers} from '../Map/useUserMarkers';
import ClusterSheet from './ClusterSheet';
import EmptyMapCard from './EmptyMapCard';
import FilterBar from './FilterBar';
import MapControls from './MapControls';
import PlanPreview from './PlanPreview';
import SearchError from './SearchError';
import {useFocusedSelector} from './useFocusedSelector';
import {useMapCamera} from './useMapCamera';
import {useMapCircles} from './useMapCircles';
import {usePlanMarkers} from './usePlanMarkers';

interface PlanMapProps {
  area: SearchArea;
}

/** Zooming in cannot separate the pins of a cluster below this radius, so it opens as a list. */
const MIN_ZOOMABLE_RADIUS_KM = 0.03;
/** Leaves room for half of a pin at each edge. */
const CLUSTER_PADDING_RATIO = 1.5;
/** The space that a selected pin keeps above its card. */
const SELECTED_PIN_MARGIN = 8;
/** The box of the widest pin. "10:30 PM" needs a wider one than "22:30". */
const MARKER_SIZES = {h23: {width: 116, height: 53}, h12: {width: 134, height: 53}};

export default function PlanMap({area}: PlanMapProps): React.JSX.Element {
  const {t} = useTranslation();
  const {colorScheme} = useTheme();
  const {MapView} = usePlatform();
  const pins = useFocusedSelector(selectMatchingPins);
  const isResultEmpty = useFocusedSelector(selectEmptyReason) !== null;
  const filters = useFocusedSelector(selectFilters);
  const markerSize =
    MARKER_SIZES[useAppSelector(selectDeviceLocale).uses24HourClock ? 'h23' : 'h12'];
  const resetCount = useAppSelector(state => state.explore.viewportResetCount);
  const {mapProps, region, animateToRegion, moveToRegion} = useMapCamera(area, pins);
  const [mapSize, setMapSize] = useState<Size>(useWindowDimensions());
  const [cardHeight, setCardHeight] = useState(0);
  const [selectedPin, setSelectedPin] = useState<PlanPin | null>(null);
  const selectedPlanId = selectedPin?.id ?? null;
  const {open: openClusterSheet, ...clusterSheet} = useSheet<SearchArea>();
  const clearSelection = useCallback(() => setSelectedPin(null), []);

  useEffect(clearSelection, [clearSelection, filters, resetCount]);

  const revealSelectedPin = useEffectEvent(() => {
    if (!selectedPin || cardHeight === 0) return;
    const {lat, lng} = selectedPin;
    const pinBottom = getOffsetFromTop(lat, region, mapSize.width) + SELECTED_PIN_MARGIN;
    // A region of negligible height is fitted by its width, which preserves the zoom.
    if (pinBottom > mapSize.height - cardHeight)
      animateToRegion({...region, lat, lng, latDelta: region.latDelta / 1000});
  });
  useEffect(() => revealSelectedPin(), [selectedPin, cardHeight]);

  const handleMarkerPress = useCallback(
    (cluster: Cluster<PlanPin>) => {
      if (cluster.length === 1) return setSelectedPin(cluster[0]);
      setSelectedPin(null);
      const extent = getEnclosingArea(getBoundingRegion(cluster));
      if (extent.radius < MIN_ZOOMABLE_RADIUS_KM)
        openClusterSheet({...extent, radius: MIN_ZOOMABLE_RADIUS_KM});
      else moveToRegion(getRegionAround(extent, CLUSTER_PADDING_RATIO * extent.radius));
    },
    [moveToRegion, openClusterSheet],
  );

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    if (layout.width > 0) setMapSize(layout);
  }

  const userMarkers = useUserMarkers();
  const clusters = useMemo(
    () => getVisibleClusters(pins, region, mapSize, markerSize),
    [pins, region, mapSize, markerSize],
  );
  const circles = useMapCircles(clusters);
  const planMarkers = usePlanMarkers({
    clusters,
    markerSize,
    selectedPlanId,
    onPress: handleMarkerPress,
  });

  return (
    <View onLayout={handleLayout} style={styles.tab}>
      <MapView
        {...mapProps}
        accessibilityLabel={t('map.label')}
        markers={[...userMarkers, ...planMarkers]}
        circles={circles}
        colorScheme={colorScheme}
        bottomInset={cardHeight}
        onPress={clearSelection}
        style={StyleSheet.absoluteFill}
      />
      <FilterBar />
      <SearchError />
      <MapControls bottomInset={cardHeight} mapHeight={mapSize.height} />
      <View
        onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
        style={styles.cardSlot}>
        {selectedPlanId ? (
          <PlanPreview
            key={selectedPlanId}
            planId={selectedPlanId}
            mapHeight={mapSize.height}
            onDismiss={clearSelection}
          />
        ) : (
          isResultEmpty && <EmptyMapCard mapHeight={mapSize.height} />
        )}
      </View>
      {clusterSheet.target && <ClusterSheet {...clusterSheet.props} area={clusterSheet.target} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {flex: 1, overflow: 'hidden'},
  cardSlot: {position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none'},
});
