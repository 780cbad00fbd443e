import type React from 'react';
import {useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {Circle, PROVIDER_GOOGLE, type LatLng, type Region} from 'react-native-maps';
import {MAP_STYLES} from '../../theme/mapStyle';
import type {MapRegion, MapViewProps} from '../MapView';
import GoogleMapMarker from './GoogleMapMarker';

function convertToNativeRegion({lat, lng, latDelta, lngDelta}: MapRegion): Region {
  return {latitude: lat, longitude: lng, latitudeDelta: latDelta, longitudeDelta: lngDelta};
}

/** Across the antimeridian, iOS reports a longitude above 180 and Android a negative width. */
function convertFromNativeRegion(region: Region): MapRegion {
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region;
  return {
    lat: latitude,
    lng: longitude > 180 ? longitude - 360 : longitude,
    latDelta: latitudeDelta,
    lngDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}

export default function GoogleMapView({
  ref,
  accessibilityLabel,
  initialRegion,
  markers,
  circles,
  colorScheme,
  isStatic = false,
  bottomInset = 0,
  style,
  onRegionChange,
  onPress,
}: MapViewProps): React.JSX.Element {
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  // The map discards camera commands until it is ready.
  const pendingRegionRef = useRef<Region | null>(null);

  useImperativeHandle(
    ref,
    () => ({
      animateToRegion(region, durationMs) {
        const nativeRegion = convertToNativeRegion(region);
        if (isReadyRef.current) mapRef.current?.animateToRegion(nativeRegion, durationMs);
        else pendingRegionRef.current = nativeRegion;
      },
    }),
    [],
  );

  function handleMapReady(): void {
    isReadyRef.current = true;
    if (pendingRegionRef.current) mapRef.current?.animateToRegion(pendingRegionRef.current, 0);
  }

  function handlePress({latitude, longitude}: LatLng): void {
    onPress?.({lat: latitude, lng: longitude});
  }

  return (
    <View pointerEvents={isStatic ? 'none' : 'auto'} style={style}>
      <MapView
        ref={mapRef}
        accessibilityLabel={accessibilityLabel}
        provider={PROVIDER_GOOGLE}
        initialRegion={convertToNativeRegion(initialRegion)}
        // Android reads userInterfaceStyle only at creation, so customMapStyle carries the theme.
        userInterfaceStyle="light"
        customMapStyle={MAP_STYLES[colorScheme]}
        mapPadding={{top: 0, right: 0, bottom: bottomInset, left: 0}}
        paddingAdjustmentBehavior="never"
        scrollEnabled={!isStatic}
        zoomEnabled={!isStatic}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        showsIndoors={false}
        moveOnMarkerPress={false}
        onMapReady={handleMapReady}
        onRegionChangeComplete={(region, {isGesture = false}) =>
          onRegionChange?.(convertFromNativeRegion(region), {isGesture})
        }
        onPress={({nativeEvent}) => {
          // Android also reports a press on a marker to the map.
          if (nativeEvent.action !== 'marker-press') handlePress(nativeEvent.coordinate);
        }}
        onPoiClick={({nativeEvent}) => handlePress(nativeEvent.coordinate)}
        style={StyleSheet.absoluteFill}>
        {circles?.map(({id, lat, lng, radiusM, fillColor, strokeColor}) => (
          <Circle
            key={id}
            center={{latitude: lat, longitude: lng}}
            radius={radiusM}
            fillColor={fillColor}
            strokeColor={strokeColor}
          />
        ))}
        {markers.map(marker => (
          // The snapshot of a marker holds the theme's colours.
          <GoogleMapMarker key={marker.id + colorScheme} marker={marker} />
        ))}
      </MapView>
    </View>
  );
}
