import type {PlanPin} from '@nowish/contract';
import {useAppSelector} from '../../hooks/useStore';
import type {MapCircle} from '../../platform/MapView';
import {selectChosenRadiusKm, selectSearchArea} from '../../store/explore/selectors';
import {getTint, useTheme} from '../../theme';
import type {Cluster} from '../../utils/clustering';
import {HIDDEN_PLACE_RADIUS_M} from '../../utils/mapRegion';

function isOneHiddenPlace(cluster: Cluster<PlanPin>): boolean {
  const [{lat, lng}] = cluster;
  return cluster.every(pin => pin.isPlaceHidden && pin.lat === lat && pin.lng === lng);
}

/** Returns a circle for each marker of a hidden place, and the boundary of a chosen distance. */
export function useMapCircles(clusters: Cluster<PlanPin>[]): MapCircle[] {
  const {colors} = useTheme();
  const area = useAppSelector(state =>
    selectChosenRadiusKm(state) ? selectSearchArea(state) : null,
  );
  const circles = clusters.filter(isOneHiddenPlace).map(([{id, lat, lng}]) => ({
    id,
    lat,
    lng,
    radiusM: HIDDEN_PLACE_RADIUS_M,
    fillColor: getTint(colors.text),
    strokeColor: colors.secondary,
  }));
  if (!area) return circles;
  const {lat, lng, radius} = area;
  return [
    ...circles,
    {
      id: 'area',
      lat,
      lng,
      radiusM: 1000 * radius,
      fillColor: getTint(colors.accent, 0.05),
      strokeColor: colors.accentText,
    },
  ];
}
