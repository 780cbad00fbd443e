import type React from 'react';
import {memo, useEffect, useState} from 'react';
import {View} from 'react-native';
import {Marker} from 'react-native-maps';
import type {MapMarker} from '../MapView';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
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

  return (
    <Marker
      accessibilityLabel={marker.accessibilityLabel}
      anchor={CENTER_ANCHOR}
      coordinate={{latitude: marker.lat, longitude: marker.lng}}
      onPress={() => marker.onPress?.()}
      stopPropagation
      tracksViewChanges={tracksViewChanges}
      zIndex={marker.zIndex}>
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}

export default memo(GoogleMapMarker);
