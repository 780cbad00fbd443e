import type React from 'react';
import {memo, useEffect, useState} from 'react';
import {Animated, View} from 'react-native';
import {MarkerAnimated} from 'react-native-maps';
import type {MapMarker} from '../MapView';

const ANCHORS = {center: {x: 0.5, y: 0.5}, bottom: {x: 0.5, y: 1}};
const SNAPSHOT_DELAY_MS = 500;

interface GoogleMapMarkerProps {
  marker: MapMarker;
}

function GoogleMapMarker({marker}: GoogleMapMarkerProps): React.JSX.Element {
  // A tracked marker is rasterised on every frame, so tracking ends once its content is laid out.
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracksViewChanges(false), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const [duration] = useState(marker.fadeInDurationMs);
  const [opacity] = useState(() => new Animated.Value(duration ? 0 : 1));
  useEffect(() => {
    if (duration) Animated.timing(opacity, {toValue: 1, duration, useNativeDriver: false}).start();
  }, [duration, opacity]);

  return (
    <MarkerAnimated
      accessibilityLabel={marker.accessibilityLabel}
      anchor={ANCHORS[marker.anchor ?? 'center']}
      coordinate={{latitude: marker.lat, longitude: marker.lng}}
      onPress={() => marker.onPress?.()}
      opacity={opacity}
      stopPropagation
      tracksViewChanges={tracksViewChanges}
      zIndex={marker.zIndex}>
      <View collapsable={false}>{marker.content}</View>
    </MarkerAnimated>
  );
}

export default memo(GoogleMapMarker);
