import {getDistanceKm, type Coordinates, type SearchArea} from '@nowish/contract';
import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {MapRegion, MapViewHandle, MapViewProps} from '../../platform/MapView';
import {selectSearchStatus} from '../../store/explore/resultSelectors';
import {selectFilters, selectIsMapMoved} from '../../store/explore/selectors';
import {mapMoved} from '../../store/explore/slice';
import {selectHomeCenter} from '../../store/location/selectors';
import {getEnclosingArea, getRegionAround, isInRegion} from '../../utils/mapRegion';
import {useFocusedSelector} from './useFocusedSelector';

interface MapCamera {
  mapProps: Pick<MapViewProps, 'ref' | 'initialRegion' | 'onRegionChange'>;
  region: MapRegion;
  /** Moves only the map. */
  animateToRegion: (region: MapRegion) => void;
  /** Moves the map and, as a gesture does, the search area. */
  moveToRegion: (region: MapRegion) => void;
}

const ANIMATION_DURATION_MS = 350;
const HOME_RADIUS_KM = 1.6;
const FITTED_PIN_COUNT = 5;
/** Leaves room for the width of a pin at the edge. */
const FIT_PADDING_RATIO = 1.35;

/** The map fits a chosen distance. */
function getHomeRegion(center: Coordinates, chosenRadiusKm: number | null): MapRegion {
  return getRegionAround(
    center,
    chosenRadiusKm ? FIT_PADDING_RATIO * chosenRadiusKm : HOME_RADIUS_KM,
  );
}

function getRegionWithNearestPins(center: Coordinates, pins: readonly Coordinates[]): MapRegion {
  const distancesKm = pins
    .map(pin => getDistanceKm(center, pin))
    .sort((first, second) => first - second)
    .slice(0, FITTED_PIN_COUNT);
  return getRegionAround(center, FIT_PADDING_RATIO * Math.max(...distancesKm));
}

/** Keeps the map on the search area, and reports the user's movements to the store. */
export function useMapCamera(area: SearchArea, pins: readonly Coordinates[]): MapCamera {
  const dispatch = useAppDispatch();
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const homeCenter = useAppSelector(selectHomeCenter);
  const isMapMoved = useAppSelector(selectIsMapMoved);
  const resetCount = useAppSelector(state => state.explore.viewportResetCount);
  const filters = useFocusedSelector(selectFilters);
  const {radiusKm} = filters;
  const isLoading = useAppSelector(state => selectSearchStatus(state) === 'loading');
  const mapRef = useRef<MapViewHandle>(null);
  const [initialRegion] = useState(() => getHomeRegion(area, radiusKm));
  const [region, setRegion] = useState(initialRegion);
  // Unlike `region`, this holds the destination of an animation that is still running.
  const targetRegion = useRef(initialRegion);
  const isFitPending = useRef(true);

  const animateToRegion = useCallback(
    (nextRegion: MapRegion) => {
      targetRegion.current = nextRegion;
      mapRef.current?.animateToRegion(nextRegion, durationMs);
    },
    [durationMs],
  );

  const reportMovement = useCallback(
    (nextRegion: MapRegion) => {
      targetRegion.current = nextRegion;
      isFitPending.current = false;
      dispatch(mapMoved(getEnclosingArea(nextRegion)));
    },
    [dispatch],
  );

  const moveToRegion = useCallback(
    (nextRegion: MapRegion) => {
      animateToRegion(nextRegion);
      reportMovement(nextRegion);
    },
    [animateToRegion, reportMovement],
  );

  const showHomeRegion = useEffectEvent(() => {
    if (isMapMoved) return;
    isFitPending.current = true;
    animateToRegion(getHomeRegion(area, radiusKm));
  });
  useEffect(() => showHomeRegion(), [homeCenter, resetCount]);

  const fitChosenRadius = useEffectEvent(() => {
    if (radiusKm) animateToRegion(getHomeRegion(area, radiusKm));
  });
  useEffect(() => fitChosenRadius(), [radiusKm]);

  useEffect(() => {
    isFitPending.current = true;
  }, [filters]);

  // A map that has matches but shows none would look empty, so it zooms out once per search.
  const fitNearestPins = useEffectEvent(() => {
    if (!isFitPending.current || isLoading || pins.length === 0) return;
    isFitPending.current = false;
    if (!pins.some(pin => isInRegion(pin, targetRegion.current)))
      animateToRegion(getRegionWithNearestPins(area, pins));
  });
  useEffect(() => fitNearestPins(), [pins, isLoading, resetCount]);

  function handleRegionChange(nextRegion: MapRegion, {isGesture}: {isGesture: boolean}): void {
    setRegion(nextRegion);
    if (isGesture) reportMovement(nextRegion);
  }

  return {
    mapProps: {ref: mapRef, initialRegion, onRegionChange: handleRegionChange},
    region,
    animateToRegion,
    moveToRegion,
  };
}
