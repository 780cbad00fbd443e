import type {Category} from '@nowish/contract';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {useDeferredValue, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../hooks/useStore';
import type {MapMarker, MapRegion} from '../../platform/MapView';
import {selectIsOffline} from '../../store/connectivity/selectors';
import {selectMapPins} from '../../store/explore/resultSelectors';
import {getVisibleClusters, type Cluster, type MapSize} from '../../utils/clustering';
import ClusterPin from '../Map/ClusterPin';
import PlanPin from '../Map/PlanPin';

interface PlanMarkerOptions {
  region: MapRegion;
  mapSize: MapSize;
  selectedPlanId: string | null;
  onPress: (cluster: Cluster) => void;
}

export function usePlanMarkers({
  region,
  mapSize,
  selectedPlanId,
  onPress,
}: PlanMarkerOptions): MapMarker[] {
  const {t} = useTranslation();
  const pins = useDeferredValue(useAppSelector(selectMapPins));
  const isMuted = useAppSelector(selectIsOffline);
  const clusters = useMemo(
    () => getVisibleClusters(pins, region, mapSize),
    [pins, region, mapSize],
  );
  // Up to 150 markers share a few labels, and translating one costs more than the rest of its marker.
  const getLabel = useMemo(
    () =>
      weakMapMemoize((count: number, category: Category) =>
        count > 1 ? t('map.cluster', {count}) : t(`map.pin.${category}`),
      ),
    [t],
  );

  return useMemo(() => {
    function createMarker(cluster: Cluster): MapMarker {
      const [{id, lat, lng, category}] = cluster;
      const count = cluster.length;
      const isSelected = count === 1 && id === selectedPlanId;
      return {
        id: [id, count, category, isSelected, isMuted].join(),
        lat,
        lng,
        zIndex: isSelected ? 2 : 1,
        accessibilityLabel: getLabel(count, category),
        content:
          count > 1 ? (
            <ClusterPin planCount={count} isMuted={isMuted} />
          ) : (
            <PlanPin category={category} isSelected={isSelected} isMuted={isMuted} />
          ),
        onPress: () => onPress(cluster),
      };
    }

    // The selected pin stays on top when zooming out merges it into a cluster.
    const selectedPin = pins.find(({id}) => id === selectedPlanId);
    const markers = clusters
      .filter(cluster => cluster.length > 1 || cluster[0] !== selectedPin)
      .map(createMarker);
    return selectedPin ? [...markers, createMarker([selectedPin])] : markers;
  }, [clusters, getLabel, isMuted, onPress, pins, selectedPlanId]);
}
