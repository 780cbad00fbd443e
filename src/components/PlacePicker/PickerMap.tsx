import {faLocationCrosshairs} from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import {getDistanceKm, type Coordinates, type Place} from '@nowish/contract';
import {useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {useAppSelector} from '../../hooks/useStore';
import {useTranslation} from '../../hooks/useTranslation';
import type {MapMarker, MapRegion, MapViewHandle} from '../../platform/MapView';
import {usePlatform} from '../../platform/PlatformContext';
import {selectDevicePosition} from '../../store/location/selectors';
import {isSamePoint} from '../../store/planForm/placeRules';
import {SPACING, useTheme} from '../../theme';
import type {PlaceChoice} from '../../types/PlanFormValues';
import {getRegionAround} from '../../utils/mapRegion';
import {useUserMarkers} from '../Map/useUserMarkers';
import IconButton from '../shared/IconButton';
import CenterPin from './CenterPin';
import VenueMarker from './VenueMarker';

export interface PickerMapHandle {
  /** Centres the map on `point`, at street level or closer. */
  showPoint: (point: Coordinates) => void;
  /** Shows the streets of the town or district around `center`. */
  showArea: (center: Coordinates) => void;
}

interface PickerMapProps {
  ref: React.Ref<PickerMapHandle>;
  initialCenter: Coordinates | null;
  place: PlaceChoice;
  pinLabel: string;
  venues: Place[];
  /** Removes the map's controls while other content covers them. */
  isCovered: boolean;
  onDrag: (center: Coordinates) => void;
  onPressPoint: (point: Coordinates) => void;
  onPressVenue: (venue: Place) => void;
  onRecenter: (devicePosition: Coordinates) => void;
}

const STREET_RADIUS_KM = 0.25;
const AREA_RADIUS_KM = 0.8;
const WORLD_RADIUS_KM = 6000;
const ANIMATION_DURATION_MS = 300;
/** The minimum distance between markers, as a fraction of the map's width. */
const MARKER_SPACING = 0.2;

/** Returns the venues whose markers overlap neither the pin nor the marker of a nearer venue. */
function filterOverlappingVenues(venues: Place[], pin: Coordinates, region: MapRegion): Place[] {
  const minDistanceKm = getDistanceKm(region, {
    ...region,
    lng: region.lng + MARKER_SPACING * region.lngDelta,
  });
  const visibleVenues: Place[] = [];
  for (const venue of venues) {
    if ([pin, ...visibleVenues].every(point => getDistanceKm(point, venue) >= minDistanceKm))
      visibleVenues.push(venue);
  }
  return visibleVenues;
}

export default function PickerMap({
  ref,
  initialCenter,
  place,
  pinLabel,
  venues,
  isCovered,
  onDrag,
  onPressPoint,
  onPressVenue,
  onRecenter,
}: PickerMapProps): React.JSX.Element {
  const {t} = useTranslation();
  const {colorScheme} = useTheme();
  const {MapView} = usePlatform();
  const isMotionReduced = useReducedMotion();
  const devicePosition = useAppSelector(selectDevicePosition);
  const userMarkers = useUserMarkers();
  const mapRef = useRef<MapViewHandle>(null);
  const [initialRegion] = useState(
    getRegionAround(place, initialCenter ? STREET_RADIUS_KM : WORLD_RADIUS_KM),
  );
  const [region, setRegion] = useState(initialRegion);

  const showRegion = (nextRegion: MapRegion): void =>
    mapRef.current?.animateToRegion(nextRegion, isMotionReduced ? 0 : ANIMATION_DURATION_MS);

  useImperativeHandle(ref, () => ({
    showPoint({lat, lng}) {
      const streetRegion = getRegionAround({lat, lng}, STREET_RADIUS_KM);
      showRegion(region.lngDelta > streetRegion.lngDelta ? streetRegion : {...region, lat, lng});
    },
    showArea: ({lat, lng}) => showRegion(getRegionAround({lat, lng}, AREA_RADIUS_KM)),
  }));

  const venueMarkers = filterOverlappingVenues(venues, place, region).map((venue): MapMarker => ({
    id: `${venue.id}:${colorScheme}`,
    lat: venue.lat,
    lng: venue.lng,
    accessibilityLabel: venue.name,
    content: <VenueMarker venue={venue} />,
    onPress: () => onPressVenue(venue),
  }));

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        ref={mapRef}
        accessibilityLabel={t('placePicker.mapLabel')}
        initialRegion={initialRegion}
        markers={isCovered ? [] : [...userMarkers, ...venueMarkers]}
        colorScheme={colorScheme}
        style={StyleSheet.absoluteFill}
        onPress={onPressPoint}
        onRegionChange={(nextRegion, {isGesture}) => {
          setRegion(nextRegion);
          if (isGesture && !isSamePoint(nextRegion, place)) onDrag(nextRegion);
        }}
      />
      {!isCovered && <CenterPin label={pinLabel} isApproximate={place.isApproximate} />}
      {devicePosition && !isCovered && (
        <IconButton
          icon={faLocationCrosshairs}
          label={t('placePicker.recenter')}
          variant="overlay"
          onPress={() => onRecenter(devicePosition)}
          style={styles.recenterButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  recenterButton: {position: 'absolute', right: SPACING.gutter, bottom: SPACING.gutter},
});
