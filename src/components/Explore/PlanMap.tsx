import type {SearchArea} from '@nowish/contract';
import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View, type LayoutChangeEvent} from 'react-native';
import {useSheet} from '../../hooks/useSheet';
import {useAppSelector} from '../../hooks/useStore';
import {usePlatform} from '../../platform/PlatformContext';
import {selectIsResultEmpty} from '../../store/explore/resultSelectors';
import {selectFilters} from '../../store/explore/selectors';
import {useTheme} from '../../theme';
import type {MapPin} from '../../types/MapPin';
import type {Cluster, MapSize} from '../../utils/clustering';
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
import {useMapCamera} from './useMapCamera';
import {usePlanMarkers} from './usePlanMarkers';

interface PlanMapProps {
  area: SearchArea;
}

/** Zooming in cannot separate the pins of a cluster below this radius, so it opens as a list. */
const MIN_ZOOMABLE_RADIUS_KM = 0.03;
const CLUSTER_PADDING_RATIO = 2;
const SELECTED_PIN_RADIUS = 32;

export default function PlanMap({area}: PlanMapProps): React.JSX.Element {
  const {t} = useTranslation();
  const {colorScheme} = useTheme();
  const {MapView} = usePlatform();
  const isResultEmpty = useAppSelector(selectIsResultEmpty);
  const filters = useAppSelector(selectFilters);
  const resetCount = useAppSelector(state => state.explore.viewportResetCount);
  const {mapProps, region, animateToRegion, moveToRegion} = useMapCamera(area);
  const [mapSize, setMapSize] = useState<MapSize>(useWindowDimensions());
  const [cardHeight, setCardHeight] = useState(0);
  const [selectedPin, setSelectedPin] = useState<MapPin | null>(null);
  const selectedPlanId = selectedPin?.id ?? null;
  const {open: openClusterSheet, ...clusterSheet} = useSheet<string[]>();
  const clearSelection = useCallback(() => setSelectedPin(null), []);

  useEffect(clearSelection, [clearSelection, filters, resetCount]);

  const revealSelectedPin = useEffectEvent(() => {
    if (!selectedPin || cardHeight === 0) return;
    const {lat, lng} = selectedPin;
    const pinBottom = getOffsetFromTop(lat, region, mapSize.width) + SELECTED_PIN_RADIUS;
    // A region of negligible height is fitted by its width, which preserves the zoom.
    if (pinBottom > mapSize.height - cardHeight)
      animateToRegion({...region, lat, lng, latDelta: region.latDelta / 1000});
  });
  useEffect(() => revealSelectedPin(), [selectedPin, cardHeight]);

  const handleMarkerPress = useCallback(
    (cluster: Cluster) => {
      if (cluster.length === 1) return setSelectedPin(cluster[0]);
      setSelectedPin(null);
      const extent = getEnclosingArea(getBoundingRegion(cluster));
      if (extent.radius < MIN_ZOOMABLE_RADIUS_KM) openClusterSheet(cluster.map(({id}) => id));
      else moveToRegion(getRegionAround(extent, CLUSTER_PADDING_RATIO * extent.radius));
    },
    [moveToRegion, openClusterSheet],
  );

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    if (layout.width > 0) setMapSize(layout);
  }

  const userMarkers = useUserMarkers();
  const planMarkers = usePlanMarkers({region, mapSize, selectedPlanId, onPress: handleMarkerPress});

  return (
    <View onLayout={handleLayout} style={styles.tab}>
      <MapView
        {...mapProps}
        accessibilityLabel={t('map.label')}
        markers={[...userMarkers, ...planMarkers]}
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
          isResultEmpty && <EmptyMapCard />
        )}
      </View>
      <ClusterSheet {...clusterSheet.props} planIds={clusterSheet.target ?? []} />
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {flex: 1, overflow: 'hidden'},
  cardSlot: {position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none'},
});
